import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/libs/api/errors";
import { replaceForwardingAddress } from "@/libs/api/generated";
import { SPACING } from "@/libs/theme";
import { showErrorToast, showToast } from "@/libs/toast";

import { ForwardingAddressCard } from "./forwarding-address-card";

const GMAIL_STEPS = [
  {
    icon: "settings",
    title: "Add this address in Gmail",
    subtitle: "On the web: Settings, then Forwarding.",
  },
  { icon: "bell", title: "Confirm it here", subtitle: "Google’s request shows up in Alerts." },
  {
    icon: "sliders",
    title: "Create a filter",
    subtitle: "Forward only your booking emails.",
  },
] as const;

export function ForwardingScreen() {
  const { dialogs } = useServices();
  const { mutate: replaceAddress, isPending } = useApiMutation(
    () => replaceForwardingAddress({ throwOnError: true }),
    {
      onSuccess: () => showToast("You have a new address"),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    },
  );

  async function confirmReplacement() {
    const isConfirmed = await dialogs.confirm({
      title: "Replace your address?",
      message:
        "The current one stops working right away, including for automatic forwarding. Your trips stay.",
      confirmLabel: "Replace",
      isDestructive: true,
    });
    if (isConfirmed) replaceAddress();
  }

  return (
    <DetailScreen title="Forwarding address">
      <ForwardingAddressCard />
      <ListSection title="Forward automatically from Gmail">
        {GMAIL_STEPS.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            leading={<IconCircle icon={icon} />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </ListSection>
      <Button
        label="Replace address"
        variant="destructive"
        isLoading={isPending}
        onPress={confirmReplacement}
        style={styles.replace}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ replace: { marginTop: SPACING.md } });
