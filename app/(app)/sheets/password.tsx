export { PasswordSheet as default } from "@/components/settings/password-sheet";
