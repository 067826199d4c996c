import { Host, Switch } from "@expo/ui";
import { use } from "react";

import type { SwitchProps } from "@/libs/services/controls";
import { ThemeContext } from "@/libs/theme/context";

function ignoreValueChange() {}

export function NativeSwitch({ isOn }: SwitchProps) {
  const { scheme, colors } = use(ThemeContext);
  return (
    <Host matchContents ignoreSafeArea="all" colorScheme={scheme} seedColor={colors.actionFill}>
      <Switch value={isOn} onValueChange={ignoreValueChange} />
    </Host>
  );
}
