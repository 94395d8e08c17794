import { computeBounds } from '@barazda/core';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import DrawingOverlay from '../../components/drawing/DrawingOverlay';
import MapButton from '../../components/map/MapButton';
import MyPositionButton from '../../components/map/MyPositionButton';
import PositionOverlay from '../../components/spatial/PositionOverlay';
import { MIN_DETAIL_ZOOM } from '../../constants/map';
import { SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useFields } from '../../hooks/fields/useFields';
import { useLocation } from '../../hooks/location/useLocation';
import { useEditorStartBounds } from '../../hooks/boundaries/useEditorStartBounds';
import { useServices } from '../../hooks/useServices';
import OtherFieldsOverlay from './OtherFieldsOverlay';
import StartActions from './StartActions';

const OVERVIEW_TAP_ZOOM_LEVELS = 3;
// Keeps every handle clear of the measurements, the buttons and the scale.
const FIT_PADDING = { top: 60, right: 68, bottom: 44, left: 24 };

function LivePosition({ viewport }) {
  return <PositionOverlay viewport={viewport} fix={useLocation().fix} />;
}

/** The editor's map. `children` go in its top left corner. */
export default function BoundaryMap({
  field,
  drawing,
  validation,
  walkedBoundary,
  searchResult,
  children,
}) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const mapRef = useRef(null);
  const { fields } = useFields();
  const otherFields = useMemo(
    () => fields.filter(({ id }) => id !== field?.id),
    [fields, field?.id],
  );
  const startBounds = useEditorStartBounds(field, otherFields);
  const isEmpty = drawing.rings[0].length === 0;
  const isInvalid = Boolean(drawing.geometry && validation.error);

  const { setGeometry } = drawing;
  useEffect(() => {
    if (!walkedBoundary) return;
    setGeometry(walkedBoundary);
    mapRef.current.fitBounds(computeBounds(walkedBoundary));
  }, [setGeometry, walkedBoundary]);

  useEffect(() => {
    if (searchResult) mapRef.current.centerOn(searchResult.position, searchResult.zoom);
  }, [searchResult]);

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
        <DrawingOverlay drawing={drawing} viewport={viewport} isInvalid={isInvalid} />
      </>
    ),
    [drawing, isInvalid, otherFields],
  );

  return (
    <MapView
      ref={mapRef}
      label={t('fieldEditor.mapLabel')}
      initialBounds={startBounds}
      onPress={handlePress}
      findDragTarget={drawing.mapProps.findDragTarget}
      renderOverlay={renderOverlay}
      fitPadding={FIT_PADDING}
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
        </>
      }
    >
      <View style={styles.corner}>
        {isEmpty ? <StartActions /> : null}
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
