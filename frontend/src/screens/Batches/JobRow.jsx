import { getMetricLabel, matchCrop } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FieldOutline from '../../components/field/FieldOutline';
import Icon from '../../components/Icon';
import { COLORS, SPACING } from '../../constants/theme';
import { useOperationFormatters } from '../../hooks/operations/useOperationFormatters';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

const OUTLINE_SIZE = 36;
const ICON_SIZE = 24;
const MAX_LAYER_NAME_COUNT = 4;
const NAMED_MAP_TYPES = ['prescription', 'orthophoto'];
const COLUMN_NAMES = ['field', 'date', 'operation', 'area', 'amount'];
const STATUS_COLORS = { existing: COLORS.secondary, imported: COLORS.primary };

export function JobHeadings() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      {COLUMN_NAMES.map((name) => (
        <AppText key={name} variant="caption" style={styles[name]}>
          {t(`batches.columns.${name}`)}
        </AppText>
      ))}
    </View>
  );
}

function useJobTexts(job) {
  const { t, i18n } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const getErrorMessage = useErrorMessage();
  const { field, status, totals, cropName, productName, error } = job;
  const { formatAmount, formatArea } = useOperationFormatters({ ...job, ...totals });
  const fieldNote =
    job.isPending &&
    field.origin &&
    t(`batches.origins.${field.id ? 'enlarged' : field.origin}`, {
      area: formatArea(field.areaHa),
    });
  const notes = [status !== 'new' && t(`batches.statuses.${status}`), fieldNote];
  const type =
    job.kind === 'maps' && !NAMED_MAP_TYPES.includes(job.operationType) ? 'map' : job.operationType;
  const layerNames = (type === 'map' ? job.metrics.slice(0, MAX_LAYER_NAME_COUNT) : []).map(
    (metric) => getMetricLabel(metric, i18n.language),
  );
  return {
    note: error ? getErrorMessage(error) : notes.filter(Boolean).join(' · '),
    date: formatPeriod(job),
    operation: t([`operations.types.${type}`, `batches.types.${type}`]),
    subject: [
      ...new Set([
        matchCrop(cropName)?.names[i18n.language] ?? cropName,
        productName,
        ...layerNames,
      ]),
    ]
      .filter(Boolean)
      .join(' · '),
    area: totals?.areaHa > 0 ? formatArea(totals.areaHa) : null,
    amount:
      totals?.amount > 0
        ? (totals.isEstimate ? '≈\u00A0' : '') + formatAmount(totals.amount)
        : null,
  };
}

/** A checkbox while the job can be imported, and afterwards a link to its field. */
export default function JobRow({ job, ...cardProps }) {
  const isWideLayout = useIsWideLayout();
  const texts = useJobTexts(job);
  const { field, isPending, isSelected } = job;
  const noteColor = job.error ? COLORS.error : (STATUS_COLORS[job.status] ?? COLORS.info);
  const checkboxIcon = isSelected ? 'checkbox' : 'square-outline';
  const renderText = (text, variant, color) =>
    text ? (
      <AppText variant={variant} color={color}>
        {text}
      </AppText>
    ) : null;

  return (
    <Card
      {...(isPending && { role: 'checkbox', 'aria-checked': isSelected })}
      style={[styles.row, styles.card]}
      {...cardProps}
    >
      <FieldOutline boundary={field.boundary} size={OUTLINE_SIZE} />
      <View style={styles.field}>
        {renderText(field.name, 'strong')}
        {isWideLayout ? null : (
          <>
            {renderText([texts.operation, texts.subject].filter(Boolean).join(' · '), 'secondary')}
            {renderText(texts.date, 'secondary')}
          </>
        )}
        {renderText(texts.note, 'caption', noteColor)}
      </View>
      {isWideLayout ? (
        <>
          <AppText style={styles.date}>{texts.date}</AppText>
          <View style={styles.operation}>
            {renderText(texts.operation, 'body')}
            {renderText(texts.subject, 'caption')}
          </View>
          <AppText style={styles.area}>{texts.area}</AppText>
          <AppText variant="strong" style={styles.amount}>
            {texts.amount}
          </AppText>
        </>
      ) : (
        <View style={styles.figures}>
          {renderText(texts.amount, 'strong')}
          {renderText(texts.area, 'secondary')}
        </View>
      )}
      <Icon
        name={isPending ? checkboxIcon : 'chevron-forward'}
        size={ICON_SIZE}
        color={isSelected ? COLORS.primary : COLORS.secondary}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  card: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    marginBottom: SPACING.small,
  },
  headings: {
    marginLeft: SPACING.medium + OUTLINE_SIZE + SPACING.small + 1,
    marginRight: SPACING.medium + ICON_SIZE + SPACING.small + 1,
    marginVertical: SPACING.tiny,
  },
  field: { flex: 5 },
  date: { flex: 3 },
  operation: { flex: 3 },
  area: { flex: 2, textAlign: 'right' },
  amount: { flex: 2.5, textAlign: 'right', marginRight: SPACING.small },
  figures: { maxWidth: '30%', alignItems: 'flex-end' },
});
