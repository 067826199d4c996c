import { router } from "expo-router";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAccount } from "@/hooks/use-account";
import { copyToClipboard } from "@/libs/clipboard";
import { MIN_TOUCH_SIZE, SPACING } from "@/libs/theme";

// Below this width a typical address does not fit on one line at the row-title size.
const NARROW_WINDOW_WIDTH = 360;

export function ForwardingAddressCard() {
  const account = useAccount();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  if (!account) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.address}>
        <Text variant="label" color="secondary">
          Your forwarding address
        </Text>
        <Text
          variant={isNarrow ? "detail" : "rowTitle"}
          weight="semibold"
          isSingleLine
          adjustsFontSizeToFit
          minimumFontScale={0.5}
          selectable
        >
          {account.forwardingAddress}
        </Text>
      </View>
      <Button
        label="Copy address"
        icon="copy"
        onPress={() => copyToClipboard(account.forwardingAddress, "Address copied")}
      />
      <Touchable role="link" onPress={() => router.push("/settings/senders")} style={styles.link}>
        <Text variant="detail" color="secondary" align="center">
          Send it from {account.email}
        </Text>
        <Text variant="detail" color="action" weight="semibold">
          Add another
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  address: { gap: SPACING.xs, marginBottom: SPACING.md },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
    columnGap: 6,
    paddingVertical: SPACING.sm,
  },
});
