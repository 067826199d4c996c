import { AccessibilityInfo, Pressable, StyleSheet, Text, View } from "react-native";
import { toast } from "sonner-native";

import { MIN_TOUCH_SIZE, RADII, SPACING, THEMES } from "@/libs/theme";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "@/libs/theme/typography";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

interface ToastViewProps {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

function ToastView({ message, isError, onUndo }: ToastViewProps) {
  return (
    <View style={[styles.toast, isError && styles.errorToast]}>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Pressable
          role="button"
          onPress={onUndo}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.buttonLabel}>
            Undo
          </Text>
        </Pressable>
      )}
    </View>
  );
}

function presentToast(props: ToastViewProps, duration: number) {
  AccessibilityInfo.announceForAccessibility(props.message);
  return toast.custom(<ToastView {...props} />, { duration });
}

export function showToast(message: string): void {
  presentToast({ message }, SHORT_DURATION_MS);
}

export function showErrorToast(message: string): void {
  presentToast({ message, isError: true }, LONG_DURATION_MS);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  const toastId = presentToast({ message, onUndo: handleUndo }, LONG_DURATION_MS);

  function handleUndo() {
    toast.dismiss(toastId);
    onUndo();
  }
}

// Toasts are dark in both schemes, so that they stand out from cards and sheets.
const { colors, shadows, tints } = THEMES.dark;

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: SPACING.lg,
    maxWidth: "90%",
    paddingHorizontal: 20,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.accentOverlay,
    backgroundColor: colors.fill,
    boxShadow: shadows.floating,
  },
  errorToast: { borderColor: colors.danger, backgroundColor: tints.danger },
  message: {
    ...TYPOGRAPHY.callout,
    flexShrink: 1,
    paddingVertical: SPACING.md,
    color: colors.text,
  },
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  buttonLabel: { ...TYPOGRAPHY.rowTitle, color: colors.action },
});
