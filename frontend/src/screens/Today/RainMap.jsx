import { PALETTES, createFixedScale, getDisplayConversion } from '@barazda/core';
import { bisectRight, index } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Legend from '../../components/field/Legend';
import { COLORS, SPACING } from '../../constants/theme';
import { usePreferences } from '../../hooks/usePreferences';
import FarmMap from '../Fields/FarmMap';

/** In millimetres and inches. They are fixed, so that a colour means the same every day. */
const BREAKS = { metric: [1, 2, 5, 10, 20, 30, 50], imperial: [0.05, 0.1, 0.25, 0.5, 1, 2] };

/** `fields` coloured by the rain that their `rows` of `listFieldRain` had over `period`. */
export default function RainMap({ fields, rows, period, renderCard }) {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const { unit, convert } = getDisplayConversion('mm', unitSystem);
  const scale = createFixedScale(BREAKS[unitSystem], PALETTES.water);
  const rowsByFieldId = index(rows, (row) => row.field.id);

  function getColor(field) {
    const precipMm = rowsByFieldId.get(field.id).rain?.[period].precipMm;
    return Number.isFinite(precipMm)
      ? scale.colors[bisectRight(scale.breaks, convert(precipMm))]
      : COLORS.noData;
  }

  return (
    <FarmMap
      fields={fields}
      legend={
        <View style={styles.legend}>
          <Legend layer={{ label: t(`today.rain.legends.${period}`), unit, scale }} />
        </View>
      }
      getColor={getColor}
      renderCard={(field, style) => renderCard(rowsByFieldId.get(field.id), style)}
    />
  );
}

const styles = StyleSheet.create({
  legend: {
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.small,
    backgroundColor: COLORS.card,
  },
});
