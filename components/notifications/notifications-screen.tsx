import type { ComponentProps } from "react";

import { Banner } from "@/components/ui/banner";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/use-account";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useCapabilities } from "@/hooks/use-capabilities";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { getErrorMessage } from "@/libs/api/errors";
import { type PushCategory, setPushPreferences } from "@/libs/api/generated";
import { showErrorToast } from "@/libs/toast";

import { NotificationPermissionBanner } from "./permission-banner";

type RowContent = Omit<ComponentProps<typeof SwitchRow>, "value" | "onChange">;

const CATEGORY_ROWS: Record<PushCategory, RowContent> = {
  flights: {
    title: "Flight updates",
    subtitle: "Delays, gates and cancellations",
    icon: "airplane",
  },
  sharing: {
    title: "Shared trips",
    subtitle: "Invites, and who joins or leaves",
    icon: "people",
    iconColor: "indigo",
  },
  imports: {
    title: "Forwarded emails",
    subtitle: "Bookings added or needing a look",
    icon: "mailForward",
    iconColor: "teal",
  },
  savings: {
    title: "Price drops",
    subtitle: "When you can get money back",
    icon: "trendDown",
    iconColor: "green",
  },
  reminders: {
    title: "Reminders",
    subtitle: "Cancellation deadlines and credits",
    icon: "clock",
    iconColor: "orange",
  },
};

const CATEGORIES = Object.keys(CATEGORY_ROWS) as PushCategory[];

export function NotificationsScreen() {
  const account = useAccount();
  const { isOnline } = useSyncStatus();
  const isPushUnavailable = useCapabilities()?.push === false;
  const { mutate, isPending, variables } = useApiMutation(
    (mutedCategories: PushCategory[]) =>
      setPushPreferences({ body: { mutedCategories }, throwOnError: true }),
    {
      // One request at a time, so that the last tap wins.
      scope: { id: "pushPreferences" },
      onError: (error) => showErrorToast(getErrorMessage(error)),
    },
  );
  const mutedCategories = isPending
    ? variables
    : CATEGORIES.filter((category) => account?.mutedPushCategories.includes(category));

  function renderRow(category: PushCategory) {
    const otherCategories = mutedCategories.filter((other) => other !== category);
    return (
      <SwitchRow
        {...CATEGORY_ROWS[category]}
        value={!mutedCategories.includes(category)}
        isDisabled={!isOnline}
        onChange={(isOn) => mutate(isOn ? otherCategories : [...otherCategories, category])}
      />
    );
  }

  return (
    <DetailScreen
      title="Notifications"
      banner={
        <>
          <NotificationPermissionBanner />
          {isPushUnavailable && (
            <Banner
              title="Push alerts aren’t available right now"
              message="Check the Alerts tab for updates."
            />
          )}
        </>
      }
    >
      <ListSection title="Your trips">
        {renderRow("flights")}
        {renderRow("sharing")}
        {renderRow("imports")}
      </ListSection>
      <ListSection
        title={account?.tier === "pro" ? "Your money" : "With Waylark Pro"}
        footer={
          isOnline
            ? "These apply to all your devices. Whatever you turn off, you’ll still see it in the app."
            : "Connect to the internet to change these."
        }
      >
        {renderRow("savings")}
        {renderRow("reminders")}
      </ListSection>
    </DetailScreen>
  );
}
