import { router } from "expo-router";

import { TripPlaceholder } from "@/components/trips/trip-placeholder";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { DetailScreen } from "@/components/ui/screen";
import { findTrip, useTrips } from "@/hooks/use-trips";
import { getToday } from "@/libs/time/days";
import { formatTripDates } from "@/libs/trips/trip-dates";

import { TimelineView } from "./timeline-view";
import { TripDatesBanner } from "./trip-dates-banner";

export function TimelineScreen({ tripId }: { tripId: string }) {
  const { trips, status, retry } = useTrips();
  const current = findTrip(trips, tripId);
  if (!current) {
    return (
      <DetailScreen>
        <TripPlaceholder status={status} onRetry={retry} />
      </DetailScreen>
    );
  }

  const { trip, plans } = current;
  return (
    <DetailScreen
      title={trip.name}
      subtitle={formatTripDates(trip, plans, getToday())}
      isScrollable={false}
      banner={
        trip.source === "assistant" ? (
          <Banner icon="sparkles" title="Added by your assistant" />
        ) : (
          <TripDatesBanner trip={trip} plans={plans} />
        )
      }
      actions={
        <>
          <IconButton
            icon="personAdd"
            label="Share"
            onPress={() => router.push({ pathname: "/sheets/share-trip", params: { tripId } })}
          />
          <IconButton
            icon="folder"
            label="Documents"
            onPress={() => router.push(`/trips/${tripId}/documents`)}
          />
          <IconButton
            icon="sliders"
            label="Trip settings"
            onPress={() => router.push(`/trips/${tripId}/settings`)}
          />
        </>
      }
    >
      <TimelineView trip={trip} plans={plans} />
    </DetailScreen>
  );
}
