export { NameSheet as default } from "@/components/settings/name-sheet";
