import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const COLLAPSED_ROW_COUNT = 10;

export default function RejectedRowsCard({ record }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { rejectedRows, rejectionCounts, rowsRejected } = record;
  const visibleRows = isExpanded ? rejectedRows : rejectedRows.slice(0, COLLAPSED_ROW_COUNT);
  const reasonCounts = rowsRejected > COLLAPSED_ROW_COUNT ? Object.entries(rejectionCounts) : [];
  return (
    <Card title={t('imports.rejected.title')}>
      <AppText variant="secondary">{t('imports.rejected.hint')}</AppText>
      {reasonCounts.map(([reason, count]) => (
        <DetailRow key={reason} label={t(`rejection.${reason}`)} value={formatNumber(count)} />
      ))}
      {visibleRows.map(({ line, reason, value }, index) => (
        <View key={index} accessible style={styles.row}>
          <AppText variant="strong" style={styles.line}>
            {t('imports.rejected.line', { line })}
          </AppText>
          <View style={styles.reason}>
            <AppText>{t(`rejection.${reason}`)}</AppText>
            {value ? (
              <AppText variant="caption">{t('imports.rejected.value', { value })}</AppText>
            ) : null}
          </View>
        </View>
      ))}
      {visibleRows.length < rowsRejected ? (
        <AppText variant="caption">
          {t('imports.rejected.truncated', {
            shown: visibleRows.length,
            total: formatNumber(rowsRejected),
          })}
        </AppText>
      ) : null}
      {visibleRows.length < rejectedRows.length ? (
        <Button
          label={t('readings.showMore')}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.medium,
    paddingTop: SPACING.medium,
    borderTopWidth: 1,
    borderTopColor: COLORS.cardBorder,
  },
  line: { minWidth: 76 },
  reason: { flex: 1 },
});
