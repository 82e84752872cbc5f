export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface AlertAdapter {
  /** Resolves to false when the user cancels or dismisses the alert. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}
