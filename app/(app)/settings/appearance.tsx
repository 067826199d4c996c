export { AppearanceScreen as default } from "@/components/settings/appearance-screen";
