import type { ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "@/components/ui/divider";
import { createStylesHook } from "@/hooks/use-theme";
import { RADII, SPACING } from "@/libs/theme";

interface RowSurfaceProps {
  isFirst: boolean;
  isLast: boolean;
  /** Default to `isFirst` and `isLast`. They change the corners and never the height. */
  isTopRounded?: boolean;
  isBottomRounded?: boolean;
  children: ReactNode;
}

/** One slice of a day's card. The list is flat, so the first and last rows draw the corners. */
export function RowSurface({
  isFirst,
  isLast,
  isTopRounded = isFirst,
  isBottomRounded = isLast,
  children,
}: RowSurfaceProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        isTopRounded && styles.top,
        isBottomRounded && styles.bottom,
        isLast && styles.last,
      ]}
    >
      {!isFirst && (
        <View style={isTopRounded && styles.hidden}>
          <Divider isInset />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { marginHorizontal: SPACING.lg, backgroundColor: colors.card },
  top: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { marginBottom: SPACING.md },
  hidden: { opacity: 0 },
  bottom: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
