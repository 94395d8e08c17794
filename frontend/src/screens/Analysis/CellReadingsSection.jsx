import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { SPACING } from '../../constants/theme';
import CellHistoryChart from './CellHistoryChart';
import CellMetricList from './CellMetricList';
import CellValueSummary from './CellValueSummary';

export default function CellReadingsSection({ field, grid, cellIndex, layerState, onNavigate }) {
  const { t } = useTranslation();
  const { layer, summary, selection } = layerState;
  if (!summary) return null;
  const { metric, period } = summary;
  const cellProps = { field, grid, cellIndex };
  return (
    <View style={styles.section}>
      <CellValueSummary
        layer={layer}
        summary={summary}
        cellIndex={cellIndex}
        timeZone={field.timeZone}
      />
      <CellMetricList {...cellProps} summary={summary} />
      {metric.dayKeys.length > 1 ? (
        <CellHistoryChart {...cellProps} metric={metric} dayKey={period.lastDayKey} />
      ) : null}
      <Button
        label={t('analysis.compare.open')}
        icon="git-compare-outline"
        variant="secondary"
        isCompact
        onPress={() =>
          onNavigate('Analysis', { fieldId: field.id, selection, tab: 'compare', cellIndex })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.medium } });
