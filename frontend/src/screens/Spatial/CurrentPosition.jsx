import PositionOverlay from '../../components/spatial/PositionOverlay';
import { useLocation } from '../../hooks/location/useLocation';
import { useIsScreenActive } from '../../hooks/spatial/useIsScreenActive';

/** Subscribes on its own, so that a new fix does not redraw the field. */
export default function CurrentPosition({ viewport, walkTarget }) {
  const { fix, permission } = useLocation({ isEnabled: useIsScreenActive() });
  return (
    <PositionOverlay
      viewport={viewport}
      fix={permission === 'granted' ? fix : null}
      walkTarget={walkTarget}
    />
  );
}
