import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, TOUCH_TARGET } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import SourceDot from './SourceDot';

/** A `dayComponent` of react-native-calendars. Its label names the sources that its dots show. */
export default function CalendarDay({ date, marking, onPress }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { sources = [], isSelected = false, isToday = false } = marking ?? {};
  const label = [
    formatDay(date.dateString),
    ...sources.map((source) => t(`records.sources.${source}`)),
  ];

  return (
    <Touchable
      role="radio"
      aria-label={label.join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isSelected || isToday ? 'strong' : 'body'}
          color={isSelected ? COLORS.onPrimary : COLORS.text}
          maxFontSizeMultiplier={1.2}
        >
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {sources.map((source) => (
          <SourceDot key={source} source={source} size={6} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', height: TOUCH_TARGET, alignItems: 'center', gap: 2 },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  today: { backgroundColor: COLORS.tint },
  selected: { backgroundColor: COLORS.primary },
  dots: { flexDirection: 'row', gap: 2 },
});
