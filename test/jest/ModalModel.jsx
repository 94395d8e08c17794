import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_MS = 300;

/** Stands for the root view controller. `isBusy` while it presents or dismisses another. */
export const rootPresenter = { isBusy: false };
const PresenterContext = createContext(rootPresenter);

/**
 * Models RCTModalHostViewComponentView: UIKit ignores a presentation from a busy view controller,
 * and `onDismiss` follows the animation unless the Modal was unmounted.
 */
function IosModal({ visible, onDismiss, children }) {
  const presenter = useContext(PresenterContext);
  const [ownPresenter] = useState({ isBusy: false });
  const [phase, setPhase] = useState('hidden');
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (!visible || presenter.isBusy) return undefined;
    presenter.isBusy = true;
    setPhase('presented');
    return () => {
      setTimeout(() => {
        presenter.isBusy = false;
        setPhase('dismissed');
      }, DISMISSAL_MS);
    };
  }, [visible, presenter]);
  useEffect(() => {
    if (phase === 'dismissed') reportDismissal();
  }, [phase]);

  if (!visible || phase !== 'presented') return null;
  return <PresenterContext value={ownPresenter}>{children}</PresenterContext>;
}

export default function ModalModel({ visible = true, ...props }) {
  if (Platform.OS === 'ios') return <IosModal visible={visible} {...props} />;
  return visible ? props.children : null;
}
