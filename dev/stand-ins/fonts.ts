import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";

const INTER_ASSETS = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/** Registers Inter under a name in react-native-web's system font stack, to resemble a phone. */
export function registerSystemFont(): void {
  for (const [weight, asset] of Object.entries(INTER_ASSETS)) {
    const fontFace = new FontFace("Segoe UI", `url("${Asset.fromModule(asset).uri}")`, { weight });
    document.fonts.add(fontFace);
    void fontFace.load();
  }
}
