import { useState } from "react";
import { StyleSheet } from "react-native";

import { FieldFrame, FieldValue, type FieldProps } from "./field";
import { Icon } from "./icon";
import { PickerModal, type PickerOptions } from "./picker-modal";
import { Touchable } from "./touchable";

interface SelectFieldProps<Value extends string> extends FieldProps {
  value: Value | "";
  onChange: (value: Value) => void;
  options: PickerOptions<Value>;
  /** Defaults to the selected option's label, or to `value` when `options` is a function. */
  displayValue?: string;
  placeholder?: string;
  searchLabel?: string;
}

function getOptionLabel(options: PickerOptions<string>, value: string): string {
  if (typeof options === "function") return value;
  return options.find((option) => option.value === value)?.label ?? value;
}

export function SelectField<Value extends string>({
  value,
  onChange,
  options,
  displayValue = getOptionLabel(options, value),
  placeholder = "Choose",
  searchLabel,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = fieldProps.accessibilityLabel ?? fieldProps.label;

  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={displayValue ? `${label}, ${displayValue}` : label}
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      >
        <FieldValue
          text={displayValue}
          placeholder={placeholder}
          trailing={<Icon name="chevronUpDown" size={18} color="secondary" />}
        />
      </Touchable>
      {isOpen && (
        <PickerModal
          title={label}
          options={options}
          selectedValue={value}
          searchLabel={searchLabel}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1 },
});
