import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChoicePicker from '../../components/ChoicePicker';
import DateTimeField from '../../components/DateTimeField';
import { SPACING } from '../../constants/theme';
import DiaryCheck from './DiaryCheck';

const getYearRange = (year) => ({ firstDayKey: `${year}-01-01`, lastDayKey: `${year}-12-31` });

export default function DiaryOptions({ form: { values, changeValues, request } }) {
  const { t } = useTranslation();
  const { firstDayKey, lastDayKey } = values;
  const years = [0, 1, 2].map((offset) => new Date().getFullYear() - offset);
  const isSelectedRange = (range) =>
    range.firstDayKey === firstDayKey && range.lastDayKey === lastDayKey;

  return (
    <>
      <ChoicePicker
        isLabelHidden
        label={t('exports.diary.year')}
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={years.find((year) => isSelectedRange(getYearRange(year)))}
        onChange={(year) => changeValues(getYearRange(year))}
      />
      <View style={styles.row}>
        <DateTimeField
          mode="date"
          label={t('exports.columns.firstDay')}
          value={firstDayKey}
          onChange={(dayKey) => changeValues({ firstDayKey: dayKey })}
          style={styles.day}
        />
        <DateTimeField
          mode="date"
          label={t('exports.columns.lastDay')}
          value={lastDayKey}
          error={lastDayKey < firstDayKey ? t('exports.diary.rangeReversed') : undefined}
          onChange={(dayKey) => changeValues({ lastDayKey: dayKey })}
          style={styles.day}
        />
      </View>
      {request ? <DiaryCheck request={request} /> : null}
      <AppText variant="caption">{t('exports.diary.disclaimer')}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  day: { flexGrow: 1, flexBasis: 150 },
});
