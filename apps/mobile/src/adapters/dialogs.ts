export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogsAdapter {
  /** Resolves to true when the user confirms. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
}
