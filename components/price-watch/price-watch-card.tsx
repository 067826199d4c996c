import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { useAccount } from "@/hooks/use-account";
import { useCapabilities } from "@/hooks/use-capabilities";
import { useNow } from "@/hooks/use-now";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useRecords } from "@/hooks/use-records";
import type { PlanRecord } from "@/libs/api/generated";
import { getWatchState } from "@/libs/price-watch/watch-state";

import { PriceSummary } from "./price-summary";
import { WatchMessage } from "./watch-message";

/** Renders nothing for a plan type that is not watched, or for another member's booking. */
export function PriceWatchCard({ plan }: { plan: PlanRecord }) {
  const account = useAccount();
  const isFeedAvailable = useCapabilities()?.priceWatch ?? true;
  const now = useNow();
  const { deleteRecord } = useRecordEditor();
  const { data: plans } = useRecords("plans");
  const { data: watches } = useRecords("priceWatches");
  const { data: notices } = useRecords("notices");
  if (!account || !plans || !watches) return null;

  const legs = plans.filter(
    (leg) =>
      leg.bookingId === plan.bookingId &&
      leg.createdBy === plan.createdBy &&
      leg.status === "confirmed",
  );
  const watch = watches.find(({ bookingId }) => bookingId === plan.bookingId);
  const isPro = account.tier === "pro";
  const accountId = account.id;
  const state = getWatchState({ plan, legs, watch, accountId, isPro, isFeedAvailable, now });
  if (state === "hidden") return null;

  const doubleBooking = notices?.find(
    ({ kind, planId, subjectId }) =>
      kind === "double_booking" && [planId, subjectId].includes(plan.id),
  );

  return (
    <View>
      {doubleBooking && (
        <Banner
          tone="warning"
          icon="warning"
          title={doubleBooking.title}
          message={`${doubleBooking.body} This is the ${doubleBooking.planId === plan.id ? "first" : "second"} one.`}
          onDismiss={() => void deleteRecord("notices", doubleBooking.id)}
        />
      )}
      {state === "priced" ? (
        watch && <PriceSummary legs={legs} type={plan.type} watch={watch} />
      ) : (
        <WatchMessage state={state} planId={plan.id} />
      )}
    </View>
  );
}
