import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import { COLORS, RADII, SHADOWS, SPACING } from '../../constants/theme';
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

/** The live area and cell count, and why the field cannot be saved. Taps pass through to the map. */
export default function BoundaryStatus({ hasBoundary, validation, saveError }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  function getBannerProps() {
    if (saveError?.reason === 'offline') {
      return { tone: 'error', icon: 'cloud-offline', message: t('fieldEditor.offline') };
    }
    if (saveError) {
      return {
        tone: 'error',
        title: t('fieldEditor.notSaved'),
        message: getErrorMessage(saveError),
      };
    }
    if (hasBoundary && validation.error) return { message: getErrorMessage(validation.error) };
    return isOnline ? null : { icon: 'cloud-offline', message: t('fieldEditor.needsConnection') };
  }

  const bannerProps = getBannerProps();
  const isMeasurable = validation.grid || MEASURABLE_REASONS.includes(validation.error.reason);
  return (
    <View style={styles.container}>
      {isMeasurable ? <Measurements {...validation} /> : null}
      {bannerProps ? <Banner tone="warning" style={styles.banner} {...bannerProps} /> : null}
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
  banner: { maxWidth: 420, padding: SPACING.small, ...SHADOWS.floating },
});
