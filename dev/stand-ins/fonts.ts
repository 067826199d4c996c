import { Asset } from "expo-asset";

/* eslint-disable @typescript-eslint/no-require-imports -- Metro resolves assets through require */
const INTER_ASSETS = {
  400: require("@fontsource/inter/files/inter-latin-400-normal.woff2"),
  500: require("@fontsource/inter/files/inter-latin-500-normal.woff2"),
  600: require("@fontsource/inter/files/inter-latin-600-normal.woff2"),
  700: require("@fontsource/inter/files/inter-latin-700-normal.woff2"),
};
/* eslint-enable @typescript-eslint/no-require-imports */

/** Registers Inter under a name from react-native-web's system font stack, to resemble a phone's font. */
export function registerSystemFont(): void {
  for (const [weight, asset] of Object.entries(INTER_ASSETS)) {
    const fontFace = new FontFace("Segoe UI", `url("${Asset.fromModule(asset).uri}")`, { weight });
    document.fonts.add(fontFace);
    void fontFace.load();
  }
}
