import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useServices } from "@/hooks/use-services";
import { formatDay, formatTime } from "@/libs/format/dates";
import { SPACING } from "@/libs/theme";
import { getToday } from "@/libs/time/days";

import { FieldFrame, FieldValue, type FieldProps } from "./field";
import { IconButton } from "./icon-button";

// Below this window width, a half-width field has no room for the weekday.
const MIN_WEEKDAY_WIDTH = 375;

interface DateTimeFieldProps extends FieldProps {
  /** "YYYY-MM-DD" or "HH:MM"; "" when unset. */
  value: string;
  onChange: (value: string) => void;
  /** The value that the picker opens at while `value` is "". */
  initialValue?: string;
  placeholder?: string;
  /** Shows a button that sets `value` to "". */
  isClearable?: boolean;
}

function PickerField({
  mode,
  value,
  displayValue,
  onChange,
  initialValue,
  placeholder = `Add ${mode}`,
  isClearable,
  ...fieldProps
}: DateTimeFieldProps & { mode: "date" | "time"; displayValue: string }) {
  const { DateTimePicker } = useServices().controls;
  const label = fieldProps.accessibilityLabel ?? fieldProps.label;

  return (
    <FieldFrame {...fieldProps}>
      <View style={styles.picker}>
        <DateTimePicker {...{ mode, label, value, displayValue, initialValue, onChange }}>
          <FieldValue text={displayValue} placeholder={placeholder} />
        </DateTimePicker>
      </View>
      {isClearable && value !== "" && (
        <View style={styles.clearButton}>
          <IconButton
            icon="closeCircle"
            label={`Clear ${label}`}
            color="secondary"
            size={18}
            onPress={() => onChange("")}
          />
        </View>
      )}
    </FieldFrame>
  );
}

export function DateField(props: DateTimeFieldProps) {
  const currentYearStyle = useWindowDimensions().width < MIN_WEEKDAY_WIDTH ? "short" : "weekday";
  const isCurrentYear = props.value.slice(0, 4) === getToday().slice(0, 4);
  const displayValue =
    props.value && formatDay(props.value, isCurrentYear ? currentYearStyle : "year");
  return <PickerField mode="date" displayValue={displayValue} {...props} />;
}

export function TimeField(props: DateTimeFieldProps) {
  const displayValue = props.value && formatTime(props.value);
  return <PickerField mode="time" displayValue={displayValue} {...props} />;
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  clearButton: { marginLeft: -SPACING.lg, marginRight: -SPACING.xs },
});
