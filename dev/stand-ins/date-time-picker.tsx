import { View } from "react-native";

import type { DateTimePickerProps } from "@/libs/services/controls";

const INPUT_STYLE = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
} as const;

/** Covers the field with a transparent input that opens the browser's picker. */
export function DateTimePicker({ mode, label, value, onChange, children }: DateTimePickerProps) {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === "date" ? "9999-12-31" : undefined}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => onChange(event.currentTarget.value)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
