import { computeDistanceToPolygonM } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import DrawingOverlay from '../../components/drawing/DrawingOverlay';
import DrawingToolbar from '../../components/drawing/DrawingToolbar';
import GridMap from '../../components/field/GridMap';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

const KIND_ICONS = { point: 'location', polygon: 'shapes' };

/** Gates and culverts lie just outside a boundary; farther out, the point is probably a mistake. */
const OUTSIDE_NOTICE_DISTANCE_M = 100;

export default function MarkerDrawingMap({
  mapRef,
  drawing,
  geometryError,
  positionError,
  ...gridProps
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { location } = useServices();
  const getErrorMessage = useErrorMessage();
  const { geometry } = drawing;
  const error = positionError ?? geometryError;
  const openSettings = error?.reason === 'locationApproximate' ? location.openSettings : null;
  const distanceM =
    geometry?.type === 'Point'
      ? computeDistanceToPolygonM(gridProps.field.boundary, geometry.coordinates)
      : 0;
  const kindOptions = Object.entries(KIND_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`markers.kinds.${value}`),
  }));

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('markers.editor.kind')}
        options={kindOptions}
        value={drawing.kind}
        onChange={drawing.setKind}
        style={styles.kinds}
      />
      <GridMap
        ref={mapRef}
        label={t('markers.editor.mapLabel')}
        layer={null}
        renderOverlay={(viewport) => (
          <DrawingOverlay
            drawing={drawing}
            viewport={viewport}
            isInvalid={Boolean(geometry && geometryError)}
          />
        )}
        {...gridProps}
        {...drawing.mapProps}
      >
        {/* Over the map, because a banner in the layout would move it in mid-drawing. */}
        {error ? (
          <Banner
            tone="error"
            message={getErrorMessage(error)}
            actionLabel={t('spatial.openSettings')}
            onAction={openSettings}
            style={[styles.notice, openSettings && styles.tappable]}
          />
        ) : null}
        {!error && distanceM > OUTSIDE_NOTICE_DISTANCE_M ? (
          <Banner
            tone="warning"
            message={t('markers.editor.outsideField', { distance: formatDistance(distanceM) })}
            style={styles.notice}
          />
        ) : null}
      </GridMap>
      <DrawingToolbar drawing={drawing} />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a small phone the form scrolls instead of taking the map's height.
  container: { flex: 1, minHeight: 390, overflow: 'hidden' },
  kinds: { marginHorizontal: SPACING.page, marginVertical: SPACING.tiny },
  notice: {
    position: 'absolute',
    right: SPACING.small,
    bottom: SPACING.small,
    left: SPACING.small,
    paddingVertical: SPACING.small,
    pointerEvents: 'none',
  },
  tappable: { pointerEvents: 'auto' },
});
