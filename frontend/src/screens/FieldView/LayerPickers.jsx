import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import ChoicePicker from '../../components/ChoicePicker';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SOURCE_ICONS } from '../Records/eventPresentation';

const LAYER_ICONS = {
  weather: SOURCE_ICONS.weather,
  sensor: SOURCE_ICONS.sensor,
  machine: SOURCE_ICONS.machine,
  entries: 'document-text-outline',
};

/** On a shorter phone the layer tabs fold into one button, to leave their height to the field. */
const MIN_HEIGHT_FOR_TABS = 720;

export default function LayerPickers({ source, layerState, onSelectSource, onChange }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { height } = useWindowDimensions();
  const { metrics, statistics, selection } = layerState;
  const hasTabs = isWide || height >= MIN_HEIGHT_FOR_TABS || metrics.length === 0;
  const sourceProps = {
    label: t('fieldView.layer'),
    options: Object.entries(LAYER_ICONS).map(([value, icon]) => ({
      value,
      label: t(`fieldView.sources.${value}`),
      icon: hasTabs ? undefined : icon,
    })),
    value: source,
    onChange: onSelectSource,
  };
  return (
    <>
      {hasTabs ? <SegmentedControl {...sourceProps} /> : null}
      {metrics.length > 0 ? (
        <View style={styles.row}>
          {hasTabs ? null : <ChoicePicker isCompact isLabelHidden isIconOnly {...sourceProps} />}
          <ChoicePicker
            isCompact
            isLabelHidden
            label={t('fieldView.metric')}
            options={metrics}
            value={selection.metricKey}
            onChange={(metricKey) => onChange({ metricKey, statistic: undefined })}
            style={styles.metric}
          />
          {statistics.length > 0 ? (
            <ChoicePicker
              isCompact
              isLabelHidden
              label={t('fieldView.statistic')}
              options={statistics}
              value={selection.statistic}
              onChange={(statistic) => onChange({ statistic })}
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
