import {
  MAX_THRESHOLD_COUNT,
  MAX_ZONE_INPUT_COUNT,
  MIN_PATCH_AREAS_HA,
  ZONE_COUNTS,
  ZONE_METHODS,
  listMappedMetrics,
  suggestZoneInput,
} from '@barazda/core';
import { extent, range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChoicePicker from '../../components/ChoicePicker';
import IconButton from '../../components/IconButton';
import InputGroup from '../../components/InputGroup';
import NumberField from '../../components/NumberField';
import { SPACING } from '../../constants/theme';
import { useDialog } from '../../hooks/useDialog';
import { useFormatters } from '../../hooks/useFormatters';
import LayerPicker from '../Analysis/LayerPicker';

function InputPickers({ context, choices, onChange }) {
  const { t } = useTranslation();
  const selections = choices.map(({ selection }) => selection);
  const nextSelection = choices.length < MAX_ZONE_INPUT_COUNT && suggestZoneInput(context, choices);
  const replaceSelection = (index, replacement) =>
    onChange(
      selections.flatMap((selection, otherIndex) =>
        otherIndex === index ? replacement : selection,
      ),
    );
  return (
    <>
      {choices.map((choice, index) => (
        <LayerPicker
          key={index}
          label={
            choices.length > 1
              ? t('zones.editor.layer', { number: index + 1 })
              : t('analysis.picker.layer')
          }
          metrics={listMappedMetrics(context)}
          choice={choice}
          hasStatistic={false}
          onChange={(selection) => replaceSelection(index, selection)}
          trailing={
            choices.length > 1 && (
              <IconButton
                icon="close"
                label={t('zones.editor.removeLayer')}
                onPress={() => replaceSelection(index, [])}
              />
            )
          }
        />
      ))}
      {nextSelection ? (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('zones.editor.addLayer')}
          onPress={() => onChange([...selections, nextSelection])}
        />
      ) : null}
    </>
  );
}

/** One input for each threshold, and an empty one for the next. */
function ThresholdFields({ thresholds, layer }) {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const [minimum, maximum] = extent(layer?.values ?? []).map((value) =>
    formatValue(value, layer?.unit),
  );
  return (
    <InputGroup
      label={t('zones.editor.thresholds')}
      hint={t('zones.editor.thresholdsHint', { minimum, maximum })}
    >
      <View style={styles.thresholds}>
        {range(Math.min(thresholds.length + 1, MAX_THRESHOLD_COUNT)).map((index) => (
          <NumberField
            key={index}
            name={`settings.thresholds.${index}`}
            aria-label={t('zones.editor.threshold', { number: index + 1 })}
            placeholder={t('zones.editor.threshold', { number: index + 1 })}
            style={styles.threshold}
          />
        ))}
      </View>
    </InputGroup>
  );
}

/** The inputs and settings of a `useZoneEditor` result. Painting locks them until it is discarded. */
export default function ZoneSettings({
  context,
  editor: { formik, choices, method, inputs, painting, setSelections },
}) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { formatArea } = useFormatters();
  const { settings } = formik.values;
  const mergedZoneCount = painting.zoneMap?.mergedZoneCount;
  const bindSetting = (key) => ({
    label: t(`zones.editor.${key}`),
    value: settings[key],
    onChange: (value) => formik.setFieldValue(`settings.${key}`, value),
  });

  async function confirmAndDiscardPainting() {
    const isConfirmed = await confirm({
      title: t('zones.editor.discardPainting'),
      message: t('zones.editor.discardPaintingMessage'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) painting.discardStrokes();
  }

  if (painting.isPainted) {
    return (
      <Banner
        message={t('zones.editor.painted')}
        actionLabel={t('zones.editor.discardPainting')}
        onAction={confirmAndDiscardPainting}
      />
    );
  }
  return (
    <>
      <InputPickers context={context} choices={choices} onChange={setSelections} />
      {ZONE_METHODS.includes(method) ? (
        <ChoicePicker
          {...bindSetting('method')}
          options={ZONE_METHODS.map((value) => ({
            value,
            label: t(`zones.editor.methods.${value}`),
          }))}
        />
      ) : null}
      {method === 'thresholds' ? (
        <ThresholdFields thresholds={settings.thresholds} layer={inputs.layers[0]} />
      ) : null}
      {['thresholds', 'classes'].includes(method) ? null : (
        <ChoicePicker
          {...bindSetting('zoneCount')}
          hint={t(`zones.editor.methodHints.${method}`)}
          options={ZONE_COUNTS.map((value) => ({ value, label: String(value) }))}
        />
      )}
      <ChoicePicker
        {...bindSetting('minAreaHa')}
        hint={t('zones.editor.minAreaHint')}
        options={MIN_PATCH_AREAS_HA.map((value) => ({
          value,
          label: value > 0 ? formatArea(value) : t('zones.editor.noSmoothing'),
        }))}
      />
      {mergedZoneCount > 0 ? (
        <Banner
          tone="warning"
          message={t('zones.editor.mergedZones', { count: mergedZoneCount })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  thresholds: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  threshold: { width: '48%' },
});
