import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ScreenList from '../../components/ScreenList';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SHADOWS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { formatResult } from '../../utils/formatResult';
import { createOrder, getMarginColor, listResultColumns, reverseOrder } from './resultColumns';

/** A narrower window leaves the total margin to a row's sheet. */
const MIN_FULL_TABLE_WIDTH = 1100;

function HeaderCell({ column: { key, flex, minWidth, isText }, order, onOrderChange }) {
  const { t } = useTranslation();
  const isSorted = order.key === key;
  const direction = order.isDescending ? 'descending' : 'ascending';
  const label = t(`results.columns.${key}`);
  return (
    <View
      role="columnheader"
      aria-sort={isSorted ? direction : undefined}
      style={{ flex, minWidth }}
    >
      <Touchable
        aria-label={label}
        onPress={() => onOrderChange(isSorted ? reverseOrder(order) : createOrder(key))}
        style={[styles.cell, styles.headerButton, !isText && styles.numberHeader]}
      >
        <AppText variant="label" style={[styles.headerLabel, !isText && styles.number]}>
          {label}
        </AppText>
        {isSorted ? <Icon name={order.isDescending ? 'arrow-down' : 'arrow-up'} size={14} /> : null}
      </Touchable>
    </View>
  );
}

/** A crop's total has no `fieldId`. */
const TableRow = memo(function TableRow({ row, columns, moneyUnits, onSelect }) {
  const { t } = useTranslation();
  const isTotal = !row.fieldId;
  const Container = isTotal ? View : Touchable;
  const texts = {
    ...formatResult(row, moneyUnits, useFormatters()),
    fieldName: isTotal ? t('results.fieldCount', { count: row.fieldCount }) : row.fieldName,
    cropName: row.cropName ?? t('seasons.noCrop'),
    variety: row.variety,
    ...(isTotal && { relativeYieldPct: '' }),
  };
  return (
    <Container
      role="row"
      testID={isTotal ? 'crop-total' : 'field-result'}
      style={[styles.row, isTotal && styles.totalRow]}
      {...(!isTotal && { onPress: () => onSelect(row.id) })}
    >
      {columns.map(({ key, flex, minWidth, isText, isMoney }) => (
        <View key={key} role="cell" style={{ flex, minWidth }}>
          <AppText
            variant={isTotal ? 'strong' : 'body'}
            color={isMoney ? getMarginColor(row) : undefined}
            style={[styles.cell, !isText && styles.number]}
          >
            {texts[key]}
          </AppText>
          {key === 'fieldName' && row.isOutdated ? (
            <AppText variant="caption" color={COLORS.warning} style={styles.cell}>
              {t('results.outdated.label')}
            </AppText>
          ) : null}
        </View>
      ))}
    </Container>
  );
});

/** The wide layout: `children` above a table whose header stays while its rows scroll. */
export default function ResultTable({ table, order, onOrderChange, onSelect, children }) {
  const { t } = useTranslation();
  const { results, cropTotals, moneyUnits, hasOwnFields } = table;
  const isFull = useWindowDimensions().width >= MIN_FULL_TABLE_WIDTH;
  const columns = useMemo(
    () => listResultColumns({ hasOwnFields }).filter(({ key }) => isFull || key !== 'margin'),
    [hasOwnFields, isFull],
  );
  const rows = useMemo(() => [...cropTotals, ...results], [cropTotals, results]);
  return (
    <View style={styles.page}>
      {children}
      <View role="table" aria-label={t('results.title')} style={styles.table}>
        <View role="row" style={styles.row}>
          {columns.map((column) => (
            <HeaderCell
              key={column.key}
              column={column}
              order={order}
              onOrderChange={onOrderChange}
            />
          ))}
        </View>
        <ScreenList
          data={rows}
          keyExtractor={({ id }) => id}
          getItemType={({ fieldId }) => (fieldId ? 'result' : 'total')}
          renderItem={({ item }) => (
            <TableRow row={item} columns={columns} moneyUnits={moneyUnits} onSelect={onSelect} />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACING.medium, padding: SPACING.page },
  table: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
    ...SHADOWS.card,
  },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.inputBorder,
  },
  totalRow: { backgroundColor: COLORS.tint },
  cell: { paddingHorizontal: SPACING.tiny },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  headerButton: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  headerLabel: { flexShrink: 1 },
  numberHeader: { flexDirection: 'row-reverse' },
});
