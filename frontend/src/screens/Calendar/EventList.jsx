import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import ScreenList from '../../components/ScreenList';
import SectionTitle from '../../components/SectionTitle';
import { READABLE_STYLE, SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import CalendarEventRow from './CalendarEventRow';

const isDayKey = (item) => typeof item === 'string';

/**
 * Events under a heading for each day, with `header` above them or, on a wide screen, beside them.
 * `eventsByDay` yields `[dayKey, events]` pairs.
 */
export default function EventList({
  eventsByDay,
  timeZone,
  header,
  footer,
  renderRow = (rowProps) => <CalendarEventRow {...rowProps} />,
  ...listProps
}) {
  const { formatDay } = useFormatters();
  const isWideLayout = useIsWideLayout();
  const paddingBottom = SPACING.page + useBottomInset();
  const items = useMemo(() => [...eventsByDay].flat(2), [eventsByDay]);
  const itemStyle = [styles.item, !isWideLayout && READABLE_STYLE];
  const headerView = <View style={[itemStyle, styles.header]}>{header}</View>;

  const renderItem = ({ item }) => (
    <View style={itemStyle}>
      {isDayKey(item) ? (
        <SectionTitle style={styles.heading}>{formatDay(item)}</SectionTitle>
      ) : (
        <Card style={styles.card}>{renderRow({ event: item, timeZone, style: styles.row })}</Card>
      )}
    </View>
  );

  return (
    <View style={styles.columns}>
      {isWideLayout ? <ScrollView style={styles.column}>{headerView}</ScrollView> : null}
      <View style={styles.column}>
        <ScreenList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => (isDayKey(item) ? item : item.id)}
          getItemType={(item) => (isDayKey(item) ? 'heading' : 'event')}
          ListHeaderComponent={isWideLayout ? <View style={styles.header} /> : headerView}
          ListFooterComponent={<View style={[itemStyle, { paddingBottom }]}>{footer}</View>}
          {...listProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  item: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.small },
  header: { gap: SPACING.medium, paddingTop: SPACING.medium },
  heading: { marginTop: SPACING.small },
  card: { padding: 0 },
  row: { padding: SPACING.medium },
});
