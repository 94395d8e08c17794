import {
  computeDistanceToPolygonM,
  doBoundsIntersect,
  mergeBounds,
  padBounds,
} from '@barazda/core';
import { least } from 'd3-array';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import { SHADOWS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import FarmOverlay from './FarmOverlay';

/** Keeps every field clear of the map's buttons. */
const SIDE_PADDING = TOUCH_TARGET + SPACING.small;
const FIT_PADDING = { top: 20, right: SIDE_PADDING, bottom: 34, left: SIDE_PADDING };

function findPressedField(fields, position, viewport) {
  const toleranceM = (TOUCH_TARGET / 2) * viewport.metersPerPixel;
  const pressedBounds = padBounds([...position, ...position], toleranceM);
  return least(
    fields.filter((field) => doBoundsIntersect(field.bounds, pressedBounds)),
    (field) => computeDistanceToPolygonM(field.boundary, position),
  );
}

/** The `matches` of `query` among `fields`. Without `onPressField`, a press shows a field's card. */
export default function FarmMap({
  fields,
  matches = fields,
  query,
  legend,
  getColor,
  controls,
  renderCard,
  onPressField,
}) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [selectedId, setSelectedId] = useState(null);
  const mapRef = useRef(null);
  const selectedField = matches.find((field) => field.id === selectedId);
  useEffect(() => mapRef.current.followInitialBounds(), [query]);

  function pressMap(position, { viewport }) {
    const field = findPressedField(matches, position, viewport);
    if (!onPressField) setSelectedId(field?.id);
    else if (field) onPressField(field);
  }

  return (
    <View style={styles.container}>
      {legend}
      <MapView
        ref={mapRef}
        label={t('fields.map.label')}
        initialBounds={mergeBounds(
          (matches.length > 0 ? matches : fields).map((field) => field.bounds),
        )}
        fitPadding={FIT_PADDING}
        controls={controls}
        onPress={pressMap}
        renderOverlay={(viewport) => (
          <FarmOverlay
            fields={matches}
            getColor={getColor}
            selectedField={selectedField}
            viewport={viewport}
          />
        )}
      >
        {selectedField ? renderCard(selectedField, styles.callout) : null}
        {matches.length === 0 ? (
          <Banner icon="search" message={t('common.noMatches')} style={styles.callout} />
        ) : null}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  callout: {
    position: 'absolute',
    top: SPACING.medium,
    left: SPACING.medium,
    right: TOUCH_TARGET + 2 * SPACING.medium,
    maxWidth: 400,
    ...SHADOWS.floating,
  },
});
