import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { SymbolView } from "expo-symbols";
import { Platform, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/libs/theme";
import { ICONS, type IconName } from "@/libs/theme/icons";

export const ICON_FONTS = Platform.OS === "ios" ? {} : MaterialCommunityIcons.font;

// Material glyphs include padding and SF Symbols fill their frame.
const SF_SYMBOL_SCALE = 0.86;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or adjacent text provides the label. */
export function Icon({ name, size = 20, color = "text" }: IconProps) {
  const tintColor = useTheme().colors[color];
  const frameStyle = {
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
  } as const;

  return (
    <View aria-hidden style={frameStyle}>
      {Platform.OS === "ios" ? (
        <SymbolView name={ICONS[name].sf} size={size * SF_SYMBOL_SCALE} tintColor={tintColor} />
      ) : (
        <MaterialCommunityIcons name={ICONS[name].material} size={size} color={tintColor} />
      )}
    </View>
  );
}
