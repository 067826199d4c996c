import type { ComponentType, ReactElement } from "react";

import type { IconName } from "@/libs/theme/icons";

export interface MapMarker {
  id: string;
  title: string;
  latitude: number;
  longitude: number;
  color: string;
}

/** The map fills its parent and frames all `markers`, of which there is at least one. */
export interface MapProps {
  markers: MapMarker[];
  accessibilityLabel: string;
  isInteractive?: boolean;
  onMarkerPress?: (markerId: string) => void;
}

/** The viewer fills its parent. */
export interface PdfViewerProps {
  uri: string;
  accessibilityLabel: string;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  label: string;
  /** "YYYY-MM-DD" or "HH:MM" according to `mode`; "" when unset. */
  value: string;
  /** The value that the picker opens at while `value` is "". Defaults to now. */
  initialValue?: string;
  onChange: (value: string) => void;
  /** `value` as the user reads it, for screen readers. */
  displayValue: string;
  /** The field's appearance. The picker handles the press, so this must not be pressable. */
  children: ReactElement;
}

/** The switch only displays `isOn`. Its row has the role and handles the press. */
export interface SwitchProps {
  isOn: boolean;
}

export interface MenuAction {
  title: string;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export interface MenuProps {
  accessibilityLabel: string;
  actions: MenuAction[];
  /** The trigger's appearance. The menu handles the press, so this must not be pressable. */
  children: ReactElement;
}

export interface TabDefinition {
  routeName: string;
  title: string;
  icon: IconName;
  badgeCount?: number;
}

export interface TabNavigatorProps {
  tabs: TabDefinition[];
}

/** Platform views that the browser preview and Jest replace. */
export interface Controls {
  Map: ComponentType<MapProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Menu: ComponentType<MenuProps>;
  Switch: ComponentType<SwitchProps>;
  TabNavigator: ComponentType<TabNavigatorProps>;
}
