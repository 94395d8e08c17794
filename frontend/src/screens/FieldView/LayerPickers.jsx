import { listLayerMetrics } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoicePicker from '../../components/ChoicePicker';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { SOURCE_VIEWS } from './layerViews';

/** With `isCompact` the layer tabs fold into one button. */
export default function LayerPickers({ layerState, isCompact }) {
  const { t } = useTranslation();
  const { source, choice, layerInputs, selectSource, updateSelection } = layerState;
  const hasTabs = !isCompact || !choice;
  const sourceProps = {
    label: t('fieldView.layer'),
    options: Object.entries(SOURCE_VIEWS).map(([value, { icon }]) => ({
      value,
      label: t(`fieldView.sources.${value}`),
      icon: hasTabs ? undefined : icon,
    })),
    value: source,
    onChange: selectSource,
  };
  return (
    <>
      {hasTabs ? <SegmentedControl {...sourceProps} /> : null}
      {choice ? (
        <View style={styles.row}>
          {hasTabs ? null : <ChoicePicker isCompact isLabelHidden isIconOnly {...sourceProps} />}
          <ChoicePicker
            isCompact
            isLabelHidden
            label={t('fieldView.metric')}
            options={listLayerMetrics(layerInputs.context, source).map(
              ({ key, label, isTelemetry }) => ({ value: key, label, isSecondary: isTelemetry }),
            )}
            value={choice.selection.metricKey}
            onChange={(metricKey) => updateSelection({ metricKey, statistic: undefined })}
            style={styles.metric}
          />
          {choice.metric.statistics.length > 1 ? (
            <ChoicePicker
              isCompact
              isLabelHidden
              label={t('fieldView.statistic')}
              options={choice.metric.statistics}
              value={choice.selection.statistic}
              onChange={(statistic) => updateSelection({ statistic })}
              style={styles.statistic}
            />
          ) : null}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  metric: { flex: 1 },
  statistic: { maxWidth: '36%' },
});
