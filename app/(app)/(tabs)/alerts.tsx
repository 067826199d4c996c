import { TabScreen } from "@/components/ui/screen";

export default function AlertsRoute() {
  return <TabScreen title="Alerts">{null}</TabScreen>;
}
