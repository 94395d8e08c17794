import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns `showToast(text)` and `confirm({ title, message, confirmLabel, cancelLabel,
 * isDestructive })`, which resolves to a boolean, or to 'alternative' for the optional button
 * `alternativeLabel`. Modals take turns, so the question waits until an open Sheet is closed.
 * `showToastUntil(text, promise)` shows `text` while `promise` is pending, and settles like it.
 */
export function useDialog() {
  return useContext(DialogContext);
}
