import { getDayKey, getDayRange } from '@barazda/core';
import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChartLegend from '../../components/charts/ChartLegend';
import { COLORS, SPACING } from '../../constants/theme';
import { SPRAY_COLORS } from '../../constants/weatherColors';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';

const HOUR_LABELS = ['00', '06', '12', '18', '24'];
const REASON_GROUPS = {
  rainAfter: 'rain',
  gusts: 'wind',
  cold: 'temperature',
  heat: 'temperature',
};

const getHourGroup = ({ reasons: [reason] }) => REASON_GROUPS[reason] ?? reason ?? 'suitable';

function DayTrack({ dayKey, sprayHours, timeZone }) {
  const day = getDayRange(dayKey, timeZone);
  const formatShare = (durationMs) => `${(100 * durationMs) / (day.endMs - day.startMs)}%`;
  return (
    <View style={styles.track}>
      {sprayHours.map((hour) => (
        <View
          key={hour.startMs}
          style={[
            styles.hour,
            hour.reasons.length > 0 && styles.unsuitableHour,
            {
              left: formatShare(hour.startMs - day.startMs),
              width: formatShare(hour.endMs - hour.startMs),
              backgroundColor: SPRAY_COLORS[getHourGroup(hour)],
            },
          ]}
        />
      ))}
    </View>
  );
}

/** One row per day. Suitable hours are taller, so they do not depend on colour. */
export default function SprayTimeline({ sprayHours, timeZone, todayKey }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useWeatherFormatters();
  const usedGroups = new Set(['suitable', ...sprayHours.map(getHourGroup)]);

  return (
    <View style={styles.timeline}>
      <View accessible role="img" aria-label={t('weather.spray.timelineLabel')} style={styles.days}>
        {groups(sprayHours, ({ startMs }) => getDayKey(startMs, timeZone)).map(
          ([dayKey, dayHours]) => (
            <View key={dayKey}>
              <AppText variant="caption" color={COLORS.label}>
                {formatRelativeDay(dayKey, todayKey)}
              </AppText>
              <DayTrack dayKey={dayKey} sprayHours={dayHours} timeZone={timeZone} />
            </View>
          ),
        )}
        <View style={styles.hourLabels}>
          {HOUR_LABELS.map((label) => (
            <AppText key={label} variant="caption">
              {label}
            </AppText>
          ))}
        </View>
      </View>
      <ChartLegend
        items={[...usedGroups].map((group) => ({
          label: t(`weather.spray.groups.${group}`),
          color: SPRAY_COLORS[group],
          shape: 'square',
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.small },
  days: { gap: SPACING.tiny },
  track: {
    height: 24,
    marginTop: 2,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: COLORS.cardBorder,
  },
  hour: { position: 'absolute', top: 0, bottom: 0, borderRightWidth: 1, borderColor: COLORS.card },
  unsuitableHour: { top: 12 },
  hourLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
