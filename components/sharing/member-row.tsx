import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { MenuButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import type { TripMemberSummary } from "@/libs/api/generated";
import { SPACING } from "@/libs/theme";

interface MemberRowProps {
  member: TripMemberSummary;
  isOwner: boolean;
  isCurrentUser: boolean;
  /** Undefined when the current user may not remove this member. */
  onRemove?: () => void;
}

export function MemberRow({ member, isOwner, isCurrentUser, onRemove }: MemberRowProps) {
  const isTagBelow = useIsTextLarge();
  const ownerTag = isOwner && <Tag label="Owner" tone="action" />;
  const menu = onRemove && (
    <MenuButton
      label={`Options for ${member.displayName}`}
      color="secondary"
      actions={[
        { title: "Remove from trip", icon: "trash", isDestructive: true, onPress: onRemove },
      ]}
    />
  );

  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      subtitle={
        <>
          <Text variant="detail" color="secondary" isSingleLine>
            {member.email}
          </Text>
          {isTagBelow && ownerTag && <View style={styles.tagBelow}>{ownerTag}</View>}
        </>
      }
      trailing={menu ?? (!isTagBelow && ownerTag)}
    />
  );
}

const styles = StyleSheet.create({
  tagBelow: { flexDirection: "row", marginTop: SPACING.xs },
});
