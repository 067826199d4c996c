import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { getCalendars } from "expo-localization";
import { use, useState } from "react";
import { Button, Keyboard, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { DateTimePickerProps } from "@/libs/services/controls";
import { RADII, SPACING } from "@/libs/theme";
import { ThemeContext } from "@/libs/theme/context";

import { formatPickerDate, parsePickerValue } from "./picker-date";

interface PickerDialogProps {
  mode: "date" | "time";
  initialDate: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** Android's picker is a dialog that opens on mount. */
function AndroidPickerDialog({ mode, initialDate, onConfirm, onCancel }: PickerDialogProps) {
  return (
    <DateTimePicker
      mode={mode}
      value={initialDate}
      accentColor={use(ThemeContext).colors.action}
      is24Hour={getCalendars()[0].uses24hourClock ?? undefined}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onCancel}
    />
  );
}

function IosPickerDialog({ mode, initialDate, onConfirm, onCancel }: PickerDialogProps) {
  const { scheme, colors } = use(ThemeContext);
  const [draftDate, setDraftDate] = useState(initialDate);
  const scrimStyle = { backgroundColor: colors.scrim };
  const panelStyle = {
    backgroundColor: colors.card,
    marginBottom: Math.max(useSafeAreaInsets().bottom, SPACING.sm),
  };

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.fill, scrimStyle]}>
        <Pressable accessible={false} onPress={onCancel} style={styles.fill} />
        <View style={[styles.panel, panelStyle]}>
          <View style={styles.toolbar}>
            <Button title="Cancel" color={colors.action} onPress={onCancel} />
            <Button title="Done" color={colors.action} onPress={() => onConfirm(draftDate)} />
          </View>
          <DateTimePicker
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            value={draftDate}
            accentColor={colors.action}
            themeVariant={scheme}
            onValueChange={(_event, date) => setDraftDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const PickerDialog = Platform.OS === "android" ? AndroidPickerDialog : IosPickerDialog;

export function NativeDateTimePicker({
  mode,
  label,
  value,
  displayValue,
  initialValue,
  onChange,
  children,
}: DateTimePickerProps) {
  // Set while the dialog is open. Android resets the selection whenever this date changes.
  const [initialDate, setInitialDate] = useState<Date>();

  function openPicker() {
    Keyboard.dismiss();
    setInitialDate(parsePickerValue(mode, value || initialValue));
  }

  function confirmDate(date: Date) {
    setInitialDate(undefined);
    onChange(formatPickerDate(mode, date));
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={displayValue}
        onPress={openPicker}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {initialDate && (
        <PickerDialog
          mode={mode}
          initialDate={initialDate}
          onConfirm={confirmDate}
          onCancel={() => setInitialDate(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pressed: { opacity: 0.6 },
  panel: { marginHorizontal: SPACING.sm, padding: SPACING.sm, borderRadius: RADII.hero },
  toolbar: { flexDirection: "row", justifyContent: "space-between", padding: SPACING.xs },
});
