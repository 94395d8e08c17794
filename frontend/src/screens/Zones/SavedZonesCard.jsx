import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import SyncBadge from '../../components/sync/SyncBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useZoneMaps } from '../../hooks/zones/useZoneMaps';

/** The field's zone maps. A new one starts from the layer of `selection`. */
export default function SavedZonesCard({ field, selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { zoneMaps, status, error } = useZoneMaps(field.id);
  const openScreen = (name, params) => navigation.navigate(name, { fieldId: field.id, ...params });
  return (
    <Card title={t('zones.list.title')}>
      {status === 'loading' ? <LoadingState /> : null}
      {status === 'error' ? <ErrorBanner error={error} /> : null}
      {status === 'ready' && zoneMaps.length === 0 ? (
        <AppText variant="secondary">{t('zones.list.empty')}</AppText>
      ) : null}
      {zoneMaps.map(({ id, name, zones, updatedAt, syncStatus }) => (
        <ListRow
          key={id}
          icon="shapes-outline"
          title={name}
          subtitle={`${t('zones.count', { count: zones.length })} · ${formatDate(updatedAt, field.timeZone)}`}
          onPress={() => openScreen('ZoneMap', { zoneMapId: id })}
        >
          <SyncBadge syncStatus={syncStatus} />
        </ListRow>
      ))}
      {field.canEdit ? (
        <Button
          label={t('zones.create')}
          icon="add"
          onPress={() => openScreen('ZoneEditor', selection)}
        />
      ) : null}
      <Button
        label={t('zones.list.prescriptions')}
        variant="text"
        onPress={() => openScreen('Prescriptions')}
      />
    </Card>
  );
}
