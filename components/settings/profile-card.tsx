import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import type { Account } from "@/libs/api/generated";
import { SPACING } from "@/libs/theme";

export function ProfileCard({ account }: { account: Account }) {
  const isTagBelow = useIsTextLarge();
  const proTag = account.tier === "pro" && <Tag label="PRO" tone="action" />;
  return (
    <Card
      aria-label={`Account, ${account.displayName}, ${account.email}`}
      onPress={() => router.push("/settings/account")}
      style={styles.card}
    >
      <Avatar name={account.displayName} size={48} />
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={2}>
          {account.displayName}
        </Text>
        <Text variant="detail" color="secondary" isSingleLine>
          {account.email}
        </Text>
        {isTagBelow && proTag && <View style={styles.tagBelow}>{proTag}</View>}
      </View>
      {!isTagBelow && proTag}
      <View style={styles.chevron}>
        <Icon name="chevronRight" color="secondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  tagBelow: { flexDirection: "row", marginTop: SPACING.xs },
  chevron: { marginHorizontal: -6 },
});
