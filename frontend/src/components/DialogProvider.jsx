import { useEffect, useState } from 'react';
import { DialogContext } from '../hooks/useDialog';
import ConfirmDialog from './ConfirmDialog';
import Toast from './Toast';

const TOAST_DURATION_MS = 3000;

export default function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const [toast, setToast] = useState(null);
  const [dialog] = useState(() => ({
    confirm: (options) => new Promise((resolve) => setRequest({ options, resolve })),
    showToast: (text) => setToast({ text }),
  }));

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const resolveRequest = (isConfirmed) => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <DialogContext value={dialog}>
      {children}
      {toast ? <Toast text={toast.text} /> : null}
      {request ? <ConfirmDialog {...request.options} onResolve={resolveRequest} /> : null}
    </DialogContext>
  );
}
