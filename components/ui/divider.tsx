import { View } from "react-native";

import { createStylesHook } from "@/hooks/use-theme";

export const ROW_PADDING = 14;

/** `isInset` aligns the divider with the content of list rows. */
export function Divider({ isInset = false }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: ROW_PADDING },
}));
