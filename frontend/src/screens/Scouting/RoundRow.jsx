import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../Records/eventPresentation';

export default function RoundRow({ round, timeZone, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      icon="footsteps-outline"
      title={formatDateTime(round.createdAt, timeZone)}
      subtitle={joinParts([round.createdByName, round.name])}
      {...rowProps}
    >
      {round.finishedAt ? null : (
        <Badge tone="info" label={t('scouting.round.unfinished')} style={styles.badge} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });
