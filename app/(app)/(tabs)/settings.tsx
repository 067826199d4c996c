import { TabScreen } from "@/components/ui/screen";

export default function SettingsRoute() {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
