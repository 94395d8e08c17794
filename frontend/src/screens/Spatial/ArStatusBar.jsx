import { isAccurateFix } from '@barazda/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import OverlayPill from '../../components/spatial/OverlayPill';
import { useLocation } from '../../hooks/location/useLocation';
import { useCompassState, usePose } from '../../hooks/spatial/usePoseTracker';
import { useFormatters } from '../../hooks/useFormatters';

const HINT_DURATION_MS = 7000;

function useIsHintVisible() {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(setIsVisible, HINT_DURATION_MS, false);
    return () => clearTimeout(timeoutId);
  }, []);
  return isVisible;
}

/** GPS accuracy, and beside it the most urgent notice or the user's adjustments. */
export default function ArStatusBar({ tracker, hasCameraFailed }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { fix } = useLocation();
  const isHintVisible = useIsHintVisible();
  const compassState = useCompassState(tracker);
  const hasPose = usePose(tracker, Boolean);
  const raisedHeightM = usePose(tracker, (pose) => pose?.raisedHeightM);
  const correctionDegrees = usePose(tracker, (pose) => Math.round(pose?.correctionDegrees ?? 0));

  function listNotices() {
    if (!fix) return [{ icon: 'warning', text: t('spatial.ar.fixLost'), isWarning: true }];
    if (!hasPose) return [{ icon: 'compass', text: t('spatial.ar.starting') }];
    if (compassState === 'poor')
      return [{ icon: 'infinite', text: t('spatial.ar.calibrate'), isWarning: true }];
    if (hasCameraFailed)
      return [{ icon: 'videocam-off', text: t('spatial.ar.cameraFailed'), isWarning: true }];
    const angle = `${correctionDegrees > 0 ? '+' : '−'}${Math.abs(correctionDegrees)}°`;
    const adjustments = [
      raisedHeightM && {
        icon: 'arrow-up',
        text: t('spatial.ar.raised', { height: formatDistance(raisedHeightM) }),
      },
      correctionDegrees && { icon: 'compass', text: t('spatial.ar.corrected', { angle }) },
    ].filter(Boolean);
    return adjustments.length === 0 && isHintVisible
      ? [{ icon: 'swap-horizontal', text: t('spatial.ar.alignHint') }]
      : adjustments;
  }

  return (
    <View style={styles.bar}>
      <OverlayPill
        icon="locate"
        text={fix ? `±${formatDistance(Math.ceil(fix.accuracyM))}` : t('spatial.ar.noFix')}
        isWarning={!fix || !isAccurateFix(fix)}
        style={styles.accuracy}
      />
      <View role="status" style={styles.notices}>
        {listNotices().map((notice) => (
          <OverlayPill key={notice.icon} {...notice} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
    pointerEvents: 'none',
  },
  accuracy: { flexShrink: 0 },
  notices: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
});
