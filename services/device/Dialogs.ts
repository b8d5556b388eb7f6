export interface AlertContent {
  title: string;
  message: string;
}

export interface ConfirmationRequest extends AlertContent {
  confirmLabel: string;
  cancelLabel: string;
  confirmStyle: 'default' | 'destructive';
}

export interface Dialogs {
  /** Resolves when the user dismisses the alert. */
  showAlert(content: AlertContent): Promise<void>;
  /** Resolves to true if the user confirms, and to false if they cancel or dismiss. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
