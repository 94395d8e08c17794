import {
  computeDistanceToPolygonM,
  doBoundsIntersect,
  mergeBounds,
  padBounds,
} from '@barazda/core';
import { least } from 'd3-array';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import { SHADOWS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import FarmOverlay from './FarmOverlay';
import FieldCard from './FieldCard';

function findPressedField(fields, position, viewport) {
  const toleranceM = (TOUCH_TARGET / 2) * viewport.metersPerPixel;
  const pressedBounds = padBounds([...position, ...position], toleranceM);
  return least(
    fields.filter((field) => doBoundsIntersect(field.bounds, pressedBounds)),
    (field) => computeDistanceToPolygonM(field.boundary, position),
  );
}

/** The fields that match `search` on one map. Pressing one shows its card, which opens it. */
export default function FarmMap({ fields, search, onOpenField }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [selectedId, setSelectedId] = useState(null);
  const mapRef = useRef(null);
  const { matches, query } = search;
  const selectedField = matches.find((field) => field.id === selectedId);
  useEffect(() => mapRef.current.followInitialBounds(), [query]);

  return (
    <MapView
      ref={mapRef}
      label={t('fields.map.label')}
      initialBounds={mergeBounds(
        (matches.length > 0 ? matches : fields).map((field) => field.bounds),
      )}
      onPress={(position, { viewport }) =>
        setSelectedId(findPressedField(matches, position, viewport)?.id)
      }
      renderOverlay={(viewport) => (
        <FarmOverlay fields={matches} selectedField={selectedField} viewport={viewport} />
      )}
    >
      {selectedField ? (
        <FieldCard
          field={selectedField}
          position={search.position}
          onOpen={onOpenField}
          style={styles.callout}
        />
      ) : null}
      {matches.length === 0 ? (
        <Banner icon="search" message={t('common.noMatches')} style={styles.callout} />
      ) : null}
    </MapView>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    top: SPACING.medium,
    left: SPACING.medium,
    right: TOUCH_TARGET + 2 * SPACING.medium,
    maxWidth: 400,
    ...SHADOWS.floating,
  },
});
