import { buildGeometryPath, computeBounds, findTrackGaps, padBounds } from '@barazda/core';
import { useRef } from 'react';
import { Circle } from 'react-native-svg';
import OutlinedPath from '../../components/field/OutlinedPath';
import MyPositionButton from '../../components/map/MyPositionButton';
import PositionOverlay from '../../components/spatial/PositionOverlay';
import { MAP_COLORS } from '../../constants/mapColors';
import { COLORS } from '../../constants/theme';
import { useFields } from '../../hooks/fields/useFields';
import { useServices } from '../../hooks/useServices';
import GapOverlay from './GapOverlay';
import OtherFieldsOverlay from './OtherFieldsOverlay';

const TRACK_MARGIN_M = 80;

function TrackOverlay({ positions, viewport }) {
  if (positions.length === 0) return null;
  const [startX, startY] = viewport.project(positions[0]);
  return (
    <>
      <OutlinedPath
        path={buildGeometryPath({ type: 'LineString', coordinates: positions }, viewport.project)}
        color={MAP_COLORS.drawing}
        casingColor={MAP_COLORS.casing}
        width={3}
        fill={MAP_COLORS.drawingFill}
      />
      <GapOverlay gaps={findTrackGaps(positions)} viewport={viewport} />
      <Circle
        cx={startX}
        cy={startY}
        r={7}
        fill={MAP_COLORS.handle}
        stroke={COLORS.header}
        strokeWidth={2}
      />
    </>
  );
}

/** Keeps the whole track and the user in view, until the user moves the map. */
export default function TrackMap({ positions, fix }) {
  const { MapView } = useServices();
  const { fields } = useFields();
  const mapRef = useRef(null);
  const coordinates = fix ? [...positions, fix.position] : positions;
  const bounds =
    coordinates.length > 0
      ? padBounds(computeBounds({ type: 'MultiPoint', coordinates }), TRACK_MARGIN_M)
      : undefined;

  return (
    <MapView
      ref={mapRef}
      initialBounds={bounds}
      controls={<MyPositionButton onLocated={() => mapRef.current?.followInitialBounds()} />}
      renderOverlay={(viewport) => (
        <>
          <OtherFieldsOverlay fields={fields} viewport={viewport} />
          <TrackOverlay positions={positions} viewport={viewport} />
          <PositionOverlay viewport={viewport} fix={fix} />
        </>
      )}
    />
  );
}
