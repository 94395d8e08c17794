import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS, SPACING } from '../../constants/theme';
import { useKeepAwake } from '../../hooks/location/useKeepAwake';
import { useCameraPermission } from '../../hooks/spatial/useCameraPermission';
import { useIsScreenActive } from '../../hooks/spatial/useIsScreenActive';
import { useCompassState, usePose, usePoseTracker } from '../../hooks/spatial/usePoseTracker';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import ArControls from './ArControls';
import ArOverlay from './ArOverlay';
import ArStatusBar from './ArStatusBar';

/** The camera picture with the field drawn over it. Sensor updates do not re-render this component. */
export default function ArView({ onCameraDenied, ...sceneProps }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const [viewport, onLayout] = useLayoutSize();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraGranted = useCameraPermission(onCameraDenied);
  const isRunning = useIsScreenActive() && isCameraGranted;
  const tracker = usePoseTracker(isRunning);
  const hasPose = usePose(tracker, Boolean);
  const compassState = useCompassState(tracker);
  useKeepAwake(isRunning);

  function renderContent() {
    if (compassState === 'unavailable') {
      return (
        <EmptyState
          icon="compass-outline"
          tone="warning"
          title={t('spatial.ar.noCompassTitle')}
          hint={t('spatial.ar.noCompassHint')}
          actionLabel={t('spatial.ar.allowMotion')}
          onAction={tracker.requestOrientationPermission}
          style={styles.noCompass}
        />
      );
    }
    return (
      <>
        <camera.Preview onError={() => setHasCameraFailed(true)} />
        {hasPose && viewport.width > 0 && (
          <>
            <ArOverlay {...sceneProps} tracker={tracker} viewport={viewport} />
            <ArControls {...sceneProps} tracker={tracker} viewport={viewport} />
          </>
        )}
        <ArStatusBar tracker={tracker} hasCameraFailed={hasCameraFailed} />
      </>
    );
  }

  return (
    <View testID="ar-view" onLayout={onLayout} style={styles.container}>
      {isRunning && renderContent()}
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
  noCompass: { gap: SPACING.tiny, padding: SPACING.medium, backgroundColor: COLORS.page },
});
