import { getCell, hasCellHistory } from '@barazda/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { SPACING } from '../../constants/theme';
import CellHistoryChart from './CellHistoryChart';
import CellMetricList from './CellMetricList';
import CellValueSummary from './CellValueSummary';

export default function CellReadingsSection({
  field,
  grid,
  cellIndex,
  layerState,
  onNavigate,
  children,
}) {
  const { t } = useTranslation();
  const { layer, choice, layerInputs } = layerState;
  // The parts that load other layers follow the first frame.
  const isValueShown = useDeferredValue(true, false);
  const cellProps = { layer, layerInputs, cellIndex };
  return (
    <View style={styles.section}>
      <CellValueSummary {...cellProps} timeZone={field.timeZone}>
        {children}
      </CellValueSummary>
      {isValueShown ? <CellMetricList {...cellProps} /> : null}
      {isValueShown && hasCellHistory(choice.metric) ? (
        <CellHistoryChart context={layerInputs.context} choice={choice} cellIndex={cellIndex} />
      ) : null}
      <Button
        label={t('analysis.compare.open')}
        icon="git-compare-outline"
        variant="secondary"
        isCompact
        onPress={() =>
          onNavigate('Analysis', {
            ...layer.selection,
            tab: 'compare',
            cellId: getCell(grid, cellIndex).cellId,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.medium } });
