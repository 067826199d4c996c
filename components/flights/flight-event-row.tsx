import { ListRow } from "@/components/ui/list-row";
import type { FlightEventRecord } from "@/libs/api/generated";

export function FlightEventRow({ event }: { event: FlightEventRecord }) {
  return <ListRow title={event.title} />;
}
