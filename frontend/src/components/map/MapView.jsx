import {
  memo,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { DEFAULT_MAP_BOUNDS } from '../../constants/map';
import { MAP_COLORS } from '../../constants/mapColors';
import { SPACING } from '../../constants/theme';
import { createCameraController } from '../../hooks/map/createCameraController';
import { useBaseMap } from '../../hooks/map/useBaseMap';
import { useDesktopControls } from '../../hooks/map/useDesktopControls';
import { useMapGesture } from '../../hooks/map/useMapGesture';
import { createStore } from '../../utils/createStore';
import BaseLayer from './BaseLayer';
import CameraTransform from './CameraTransform';
import DragLayer from './DragLayer';
import MapButton from './MapButton';
import MapCanvas from './MapCanvas';
import MapFooter from './MapFooter';

// An Svg apart from the base layer's, so that an arriving tile does not redraw the overlay.
const OverlayLayer = memo(function OverlayLayer({ viewport, renderOverlay }) {
  return <MapCanvas viewport={viewport}>{renderOverlay(viewport)}</MapCanvas>;
});

/**
 * A north-up Web Mercator map. It follows `initialBounds` until the user or `ref` moves it. An
 * `orthophoto` from `useOrthophoto` lies on its imagery.
 */
export default function MapView({
  ref,
  initialBounds,
  fitPadding,
  defaultTileSource,
  orthophoto,
  onPress,
  findDragTarget,
  renderOverlay,
  controls,
  label,
  style,
  children,
}) {
  const { t } = useTranslation();
  const surfaceRef = useRef(null);
  const [controller] = useState(() => createCameraController(fitPadding));
  const [dragStore] = useState(() => createStore(null));
  const viewport = useSyncExternalStore(controller.subscribe, controller.getDrawnViewport);
  const { attribution, notice, ...baseMap } = useBaseMap(viewport, defaultTileSource, orthophoto);
  const gesture = useMapGesture(controller, {
    onPress,
    findDragTarget,
    onDragChange: dragStore.setState,
  });
  useDesktopControls(surfaceRef, controller);

  const [west, south, east, north] = initialBounds ?? DEFAULT_MAP_BOUNDS;
  useEffect(
    () => controller.setInitialBounds([west, south, east, north]),
    [controller, west, south, east, north],
  );
  useEffect(() => controller.dispose, [controller]);
  useImperativeHandle(
    ref,
    () => ({
      fitBounds: controller.fitBounds,
      centerOn: controller.centerOn,
      followInitialBounds: controller.followInitialBounds,
    }),
    [controller],
  );

  function stepZoom(zoomDelta) {
    controller.zoomBy(zoomDelta);
    controller.redrawLayer();
  }

  return (
    <View style={[styles.map, style]}>
      <GestureDetector gesture={gesture}>
        <View
          ref={surfaceRef}
          testID="map-surface"
          accessible
          role="img"
          aria-label={label ?? t('map.label')}
          tabIndex={0}
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.surface]}
          onLayout={({ nativeEvent }) => controller.setSize(nativeEvent.layout)}
        >
          {viewport ? (
            <CameraTransform controller={controller} viewport={viewport}>
              <BaseLayer viewport={viewport} {...baseMap} />
              {renderOverlay ? (
                <OverlayLayer viewport={viewport} renderOverlay={renderOverlay} />
              ) : null}
            </CameraTransform>
          ) : null}
          <DragLayer dragStore={dragStore} />
        </View>
      </GestureDetector>
      {viewport ? (
        <MapFooter
          metersPerPixel={viewport.metersPerPixel}
          attribution={attribution}
          notice={notice}
        />
      ) : null}
      <View style={styles.controls}>
        <MapButton icon="add" label={t('map.zoomIn')} onPress={() => stepZoom(1)} />
        <MapButton icon="remove" label={t('map.zoomOut')} onPress={() => stepZoom(-1)} />
        {controls}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.background },
  surface: { overflow: 'hidden', outlineOffset: -2 },
  controls: {
    position: 'absolute',
    top: SPACING.small,
    right: SPACING.small,
    alignItems: 'flex-end',
    gap: 6,
    pointerEvents: 'box-none',
  },
});
