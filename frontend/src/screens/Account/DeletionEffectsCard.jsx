import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useRecordQueue } from '../../hooks/sync/useRecordQueue';
import { useSession } from '../../hooks/useSession';

export default function DeletionEffectsCard({ fields }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const unsyncedCount = useRecordQueue().items.length;
  const sharedCount = fields.filter(({ ownerId }) => ownerId !== user.uid).length;
  const deletedCount = fields.filter(({ deleted }) => deleted).length;
  const ownedCount = fields.length - sharedCount - deletedCount;

  return (
    <Card title={t('account.effectsTitle')}>
      <ListRow
        icon="trash-outline"
        tone="error"
        title={
          ownedCount > 0
            ? t('account.ownedFields', { count: ownedCount })
            : t('account.anyOwnedField')
        }
        subtitle={t('account.ownedFieldsDetail')}
      />
      {deletedCount > 0 ? (
        <ListRow
          icon="archive-outline"
          tone="error"
          title={t('account.deletedFields', { count: deletedCount })}
          subtitle={t('account.deletedFieldsDetail')}
        />
      ) : null}
      {sharedCount > 0 ? (
        <ListRow
          icon="people-outline"
          tone="info"
          title={t('account.sharedFields', { count: sharedCount })}
          subtitle={t('account.sharedFieldsDetail')}
        />
      ) : null}
      <ListRow
        icon="phone-portrait-outline"
        tone={unsyncedCount > 0 ? 'warning' : 'neutral'}
        title={t('account.deviceData')}
        subtitle={unsyncedCount > 0 ? t('account.unsynced', { count: unsyncedCount }) : null}
      />
    </Card>
  );
}
