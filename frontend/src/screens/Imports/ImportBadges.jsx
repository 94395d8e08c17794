import { isMapImport } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const STATUS_TONES = { parsing: 'info', failed: 'error' };

export default function ImportBadges({ record }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { status, rowsOk, rowsRejected } = record;
  const formatCount = (key, count) => t(key, { count, number: formatNumber(count) });
  const isDone = status === 'done';
  if (isMapImport(record) && rowsRejected === 0) return null;
  return (
    <View style={styles.badges}>
      {isDone ? (
        <Badge label={formatCount('imports.history.rowsOk', rowsOk)} />
      ) : (
        <Badge tone={STATUS_TONES[status]} label={t(`imports.status.${status}.title`)} />
      )}
      {isDone && rowsRejected > 0 ? (
        <Badge tone="warning" label={formatCount('imports.history.rowsRejected', rowsRejected)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny, marginTop: SPACING.tiny },
});
