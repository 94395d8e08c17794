import { useEffect, useState } from 'react';
import { DialogContext } from '../hooks/useDialog';
import AppModal from './AppModal';
import ConfirmDialog from './ConfirmDialog';
import Toast from './Toast';

const TOAST_DURATION_MS = 3000;
const PENDING_TOAST_DELAY_MS = 1000;

export default function DialogProvider({ children }) {
  const [[request], setRequests] = useState([]);
  const [answer, setAnswer] = useState(null);
  const [toast, setToast] = useState(null);
  const [dialog] = useState(() => ({
    confirm: (options) =>
      new Promise((resolve) => setRequests((requests) => [...requests, { options, resolve }])),
    showToast: (text) => setToast({ text }),
    showToastUntil(text, promise) {
      const pendingToast = { text, isPending: true };
      const timer = setTimeout(() => setToast(pendingToast), PENDING_TOAST_DELAY_MS);
      return promise.finally(() => {
        clearTimeout(timer);
        setToast((current) => (current === pendingToast ? null : current));
      });
    },
  }));

  useEffect(() => {
    if (!toast || toast.isPending) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function resolveRequest() {
    setRequests((requests) => requests.slice(1));
    setAnswer(null);
    request.resolve(answer);
  }

  return (
    <DialogContext value={dialog}>
      {children}
      {toast ? <Toast text={toast.text} /> : null}
      <AppModal
        isOpen={Boolean(request) && answer === null}
        label={request?.options.title}
        onRequestClose={() => setAnswer(false)}
        onClosed={resolveRequest}
      >
        <ConfirmDialog {...request?.options} onResolve={setAnswer} />
      </AppModal>
    </DialogContext>
  );
}
