import { router } from "expo-router";
import { View } from "react-native";

import { InviteCards } from "@/components/sharing/invite-cards";
import { ErrorState } from "@/components/ui/empty-state";
import { FloatingAddButton } from "@/components/ui/floating-add-button";
import { IconButton } from "@/components/ui/icon-button";
import { TabScreen } from "@/components/ui/screen";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";
import { useImportActivity } from "@/hooks/use-import-activity";
import { createStylesHook } from "@/hooks/use-theme";
import { useTrips } from "@/hooks/use-trips";
import { formatCount } from "@/libs/format/text";
import { RADII } from "@/libs/theme";

import { NoTrips } from "./no-trips";
import { TripList } from "./trip-list";

function InboxButton() {
  const styles = useStyles();
  const importCount = useImportActivity();
  const label =
    importCount > 0
      ? `Import inbox, ${formatCount(importCount, "email")} to check`
      : "Import inbox";
  return (
    <View>
      <IconButton icon="inbox" label={label} onPress={() => router.push("/imports")} />
      {importCount > 0 && <View style={styles.badge} />}
    </View>
  );
}

export function TripsScreen() {
  const { trips, status, retry } = useTrips();

  if (trips.length > 0) {
    return (
      <TabScreen
        title="Trips"
        isScrollable={false}
        actions={
          <>
            <IconButton icon="search" label="Search" onPress={() => router.push("/search")} />
            <InboxButton />
          </>
        }
        floatingButton={
          <FloatingAddButton label="New trip" onPress={() => router.push("/sheets/trip")} />
        }
      >
        <TripList trips={trips} />
      </TabScreen>
    );
  }

  return (
    <TabScreen title="Trips" actions={<InboxButton />}>
      {status === "syncing" && (
        <>
          <Skeleton height={240} radius={RADII.hero} />
          <SkeletonList />
        </>
      )}
      {status === "failed" && <ErrorState title="Couldn’t load your trips" onRetry={retry} />}
      {status === "ready" && (
        <>
          <InviteCards />
          <NoTrips title="Your first trip is one email away" />
        </>
      )}
    </TabScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: "absolute",
    top: 7,
    right: 7,
    width: 12,
    height: 12,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
    pointerEvents: "none",
  },
}));
