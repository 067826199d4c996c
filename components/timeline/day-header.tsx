import { memo } from "react";
import { View } from "react-native";

import { SectionHeader } from "@/components/ui/section-header";
import { createStylesHook } from "@/hooks/use-theme";
import { SPACING } from "@/libs/theme";

interface DayHeaderProps {
  title: string;
  detail: string;
  /** The pinned copy repeats a header of the list, so screen readers skip it. */
  isPinned: boolean;
}

export const DayHeader = memo(function DayHeader({ title, detail, isPinned }: DayHeaderProps) {
  const styles = useStyles();
  return (
    <View aria-hidden={isPinned} style={styles.header}>
      <SectionHeader title={title} detail={detail} isCompact />
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.page,
  },
}));
