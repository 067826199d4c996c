import { TextInput, View } from "react-native";

import { MapView } from "@/dev/stand-ins/map";
import { Menu } from "@/dev/stand-ins/menu";
import { Switch } from "@/dev/stand-ins/switch";
import { TabNavigator } from "@/dev/stand-ins/tab-navigator";
import type { Controls, DateTimePickerProps, PdfViewerProps } from "@/libs/services/controls";

/** Set a value with `fireEvent.changeText(screen.getByLabelText(label), "2027-05-13")`. */
function DateTimePicker({ label, value, onChange, children }: DateTimePickerProps) {
  return (
    <View>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </View>
  );
}

function PdfViewer({ uri, accessibilityLabel }: PdfViewerProps) {
  return <View aria-label={accessibilityLabel} testID={uri} />;
}

export const fakeControls: Controls = {
  DateTimePicker,
  Map: MapView,
  Menu,
  PdfViewer,
  Switch,
  TabNavigator,
};
