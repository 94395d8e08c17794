import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { formatLayerTitle } from '../../utils/formatLayerTitle';
import AppText from '../AppText';

/** Characters of break labels that fit under the bar on a 360-point screen. */
const MAX_LABEL_CHARACTER_COUNT = 30;

/** Each number marks the boundary between two classes. */
function ColorBar({ layer }) {
  const { formatNumber } = useFormatters();
  const { breaks, colors } = layer.scale;
  const labels =
    breaks.length > 0
      ? breaks.map((value) => formatNumber(value, 8))
      : [formatNumber(layer.values.find(Number.isFinite))];
  const labelStep = Math.ceil(labels.join('').length / MAX_LABEL_CHARACTER_COUNT);
  // Zero keeps its label, since a diverging scale turns there.
  const anchorIndex = Math.max(0, breaks.indexOf(0));
  return (
    <>
      <View style={styles.bar}>
        {colors.map((backgroundColor, classIndex) => (
          <View key={classIndex} style={[styles.barSegment, { backgroundColor }]} />
        ))}
      </View>
      <View style={styles.labels}>
        {labels.map((label, index) =>
          (index - anchorIndex) % labelStep === 0 ? (
            <AppText
              key={index}
              variant="caption"
              color={COLORS.label}
              maxFontSizeMultiplier={1.15}
              style={[styles.label, { left: `${(100 * (index + 1)) / (labels.length + 1)}%` }]}
            >
              {label}
            </AppText>
          ) : null,
        )}
      </View>
    </>
  );
}

function CategoryList({ scale: { labels, colors } }) {
  return (
    <View style={styles.categories}>
      {labels.map((label, classIndex) => (
        <View key={classIndex} style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: colors[classIndex] }]} />
          <AppText variant="caption" color={COLORS.label} numberOfLines={1} style={styles.category}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export default function Legend({ layer }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  return (
    <View testID="legend" style={styles.legend}>
      <View style={styles.row}>
        <AppText variant="caption" color={COLORS.label} numberOfLines={2} style={styles.title}>
          {formatLayerTitle(layer, formatUnit)}
        </AppText>
        <View style={styles.swatch} />
        <AppText variant="caption">{t('common.noData')}</AppText>
      </View>
      {layer.scaleType === 'categorical' ? (
        <CategoryList scale={layer.scale} />
      ) : (
        <ColorBar layer={layer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny, maxWidth: '100%' },
  title: { flex: 1, fontWeight: '700' },
  swatch: { width: 10, height: 10, borderRadius: 2, backgroundColor: COLORS.noData },
  bar: { flexDirection: 'row', overflow: 'hidden', borderRadius: 5 },
  barSegment: { flex: 1, height: 10 },
  labels: { height: 16 },
  label: { position: 'absolute', width: 76, marginLeft: -38, textAlign: 'center' },
  categories: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.medium },
  category: { flexShrink: 1 },
});
