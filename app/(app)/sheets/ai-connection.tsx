export { NewConnectionSheet as default } from "@/components/assistants/new-connection-sheet";
