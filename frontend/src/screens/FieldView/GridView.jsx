import GridMap from '../../components/field/GridMap';
import PositionOverlay from '../../components/spatial/PositionOverlay';
import { useLocation } from '../../hooks/location/useLocation';
import { useIsScreenActive } from '../../hooks/spatial/useIsScreenActive';

/** Subscribes on its own, so that a new fix does not redraw the grid. */
function CurrentPosition({ viewport, walkTarget }) {
  const { fix, permission } = useLocation({ isEnabled: useIsScreenActive() });
  return (
    <PositionOverlay
      viewport={viewport}
      fix={permission === 'granted' ? fix : null}
      walkTarget={walkTarget}
    />
  );
}

export default function GridView({ walkTarget, ...mapProps }) {
  return (
    <GridMap
      {...mapProps}
      renderOverlay={(viewport) => <CurrentPosition viewport={viewport} walkTarget={walkTarget} />}
    />
  );
}
