import { memo } from "react";
import { View } from "react-native";

import { SectionHeader } from "@/components/ui/section-header";
import { createStylesHook } from "@/hooks/use-theme";
import { SPACING } from "@/libs/theme";

interface DayHeaderProps {
  title: string;
  detail: string;
}

export const DayHeader = memo(function DayHeader({ title, detail }: DayHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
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
