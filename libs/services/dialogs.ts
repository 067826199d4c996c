interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to true when the user chooses `confirmLabel`. */
  confirm(request: ConfirmationRequest): Promise<boolean>;
}
