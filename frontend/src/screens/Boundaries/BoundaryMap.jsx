import {
  computeBounds,
  findPolygonCrossings,
  isGeographicPosition,
  padBounds,
} from '@barazda/core';
import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import DrawingOverlay from '../../components/drawing/DrawingOverlay';
import MapButton from '../../components/map/MapButton';
import MyPositionButton from '../../components/map/MyPositionButton';
import PositionOverlay from '../../components/spatial/PositionOverlay';
import { MIN_DETAIL_ZOOM } from '../../constants/map';
import { MAP_COLORS } from '../../constants/mapColors';
import { SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useFields } from '../../hooks/fields/useFields';
import { useLocation } from '../../hooks/location/useLocation';
import { useEditorStartBounds } from '../../hooks/boundaries/useEditorStartBounds';
import { useOrthophoto } from '../../hooks/map/useOrthophoto';
import { useServices } from '../../hooks/useServices';
import GapOverlay from './GapOverlay';
import OtherFieldsOverlay from './OtherFieldsOverlay';
import StartActions from './StartActions';

const OVERVIEW_TAP_ZOOM_LEVELS = 3;
const CROSSING_REASONS = ['polygonSelfIntersects', 'holeOutsidePolygon', 'holesOverlap'];
const CROSSING_MARGIN_M = 60;
// Keeps every handle clear of the measurements, the buttons and the scale.
const FIT_PADDING = { top: 60, right: 68, bottom: 44, left: 24 };
const GAP_NOTICE_PADDING = { ...FIT_PADDING, top: 120 };

function LivePosition({ viewport }) {
  return <PositionOverlay viewport={viewport} fix={useLocation().fix} />;
}

function CrossingOverlay({ crossings, viewport }) {
  return crossings
    .map(viewport.project)
    .map(([x, y], index) => (
      <Circle
        key={index}
        testID="boundary-crossing"
        cx={x}
        cy={y}
        r={16}
        fill={MAP_COLORS.panel}
        fillOpacity={0.5}
        stroke={MAP_COLORS.crossing}
        strokeWidth={3}
      />
    ));
}

/** The map of a `useFieldEditor` result. `children` go in its top left corner. */
export default function BoundaryMap({ field, editor, hasTrack, onWalk, children }) {
  const {
    drawing,
    validation,
    form,
    walk: { gaps },
  } = editor;
  const { params } = useRoute();
  const { t } = useTranslation();
  const { MapView } = useServices();
  const orthophoto = useOrthophoto(field?.id);
  const mapRef = useRef(null);
  const { fields } = useFields();
  const otherFields = useMemo(
    () => fields.filter(({ id }) => id !== field?.id),
    [fields, field?.id],
  );
  const startBounds = useEditorStartBounds(drawing.geometry, otherFields);
  const isEmpty = drawing.rings[0].length === 0;
  const isInvalid = Boolean(drawing.geometry && validation.error);

  const crossings = useMemo(
    () =>
      CROSSING_REASONS.includes(validation.error?.reason)
        ? findPolygonCrossings(drawing.geometry)
        : [],
    [drawing.geometry, validation],
  );

  // On opening and on Save only: while the user draws, the map must not move under the finger.
  const zoomToCrossing = useEffectEvent(() => {
    const [crossing] = crossings;
    if (crossing)
      mapRef.current.fitBounds(padBounds([...crossing, ...crossing], CROSSING_MARGIN_M));
  });
  useEffect(() => zoomToCrossing(), [form.submitCount]);

  useEffect(() => {
    const [lon, lat, zoom] = params?.place?.split(',').map(Number) ?? [];
    if (zoom && isGeographicPosition([lon, lat])) mapRef.current.centerOn([lon, lat], zoom);
  }, [params]);

  const centerMap = (position, zoom) => mapRef.current?.centerOn(position, zoom);

  function handlePress(position, point) {
    const { zoom } = point.viewport;
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (isEmpty && zoom < MIN_DETAIL_ZOOM)
      centerMap(position, zoom + OVERVIEW_TAP_ZOOM_LEVELS);
    else drawing.mapProps.onPress(position, point);
  }

  // Memoised, so that typing in the form does not redraw the map.
  const renderOverlay = useCallback(
    (viewport) => (
      <>
        <OtherFieldsOverlay fields={otherFields} viewport={viewport} />
        <LivePosition viewport={viewport} />
        <DrawingOverlay drawing={drawing} viewport={viewport} isInvalid={isInvalid}>
          <GapOverlay gaps={gaps} viewport={viewport} />
          <CrossingOverlay crossings={crossings} viewport={viewport} />
        </DrawingOverlay>
      </>
    ),
    [crossings, drawing, gaps, isInvalid, otherFields],
  );

  return (
    <MapView
      ref={mapRef}
      label={t('fieldEditor.mapLabel')}
      initialBounds={startBounds}
      orthophoto={orthophoto}
      onPress={handlePress}
      findDragTarget={drawing.mapProps.findDragTarget}
      renderOverlay={renderOverlay}
      fitPadding={gaps.length > 0 ? GAP_NOTICE_PADDING : FIT_PADDING}
      controls={
        <>
          <MyPositionButton onLocated={centerMap} />
          {drawing.geometry ? (
            <MapButton
              icon="scan-outline"
              label={t('map.fitBoundary')}
              onPress={() => mapRef.current.fitBounds(computeBounds(drawing.geometry))}
            />
          ) : null}
          {drawing.geometry && (field || hasTrack) ? (
            <MapButton
              icon="walk"
              label={t(hasTrack ? 'boundaryWalk.continue' : 'boundaryWalk.open')}
              onPress={onWalk}
            />
          ) : null}
        </>
      }
    >
      <View style={styles.corner}>
        {isEmpty ? <StartActions hasTrack={hasTrack} onWalk={onWalk} /> : null}
        {children}
      </View>
    </MapView>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: SPACING.small,
    left: SPACING.small,
    right: TOUCH_TARGET + 2 * SPACING.small,
    gap: 6,
    pointerEvents: 'box-none',
  },
});
