import { computeWalkGuidance } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import DirectionArrow from '../../components/spatial/DirectionArrow';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import { useKeepAwake } from '../../hooks/location/useKeepAwake';
import { useLocation } from '../../hooks/location/useLocation';
import { useHeading } from '../../hooks/spatial/useHeading';
import { useIsScreenActive } from '../../hooks/spatial/useIsScreenActive';
import { useFormatters } from '../../hooks/useFormatters';
import LocationPermissionButton from './LocationPermissionButton';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
];

/** Points at the target as the phone is held; without a compass, north is up, as on the map. */
function GuidanceArrow({ bearingDegrees, isActive }) {
  const headingDegrees = useHeading(isActive) ?? 0;
  return (
    <Svg width={28} height={28} viewBox="-14 -14 28 28">
      <DirectionArrow
        testID="walk-arrow"
        angleDegrees={Math.round(bearingDegrees - headingDegrees)}
        fill={COLORS.card}
      />
    </Svg>
  );
}

export default function WalkGuidanceCard({ walkTarget }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isActive = useIsScreenActive();
  const { fix, permission, hasFailed, requestPermission } = useLocation({ isEnabled: isActive });
  const guidance = fix && permission === 'granted' ? computeWalkGuidance(fix, walkTarget) : null;
  const isWalking = guidance?.distanceM > 0 && !guidance.hasArrived;
  const { color, backgroundColor } = guidance?.hasArrived ? TONES.success : TONES.info;
  useKeepAwake(isWalking);

  function describeProgress() {
    if (permission === 'approximate') return t('spatial.walk.needsPreciseLocation');
    if (permission !== 'granted') return t('spatial.walk.needsLocation');
    if (hasFailed) return t('spatial.walk.unavailable');
    if (!guidance) return t('spatial.walk.waitingForFix');
    if (guidance.hasArrived) return t('spatial.walk.arrived');
    if (!isWalking) return t('spatial.walk.nearby');
    const compassPoint =
      COMPASS_POINTS[Math.round(guidance.bearingDegrees / 45) % COMPASS_POINTS.length];
    return t(`spatial.walk.towards.${compassPoint}`, {
      distance: formatDistance(guidance.distanceM),
    });
  }

  return (
    <View testID="walk-guidance" style={[styles.card, { backgroundColor }]}>
      <View style={styles.progress}>
        <View style={[styles.indicator, { backgroundColor: color }]}>
          {isWalking ? (
            <GuidanceArrow bearingDegrees={guidance.bearingDegrees} isActive={isActive} />
          ) : (
            <Icon
              name={guidance?.hasArrived ? 'checkmark' : 'walk'}
              size={22}
              color={COLORS.card}
            />
          )}
        </View>
        <View style={styles.text}>
          <AppText
            variant={guidance ? 'title' : 'label'}
            color={color}
            aria-live={isWalking ? 'off' : 'polite'}
          >
            {describeProgress()}
          </AppText>
          <AppText variant="caption" color={COLORS.label} numberOfLines={1}>
            {guidance
              ? `${walkTarget.name} · GPS ±${formatDistance(Math.ceil(fix.accuracyM))}`
              : walkTarget.name}
          </AppText>
        </View>
        <LocationPermissionButton permission={permission} onRequest={requestPermission} />
        <IconButton {...walkTarget.action} />
      </View>
      {walkTarget.buttons.length > 0 ? (
        <View style={styles.buttons}>
          {walkTarget.buttons.map(({ variant = 'text', ...button }) => (
            <Button
              key={button.label}
              isCompact
              variant={variant}
              style={[styles.button, variant === 'text' && styles.plainButton]}
              {...button}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingVertical: SPACING.tiny,
  },
  indicator: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  text: { flex: 1, marginLeft: 10 },
  buttons: { flexDirection: 'row', gap: SPACING.tiny, padding: SPACING.tiny, paddingTop: 0 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.small },
  plainButton: { backgroundColor: COLORS.card },
});
