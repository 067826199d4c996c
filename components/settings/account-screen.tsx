import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useEmailVerification } from "@/hooks/use-email-verification";
import { SPACING } from "@/libs/theme";

import { ExportRow } from "./export-row";

export function AccountScreen() {
  const account = useAccount();
  const { canVerify, isSendingCode, startVerification } = useEmailVerification();
  if (!account) return null;

  return (
    <DetailScreen title="Account">
      <View style={styles.profile}>
        <Avatar name={account.displayName} size={80} />
        <Text variant="subtitle" align="center" style={styles.name}>
          {account.displayName}
        </Text>
        <Text variant="callout" color="secondary" isSingleLine style={styles.email}>
          {account.email}
        </Text>
        {account.isEmailVerified ? (
          <Tag label="Verified" tone="success" icon="checkCircle" />
        ) : (
          <Tag label="Not verified" tone="warning" />
        )}
      </View>
      <ListSection>
        {canVerify && (
          <ListRow
            icon="mail"
            iconColor="orange"
            title="Verify email"
            subtitle="Needed to join shared trips"
            isDisabled={isSendingCode}
            onPress={startVerification}
          />
        )}
        <ListRow icon="person" title="Change name" onPress={() => router.push("/sheets/name")} />
        <ListRow
          icon="key"
          iconColor="gray"
          title={account.hasPassword ? "Change password" : "Set a password"}
          onPress={() => router.push("/sheets/password")}
        />
      </ListSection>
      <ListSection footer="One file with your trips, plans and alerts. Documents are listed by name only.">
        <ExportRow />
      </ListSection>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: "center", gap: 6, paddingVertical: SPACING.md },
  email: { maxWidth: "100%" },
  name: { marginTop: SPACING.xs },
});
