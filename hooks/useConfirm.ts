import { createContext, useContext } from 'react';

export type ConfirmRequest = {
  title: string;
  message?: string;
  /** Shown as a list below the message. */
  details?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Confirm = (request: ConfirmRequest) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to true when the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor.');
  return confirm;
}
