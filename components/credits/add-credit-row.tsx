import { router } from "expo-router";

import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import type { PlanRecord } from "@/libs/api/generated";
import { getAirline } from "@/libs/reference/airlines";

/** Opens a new travel credit with the airline and currency of a cancelled `flight`. */
export function AddCreditRow({ flight }: { flight: PlanRecord }) {
  const params = {
    airlineName: getAirline(flight.carrierCode)?.name,
    currency: flight.currency ?? undefined,
  };
  return (
    <ListSection>
      <ListRow
        title="Got a travel credit?"
        subtitle="We’ll remind you before it expires."
        leading={<IconCircle icon="ticket" tone="success" />}
        onPress={() => router.push({ pathname: "/sheets/credit", params })}
      />
    </ListSection>
  );
}
