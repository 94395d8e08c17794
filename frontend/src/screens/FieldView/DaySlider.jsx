import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import { COLORS, TOUCH_TARGET } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** Steps over `dayKeys`, the days that have data. */
export default function DaySlider({ dayKeys, selection, wholePeriodLabel, onChange }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const lastIndex = dayKeys.length - 1;
  const dayIndex = dayKeys.includes(selection.dayKey)
    ? dayKeys.indexOf(selection.dayKey)
    : lastIndex;
  const dayText = formatDay(dayKeys[dayIndex]);
  const selectDay = (index) => {
    if (index !== dayIndex) onChange({ dayKey: dayKeys[index], isWholePeriod: false });
  };
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('fieldView.previousDay')}
        isDisabled={dayIndex === 0}
        onPress={() => selectDay(dayIndex - 1)}
      />
      <View style={styles.track}>
        <AppText testID="selected-day" variant="label" numberOfLines={1} style={styles.day}>
          {dayText}
        </AppText>
        {lastIndex > 0 ? (
          <Slider
            aria-label={t('fieldView.day')}
            aria-valuemin={0}
            aria-valuemax={lastIndex}
            aria-valuenow={dayIndex}
            aria-valuetext={dayText}
            value={dayIndex}
            step={1}
            minimumValue={0}
            maximumValue={lastIndex}
            onValueChange={(value) => selectDay(Math.round(value))}
            minimumTrackTintColor={COLORS.accent}
            maximumTrackTintColor={COLORS.noData}
            thumbTintColor={COLORS.primary}
            style={styles.slider}
          />
        ) : null}
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('fieldView.nextDay')}
        isDisabled={dayIndex === lastIndex}
        onPress={() => selectDay(dayIndex + 1)}
      />
      {wholePeriodLabel ? (
        <Chip
          role="checkbox"
          label={wholePeriodLabel}
          isSelected={Boolean(selection.isWholePeriod)}
          onPress={() => onChange({ isWholePeriod: !selection.isWholePeriod })}
          style={styles.wholePeriod}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -8 },
  track: { flex: 1, justifyContent: 'center' },
  day: { marginHorizontal: -12, textAlign: 'center', pointerEvents: 'none' },
  // The touch area reaches under the date, so that the row stays one target high.
  slider: { height: TOUCH_TARGET, marginTop: -10, marginBottom: -9 },
  wholePeriod: { paddingHorizontal: 10 },
});
