import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import StatisticRow from '../../components/StatisticRow';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import CensoredValuesNotice from './CensoredValuesNotice';
import RejectionExamples from './RejectionExamples';

export default function FileSummaryCard({ kind, field, preview }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const { rowsOk, rowsRejected, missingValueCount, invalidValueCount, firstInvalidValue } = preview;
  const formatCount = (key, count) =>
    t(`mapping.summary.${key}`, { count, number: formatNumber(count) });

  if (preview.isMap && rowsRejected + invalidValueCount === 0) {
    const [typeKey, hintKey] = preview.isOrthophoto
      ? ['batches.types.orthophoto', 'orthophotos.previewHint']
      : ['rasters.map', 'rasters.previewHint'];
    return (
      <Card>
        <ListRow
          icon="layers-outline"
          title={preview.fileName}
          subtitle={`${t(typeKey)} · ${field.name}`}
        />
        <AppText variant="secondary">{t(hintKey)}</AppText>
      </Card>
    );
  }

  return (
    <Card>
      <ListRow
        icon="document-text-outline"
        title={preview.fileName}
        subtitle={`${t(`readings.kinds.${kind}`)} · ${field.name}`}
      />
      <StatisticRow
        items={[
          {
            label: t('mapping.summary.rowsOk'),
            value: formatNumber(rowsOk),
            color: COLORS.primary,
          },
          {
            label: t('mapping.summary.rowsRejected'),
            value: formatNumber(rowsRejected),
            color: rowsRejected > 0 ? COLORS.warning : undefined,
          },
          { label: t('mapping.summary.missingValues'), value: formatNumber(missingValueCount) },
        ]}
      />
      {['firstTimestamp', 'lastTimestamp'].map((key) => (
        <DetailRow
          key={key}
          label={t(`mapping.summary.${key}`)}
          value={formatDateTime(Date.parse(preview[key]), field.timeZone)}
        />
      ))}
      {rowsRejected > 0 ? (
        <Banner tone="warning" title={formatCount('rejected', rowsRejected)}>
          <RejectionExamples rejectedRows={preview.rejectedRows} color={COLORS.warning} />
        </Banner>
      ) : null}
      {firstInvalidValue ? (
        <Banner tone="warning" title={formatCount('invalidValues', invalidValueCount)}>
          <RejectionExamples rejectedRows={[firstInvalidValue]} color={COLORS.warning} />
        </Banner>
      ) : null}
      <CensoredValuesNotice count={preview.censoredValueCount} />
      {preview.isMappingSaved ? (
        <AppText variant="secondary">{t('mapping.summary.remembered')}</AppText>
      ) : null}
    </Card>
  );
}
