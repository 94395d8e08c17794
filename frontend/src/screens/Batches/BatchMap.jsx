import { buildGeometryPath, computeBounds, mergeBounds } from '@barazda/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import FarmOverlay from '../Fields/FarmOverlay';

/** Keeps every field clear of the map's buttons and scale. */
const FIT_PADDING = { top: 12, right: 56, bottom: 34, left: 12 };

const isActive = ({ isSelected, status }) => isSelected || status === 'imported';

function Tracks({ lines, viewport }) {
  // Closer passes than the eye can part would only darken the field.
  const opacity = Math.min(0.9, 4 / viewport.metersPerPixel);
  const createPath = (coordinates, strokeWidth) => (
    <Path
      testID="batch-tracks"
      d={buildGeometryPath({ type: 'MultiLineString', coordinates }, viewport.project)}
      fill="none"
      stroke={COLORS.primaryDark}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    />
  );
  const dots = lines.filter((line) => line.length === 1).map(([position]) => [position, position]);
  return (
    <>
      {createPath(lines, 1)}
      {dots.length > 0 ? createPath(dots, 4) : null}
    </>
  );
}

/** The fields of `jobs` with their tracks. A field that gets nothing from this upload is grey. */
export default function BatchMap({ jobs, style }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const fields = useMemo(() => {
    const activeFields = new Set(jobs.filter(isActive).map(({ field }) => field));
    return Array.from(new Set(jobs.map(({ field }) => field)), (field) => ({
      ...field,
      id: field.key,
      bounds: computeBounds(field.boundary),
      color: activeFields.has(field) ? COLORS.lime : COLORS.noData,
    }));
  }, [jobs]);
  const renderOverlay = useCallback(
    (viewport) => (
      <FarmOverlay fields={fields} getColor={({ color }) => color} viewport={viewport}>
        <Tracks lines={jobs.flatMap(({ lines }) => lines)} viewport={viewport} />
      </FarmOverlay>
    ),
    [fields, jobs],
  );
  return (
    <View style={style}>
      <MapView
        label={t('batches.mapLabel')}
        initialBounds={mergeBounds(fields.map(({ bounds }) => bounds))}
        fitPadding={FIT_PADDING}
        renderOverlay={renderOverlay}
      />
    </View>
  );
}
