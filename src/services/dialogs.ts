export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogService {
  /** Resolves true if the user confirms, and false if they cancel or dismiss the dialog. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}
