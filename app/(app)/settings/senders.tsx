export { SendersScreen as default } from "@/components/imports/senders-screen";
