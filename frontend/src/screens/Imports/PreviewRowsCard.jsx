import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { describeRejection } from './RejectionExamples';

const VALUE_FRACTION_DIGITS = 6;

export default function PreviewRowsCard({ preview, timeZone }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const { rows, metrics, mapping } = preview;

  const formatReading = (reading) =>
    reading ? `${formatNumber(reading.value, VALUE_FRACTION_DIGITS)} ${reading.unit}`.trim() : '–';
  const valueColumns = mapping.columns.some(({ role }) => role === 'measurement')
    ? metrics.map(({ name, unit }) => ({
        title: name,
        width: 124,
        getText: ({ readings }) =>
          formatReading(
            readings.find((reading) => reading.metric === name && reading.unit === unit),
          ),
      }))
    : [
        {
          title: t('mapping.roles.value'),
          width: 96,
          getText: ({ readings }) => formatReading(readings[0]),
        },
        {
          title: t('mapping.roles.measurement'),
          width: 140,
          getText: ({ readings }) => readings[0].metric,
        },
      ];
  const columns = [
    { title: t('mapping.rows.line'), width: 40, getText: ({ line }) => line },
    {
      title: t('common.time'),
      width: 156,
      getText: ({ timestamp }) => formatDateTime(Date.parse(timestamp), timeZone),
    },
    ...valueColumns,
  ];
  if (rows.some(({ position }) => position)) {
    columns.push({
      title: t('mapping.rows.position'),
      width: 170,
      getText: ({ position }) =>
        position
          ? `${position[1].toFixed(5)}, ${position[0].toFixed(5)}`
          : t('mapping.probe.wholeField'),
    });
  }

  const renderCells = (cellColumns, getText, textProps) =>
    cellColumns.map((column, index) => (
      <AppText
        key={index}
        role="cell"
        variant="secondary"
        color={COLORS.text}
        style={[styles.cell, { width: column.width }]}
        {...textProps}
      >
        {getText(column)}
      </AppText>
    ));

  return (
    <Card title={t('mapping.rows.title', { count: rows.length })}>
      <AppText variant="secondary">{t('mapping.rows.hint')}</AppText>
      <ScrollView horizontal tabIndex={0}>
        <View role="table" aria-label={t('mapping.rows.title', { count: rows.length })}>
          <View role="row" style={styles.row}>
            {renderCells(columns, ({ title }) => title, { role: 'columnheader', variant: 'label' })}
          </View>
          {rows.map((row) => (
            <View key={row.line} role="row" style={styles.row}>
              {renderCells(row.rejection ? columns.slice(0, 1) : columns, ({ getText }) =>
                getText(row),
              )}
              {row.rejection ? (
                <AppText role="cell" variant="secondary" color={COLORS.error}>
                  {describeRejection(t, row.rejection)}
                </AppText>
              ) : null}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: SPACING.small,
    borderBottomWidth: 1,
    borderColor: COLORS.cardBorder,
  },
  cell: { paddingRight: SPACING.small, fontVariant: ['tabular-nums'] },
});
