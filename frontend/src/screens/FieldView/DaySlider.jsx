import { hasSeveralDays } from '@barazda/core';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import { COLORS, TOUCH_TARGET } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** The slider's stops: the operations while one of several is shown whole, otherwise the days. */
function listSteps({ metric: { dayKeys, periods }, selection }, span) {
  const steps =
    periods.length > 1 && selection.span === 'whole' && span !== 'day'
      ? periods.map(({ id, lastDayKey }) => ({ dayKey: lastDayKey, span: 'whole', periodId: id }))
      : dayKeys.map((dayKey) => ({ dayKey, span: 'day' }));
  const stepIndex = steps.findIndex(({ dayKey, periodId }) =>
    periodId ? periodId === selection.periodId : dayKey === selection.dayKey,
  );
  return { steps, stepIndex };
}

/** `renderTrack(dayText)` replaces the date and the slider between the two buttons. */
export default function DaySlider({ layerState, renderTrack }) {
  const { t } = useTranslation();
  const { formatDay, formatShortDay } = useFormatters();
  const { choice, requestedChoice, requestedSpan, updateSelection } = layerState;
  const { period, wholePeriod } = choice;
  const { steps, stepIndex } = listSteps(requestedChoice ?? choice, requestedSpan);
  const lastIndex = steps.length - 1;
  const isWhole = choice.selection.span === 'whole';
  const dayText = hasSeveralDays(period)
    ? `${formatShortDay(period.firstDayKey)} – ${formatShortDay(period.lastDayKey)}`
    : formatDay(period.lastDayKey);
  const selectStep = (index) => {
    if (index !== stepIndex) updateSelection(steps[index]);
  };
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('fieldView.previousDay')}
        isDisabled={stepIndex === 0}
        onPress={() => selectStep(stepIndex - 1)}
      />
      <View style={styles.track}>
        {renderTrack ? (
          renderTrack(dayText)
        ) : (
          <AppText testID="selected-day" variant="label" numberOfLines={1} style={styles.day}>
            {dayText}
          </AppText>
        )}
        {lastIndex > 0 && !renderTrack ? (
          <Slider
            aria-label={t('fieldView.day')}
            aria-valuemin={0}
            aria-valuemax={lastIndex}
            aria-valuenow={stepIndex}
            aria-valuetext={dayText}
            value={stepIndex}
            step={1}
            minimumValue={0}
            maximumValue={lastIndex}
            onValueChange={(value) => selectStep(Math.round(value))}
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
        isDisabled={stepIndex === lastIndex}
        onPress={() => selectStep(stepIndex + 1)}
      />
      {wholePeriod && hasSeveralDays(wholePeriod) && !renderTrack ? (
        <Chip
          role="checkbox"
          label={wholePeriod.label}
          isSelected={isWhole}
          onPress={() => updateSelection({ span: isWhole ? 'day' : 'whole' })}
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
