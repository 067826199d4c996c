import { View } from "react-native";

import { createStylesHook } from "@/hooks/use-theme";
import { RADII } from "@/libs/theme";

import { Text } from "./text";

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? "");
  return [initials[0], initials.slice(1).at(-1)].join("").toUpperCase();
}

/** Decorative: the name is shown beside it. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const styles = useStyles();
  const circleStyle = { width: size, height: size };
  const textStyle = { fontSize: size * 0.38, lineHeight: size * 0.5 };

  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <Text weight="bold" color="action" allowFontScaling={false} style={textStyle}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: tints.action,
  },
}));
