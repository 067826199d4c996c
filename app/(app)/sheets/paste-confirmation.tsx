export { PasteConfirmationSheet as default } from "@/components/imports/paste-confirmation-sheet";
