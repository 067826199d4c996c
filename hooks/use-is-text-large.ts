import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.3;

/** Whether the phone's text size leaves too little room for texts side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
