import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import ScreenList from '../../components/ScreenList';
import SectionTitle from '../../components/SectionTitle';
import { READABLE_STYLE, SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import EventRow from '../Records/EventRow';

const isDayKey = (item) => typeof item === 'string';

/** Marks a weather day whose values are not the record of a whole day. */
function getWeatherNote(t, { isComplete, period = 'past' }) {
  const notes = [
    period !== 'past' && t(`weather.periods.${period}`),
    !isComplete && t('weather.partOfDay'),
  ];
  return notes.filter(Boolean).join(' · ');
}

/** Events under a heading for each day. `eventsByDay` yields `[dayKey, events]` pairs. */
export default function EventList({ field, eventsByDay, header, footer, ...listProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const paddingBottom = SPACING.page + useBottomInset();
  const items = useMemo(() => [...eventsByDay].flat(2), [eventsByDay]);

  const renderItem = ({ item }) => (
    <View style={styles.item}>
      {isDayKey(item) ? (
        <SectionTitle style={styles.heading}>{formatDay(item)}</SectionTitle>
      ) : (
        <Card style={styles.card}>
          <EventRow
            event={item}
            timeZone={field.timeZone}
            subtitle={item.weatherSummary && getWeatherNote(t, item.weatherSummary)}
            style={styles.row}
            onPress={() =>
              navigation.navigate('EventDetail', { fieldId: field.id, eventId: item.id })
            }
          />
        </Card>
      )}
    </View>
  );

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (isDayKey(item) ? item : item.id)}
      getItemType={(item) => (isDayKey(item) ? 'heading' : 'event')}
      ListHeaderComponent={<View style={[styles.item, styles.header]}>{header}</View>}
      ListFooterComponent={<View style={[styles.item, { paddingBottom }]}>{footer}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { ...READABLE_STYLE, paddingHorizontal: SPACING.page, paddingBottom: SPACING.small },
  header: { gap: SPACING.medium, paddingTop: SPACING.medium },
  heading: { marginTop: SPACING.small },
  card: { padding: 0 },
  row: { padding: SPACING.medium },
});
