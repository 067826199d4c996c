export { ImportInboxScreen as default } from "@/components/imports/import-inbox-screen";
