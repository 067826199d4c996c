export { ForwardingScreen as default } from "@/components/imports/forwarding-screen";
