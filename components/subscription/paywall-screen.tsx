import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { ButtonPill, IconButton } from "@/components/ui/icon-button";
import { ScreenBody } from "@/components/ui/screen-body";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useCapabilities } from "@/hooks/use-capabilities";
import { createStylesHook } from "@/hooks/use-theme";
import { goBack } from "@/libs/navigation";
import { describeRenewal } from "@/libs/subscription/products";
import { SPACING } from "@/libs/theme";

import { ProFeatures } from "./pro-features";
import { PurchaseOptions } from "./purchase-options";

function getHeadline(isPro: boolean, hasPriceWatch: boolean): string {
  if (isPro) return "You’re on Pro.\nAll of this is yours.";
  return hasPriceWatch
    ? "Prices drop after\nyou book. Get\u00A0it\u00A0back."
    : "Stay ahead of\nevery trip.";
}

export function PaywallScreen() {
  const styles = useStyles();
  const account = useAccount();
  const hasPriceWatch = useCapabilities()?.priceWatch !== false;
  const topPadding = { paddingTop: Math.max(useSafeAreaInsets().top, SPACING.md) };
  const isPro = account?.tier === "pro";

  return (
    <View style={[styles.screen, topPadding]}>
      <View style={styles.header}>
        <Text variant="label" color="action" style={styles.label}>
          Waylark Pro
        </Text>
        <ButtonPill>
          <IconButton icon="close" label="Close" onPress={goBack} />
        </ButtonPill>
      </View>
      <ScreenBody>
        <View style={styles.summary}>
          <Text role="heading" variant="title" style={styles.headline}>
            {getHeadline(isPro, hasPriceWatch)}
          </Text>
          <ProFeatures />
        </View>
        {isPro ? (
          <View style={styles.confirmation}>
            <Text variant="detail" color="secondary" align="center">
              {describeRenewal(account)}
            </Text>
            <Button label="Done" onPress={goBack} />
          </View>
        ) : (
          <PurchaseOptions />
        )}
      </ScreenBody>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: "row",
    alignItems: "flex-end",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1, paddingLeft: SPACING.sm },
  summary: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  headline: { marginBottom: 20 },
  confirmation: { gap: SPACING.md },
}));
