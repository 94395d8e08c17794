import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';

// After any other error the computed area is meaningless.
const MEASURABLE_REASONS = ['areaTooSmall', 'areaTooLarge'];

function Measurements({ areaHa, cellCount, grid }) {
  const { t } = useTranslation();
  const { formatArea, formatNumber } = useFormatters();
  return (
    <View accessible role="status" testID="boundary-measurements" style={styles.measurements}>
      <AppText variant="title" color={COLORS.lime}>
        {formatArea(areaHa)}
      </AppText>
      {grid ? (
        <AppText variant="label" color={COLORS.onPrimary}>
          {t('fieldView.cellCount', { count: cellCount, formattedCount: formatNumber(cellCount) })}
        </AppText>
      ) : null}
    </View>
  );
}

/** Half the height of a Banner, which would hide the vertices that the user has to correct. */
function StatusMessage({ message, isError }) {
  const { color, backgroundColor, icon } = isError ? TONES.error : TONES.warning;
  return (
    <View
      accessible
      role={isError ? 'alert' : 'status'}
      style={[styles.message, { backgroundColor }]}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.messageText}>
        {message}
      </AppText>
    </View>
  );
}

/** The live area and cell count, and why the field cannot be saved. Taps pass through to the map. */
export default function BoundaryStatus({ editor }) {
  const { drawing, validation, walk } = editor;
  const { formatDistance } = useFormatters();
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const saveError = isOnline && editor.saveError?.reason === 'offline' ? null : editor.saveError;

  function getMessage() {
    if (saveError?.reason === 'offline') return t('fieldEditor.offline');
    if (saveError) {
      const refusal = t('fieldEditor.notSaved', { reason: getErrorMessage(saveError) });
      return walk.isKept && !validation.error
        ? `${refusal} ${t('fieldEditor.draftKept')}`
        : refusal;
    }
    if (drawing.geometry && validation.error) return getErrorMessage(validation.error);
    if (walk.gapLengthM > 0) {
      return t('fieldEditor.gap.notice', { distance: formatDistance(walk.gapLengthM) });
    }
    if (isOnline) return null;
    return t(walk.isKept ? 'fieldEditor.draftKeptOffline' : 'fieldEditor.needsConnection');
  }

  const message = getMessage();
  const isMeasurable = validation.grid || MEASURABLE_REASONS.includes(validation.error.reason);
  return (
    <View style={styles.container}>
      {isMeasurable ? <Measurements {...validation} /> : null}
      {message ? <StatusMessage message={message} isError={Boolean(saveError)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, pointerEvents: 'none' },
  measurements: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.medium,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: COLORS.header,
    ...SHADOWS.floating,
  },
  message: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACING.small,
    paddingVertical: 6,
    borderRadius: RADII.input,
    ...SHADOWS.floating,
  },
  messageText: { flexShrink: 1, fontWeight: '600' },
});
