import type { Dialogs } from "@/libs/services/dialogs";

import "./dialogs.css";
import { getColorScheme } from "./system-appearance";

function createElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

export const dialogs: Dialogs = {
  confirm: ({ title, message = "", confirmLabel, cancelLabel = "Cancel", isDestructive }) =>
    new Promise((resolve) => {
      const dialog = document.createElement("dialog");
      const cancelButton = createElement("button", cancelLabel);
      const confirmButton = createElement("button", confirmLabel);
      cancelButton.onclick = () => dialog.close();
      confirmButton.onclick = () => dialog.close("confirmed");
      confirmButton.className = isDestructive ? "destructive" : "preferred";

      dialog.className = getColorScheme();
      dialog.role = "alertdialog";
      dialog.ariaLabel = title;
      dialog.append(createElement("h2", title), createElement("p", message));
      dialog.append(cancelButton, confirmButton);
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === "confirmed");
      };
      document.body.append(dialog);
      dialog.showModal();
    }),
};
