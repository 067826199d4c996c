import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useServices } from "./use-services";

/** Asks before any navigation removes the screen: Cancel, swipe-down or Android's back button. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: "Discard changes?",
      message: "What you entered won’t be saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
