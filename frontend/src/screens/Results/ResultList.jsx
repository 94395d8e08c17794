import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import IconButton from '../../components/IconButton';
import ScreenList from '../../components/ScreenList';
import SectionTitle from '../../components/SectionTitle';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { formatResult } from '../../utils/formatResult';
import { joinParts } from '../Records/eventPresentation';
import { createOrder, getMarginColor, listResultColumns, reverseOrder } from './resultColumns';

function ResultLine({ label, value, variant, valueColor }) {
  return (
    <View style={styles.line}>
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} color={valueColor}>
        {value}
      </AppText>
    </View>
  );
}

/** A field's result, or a crop's total. */
const ResultLines = memo(function ResultLines({ row, moneyUnits }) {
  const { t } = useTranslation();
  const texts = formatResult(row, moneyUnits, useFormatters());
  const cropName = row.cropName ?? t('seasons.noCrop');
  return (
    <View testID={row.fieldId ? 'field-result' : 'crop-total'}>
      <ResultLine
        variant="strong"
        label={row.fieldName ?? cropName}
        value={texts.yieldTonnesPerHa}
      />
      {row.fieldId ? (
        <ResultLine
          variant="secondary"
          label={joinParts([cropName, row.variety])}
          value={
            row.relativeYieldPct >= 0 &&
            t('results.ofAverage', { percentage: texts.relativeYieldPct })
          }
        />
      ) : null}
      <ResultLine
        variant="secondary"
        label={joinParts([texts.massTonnes, texts.areaHa])}
        value={'margin' in row && texts.marginPerHa}
        valueColor={getMarginColor(row)}
      />
      {row.isOutdated ? <Badge tone="warning" label={t('results.outdated.label')} /> : null}
    </View>
  );
});

/** The phone layout: `children`, the totals per crop, and a card per field. */
export default function ResultList({ table, order, onOrderChange, onSelect, children }) {
  const { t } = useTranslation();
  const { results, cropTotals, moneyUnits } = table;
  const header = (
    <View style={styles.header}>
      {children}
      <Card title={t('results.byCrop')}>
        {cropTotals.map((total) => (
          <ResultLines key={total.id} row={total} moneyUnits={moneyUnits} />
        ))}
      </Card>
      <View style={styles.toolbar}>
        <SectionTitle>{t('results.byField')}</SectionTitle>
        <ChoicePicker
          isCompact
          isLabelHidden
          label={t('results.sortBy')}
          options={listResultColumns(table).map(({ key }) => ({
            value: key,
            label: t(`results.columns.${key}`),
          }))}
          value={order.key}
          onChange={(key) => onOrderChange(createOrder(key))}
          style={styles.label}
        />
        <IconButton
          variant="tinted"
          icon={order.isDescending ? 'arrow-down' : 'arrow-up'}
          label={t('results.reverseOrder')}
          onPress={() => onOrderChange(reverseOrder(order))}
        />
      </View>
    </View>
  );
  return (
    <ScreenList
      data={results}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Card onPress={() => onSelect(item.id)} style={styles.card}>
          <ResultLines row={item} moneyUnits={moneyUnits} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.page },
  header: { gap: SPACING.medium },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  card: { marginTop: SPACING.small, paddingVertical: SPACING.medium },
  line: { flexDirection: 'row', gap: SPACING.small },
  label: { flex: 1 },
});
