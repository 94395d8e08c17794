import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export default function CleaningLinkCard({ operation: { removals, rowCount }, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card>
      <ListRow
        icon="funnel-outline"
        title={t('operations.cleaning.title')}
        subtitle={t('operations.cleaning.summary', {
          removed: formatNumber(sum(removals, ({ count }) => count)),
          total: formatNumber(rowCount),
        })}
        onPress={onPress}
      />
    </Card>
  );
}
