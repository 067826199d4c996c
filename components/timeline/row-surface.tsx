import type { ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "@/components/ui/divider";
import { createStylesHook } from "@/hooks/use-theme";
import { RADII, SPACING } from "@/libs/theme";

interface RowSurfaceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a day's card. The list is flat, so the first and last rows draw the corners. */
export function RowSurface({ isFirst, isLast, children }: RowSurfaceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { marginHorizontal: SPACING.lg, backgroundColor: colors.card },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
