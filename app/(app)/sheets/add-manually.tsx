export { AddManuallySheet as default } from "@/components/imports/add-manually-sheet";
