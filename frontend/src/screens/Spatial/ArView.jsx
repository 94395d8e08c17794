import { estimateFocalLengthPx } from '@barazda/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useKeepAwake } from '../../hooks/location/useKeepAwake';
import { useCameraPermission } from '../../hooks/spatial/useCameraPermission';
import { useIsScreenActive } from '../../hooks/spatial/useIsScreenActive';
import { useCompassState, usePose, usePoseTracker } from '../../hooks/spatial/usePoseTracker';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import ArControls from './ArControls';
import { AR_INSET } from './arLayout';
import ArOverlay from './ArOverlay';
import ArStatusBar from './ArStatusBar';

/** The camera picture with the field drawn over it. Sensor updates do not re-render this component. */
export default function ArView({ toolbar, guidance, onCameraDenied, ...sceneProps }) {
  const { t } = useTranslation();
  const { camera, screenRotation } = useServices();
  const insets = useSafeAreaInsets();
  const [freeArea, setFreeArea] = useState(null);
  const [viewport, onLayout] = useLayoutSize();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraGranted = useCameraPermission(onCameraDenied);
  const isRunning = useIsScreenActive() && isCameraGranted;
  const tracker = usePoseTracker(isRunning);
  const hasPose = usePose(tracker, Boolean);
  const compassState = useCompassState(tracker);
  useKeepAwake(isRunning);
  useEffect(
    () => (isRunning ? screenRotation.allowRotation() : undefined),
    [isRunning, screenRotation],
  );

  const hasCompass = compassState !== 'unavailable';
  const isPlaced = isRunning && hasCompass && hasPose && viewport.width > 0 && freeArea !== null;
  const focalLengthPx = estimateFocalLengthPx(viewport, viewport.width > viewport.height);
  const cameraProps = { ...sceneProps, tracker, viewport, focalLengthPx };

  return (
    <View testID="ar-view" onLayout={onLayout} style={styles.container}>
      {isRunning && hasCompass && <camera.Preview onError={() => setHasCameraFailed(true)} />}
      {isPlaced && <ArOverlay {...cameraProps} freeArea={freeArea} />}
      <View
        style={[
          styles.controls,
          {
            paddingTop: insets.top + AR_INSET,
            paddingRight: insets.right + AR_INSET,
            paddingBottom: insets.bottom + AR_INSET,
            paddingLeft: insets.left + AR_INSET,
          },
        ]}
      >
        {toolbar}
        {isRunning && hasCompass && (
          <ArStatusBar tracker={tracker} hasCameraFailed={hasCameraFailed} />
        )}
        <View
          style={styles.freeArea}
          onLayout={({ nativeEvent }) => setFreeArea(nativeEvent.layout)}
        >
          {isRunning && !hasCompass && (
            <EmptyState
              icon="compass-outline"
              tone="warning"
              title={t('spatial.ar.noCompassTitle')}
              hint={t('spatial.ar.noCompassHint')}
              actionLabel={t('spatial.ar.allowMotion')}
              onAction={tracker.requestOrientationPermission}
              style={styles.noCompass}
            />
          )}
        </View>
        {isPlaced && <ArControls {...cameraProps} />}
        {guidance ? <View style={styles.guidance}>{guidance}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: SPATIAL_COLORS.backdrop,
    userSelect: 'none',
  },
  controls: { flex: 1, gap: 6, pointerEvents: 'box-none' },
  freeArea: { flex: 1, pointerEvents: 'box-none' },
  guidance: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  noCompass: {
    borderRadius: RADII.card,
    gap: SPACING.tiny,
    padding: SPACING.medium,
    backgroundColor: COLORS.page,
  },
});
