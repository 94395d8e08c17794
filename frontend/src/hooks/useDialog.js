import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns `showToast(text)` and `confirm({ title, message, confirmLabel, cancelLabel,
 * isDestructive })`, which resolves to a boolean. iOS presents one modal at a time, so close an
 * open Sheet before calling `confirm`.
 */
export function useDialog() {
  return useContext(DialogContext);
}
