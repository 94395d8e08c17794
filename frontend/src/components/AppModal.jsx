import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { Modal, Platform } from 'react-native';
import { createStore } from '../utils/createStore';

/** An unmounted Modal sends no `onDismiss`, so the next one waits out its animation. */
const UNMOUNT_DISMISSAL_MS = 600;

/** The ids of the modals that share a presenter. The first is on screen. */
function createModalQueue() {
  const store = createStore([]);
  return {
    ...store,
    addModal: (id) => store.setState([...new Set([...store.getState(), id])]),
    removeModal: (id) => store.setState(store.getState().filter((other) => other !== id)),
  };
}

const ModalQueueContext = createContext(createModalQueue());

/**
 * The app's only Modal. iOS drops a presentation while another modal is on screen or still being
 * dismissed, so modals take turns, and `onClosed` runs once a picker can safely be presented.
 */
export default function AppModal({ isOpen, label, onRequestClose, onClosed, children }) {
  const id = useId();
  const queue = useContext(ModalQueueContext);
  const [nestedQueue] = useState(createModalQueue);
  const isPresented = useSyncExternalStore(queue.subscribe, () => queue.getState()[0] === id);
  const [isDismissing, setIsDismissing] = useState(false);
  if (isPresented && !isOpen && !isDismissing) setIsDismissing(true);
  const lastChildren = useRef(null);
  if (isOpen && !isDismissing) lastChildren.current = children;

  function finishDismissal() {
    queue.removeModal(id);
    setIsDismissing(false);
    onClosed?.();
  }

  const updateQueue = useEffectEvent(() => {
    if (!isPresented) queue[isOpen ? 'addModal' : 'removeModal'](id);
    else if (isDismissing && Platform.OS !== 'ios') finishDismissal();
  });
  useEffect(() => updateQueue(), [isOpen, isPresented, isDismissing]);

  useEffect(
    () => () => {
      if (Platform.OS !== 'ios' || queue.getState()[0] !== id) queue.removeModal(id);
      else setTimeout(() => queue.removeModal(id), UNMOUNT_DISMISSAL_MS);
    },
    [queue, id],
  );

  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label={label}
      visible={!isDismissing}
      onRequestClose={onRequestClose}
      onDismiss={Platform.select({ ios: finishDismissal })}
    >
      <ModalQueueContext value={nestedQueue}>{lastChildren.current}</ModalQueueContext>
    </Modal>
  );
}
