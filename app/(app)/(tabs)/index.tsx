import { TabScreen } from "@/components/ui/screen";

export default function TripsRoute() {
  return <TabScreen title="Trips">{null}</TabScreen>;
}
