import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { Toaster } from "sonner-native";

import { SPACING } from "@/libs/theme";

import { FLOATING_BUTTON_SIZE } from "./floating-add-button";

const TAB_BAR_CLEARANCE = Platform.select({ ios: 64, default: 96 });
const BOTTOM_CLEARANCE = TAB_BAR_CLEARANCE + FLOATING_BUTTON_SIZE + SPACING.md;
const ANIMATION = { enter: FadeInDown, exit: FadeOut };

/** Draws above sheets. The default overlay hides the rest of the screen from VoiceOver. */
function IosOverlay({ children }: { children: ReactNode }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

/** Shows the toasts of `libs/toast` above the tab bar and add button, or above an open keyboard. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  return (
    <Toaster
      position="bottom-center"
      offset={Math.max(bottom + BOTTOM_CLEARANCE, keyboardHeight + SPACING.md)}
      animation={ANIMATION}
      ToasterOverlayWrapper={Platform.select({ ios: IosOverlay })}
    />
  );
}
