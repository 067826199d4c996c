import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useTheme } from "@/hooks/use-theme";
import { RADII, SPACING, type Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

import { Button } from "./button";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  onDismiss?: () => void;
}

export function Banner({
  title,
  message,
  tone = "action",
  icon = "info",
  action,
  onDismiss,
}: BannerProps) {
  const backgroundStyle = { backgroundColor: useTheme().tints[tone] };
  const isActionBelow = useIsTextLarge();

  return (
    <View role={tone === "danger" ? "alert" : "status"} style={[styles.banner, backgroundStyle]}>
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.text}>
        <Text variant="detail" weight="semibold">
          {title}
        </Text>
        {message ? <Text variant="detail">{message}</Text> : null}
        {action && isActionBelow && (
          <Button variant="plain" style={styles.actionBelow} {...action} />
        )}
      </View>
      {action && !isActionBelow && <Button variant="plain" style={styles.action} {...action} />}
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" size={18} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: "40%" },
  actionBelow: { alignSelf: "flex-start", marginLeft: -SPACING.xs, marginBottom: -SPACING.sm },
  dismiss: { marginHorizontal: -10 },
});
