import { TabScreen } from "@/components/ui/screen";

export default function WelcomeRoute() {
  return <TabScreen title="Waylark">{null}</TabScreen>;
}
