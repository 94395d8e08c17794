import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import ScrollScreen from '../../components/ScrollScreen';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { useStorageUsage } from '../../hooks/storage/useStorageUsage';
import { useRecordQueue } from '../../hooks/sync/useRecordQueue';
import { useAuth } from '../../hooks/account/useAuth';
import { useProfileActions } from '../../hooks/account/useProfileActions';
import { useDialog } from '../../hooks/useDialog';
import { usePreferences } from '../../hooks/usePreferences';

const UNIT_SYSTEMS = ['metric', 'imperial'];

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, signOut } = useAuth();
  const { confirm } = useDialog();
  const { locale, unitSystem } = usePreferences();
  const { saveChoices } = useProfileActions();
  const storageUsage = useStorageUsage();
  const unsyncedCount = useRecordQueue().items.length;
  const unsyncedText = t('settings.unsyncedCount', { count: unsyncedCount });

  async function confirmAndSignOut() {
    const isConfirmed =
      unsyncedCount === 0 ||
      (await confirm({
        title: unsyncedText,
        message: t('settings.signOutWarning'),
        confirmLabel: t('settings.signOutAnyway'),
      }));
    if (isConfirmed) await signOut();
  }

  return (
    <ScrollScreen>
      <Card>
        <ListRow
          icon="person"
          title={user.displayName}
          subtitle={user.email}
          trailing={
            <IconButton
              icon="create-outline"
              label={t('displayName.title')}
              onPress={() => navigation.navigate('DisplayName')}
            />
          }
        />
        <Button
          label={t('settings.signOut')}
          icon="log-out-outline"
          variant="secondary"
          isCompact
          onPress={confirmAndSignOut}
        />
      </Card>
      <Card>
        <ChoicePicker
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={locale}
          onChange={(value) => saveChoices({ locale: value })}
        />
        <ChoicePicker
          label={t('settings.units')}
          hint={t(`settings.unitExamples.${unitSystem}`)}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={unitSystem}
          onChange={(value) => saveChoices({ unitSystem: value })}
        />
      </Card>
      <Card>
        <ListRow
          icon="people"
          title={t('team.title')}
          subtitle={t('team.hint')}
          onPress={() => navigation.navigate('Team')}
        />
        <ListRow
          icon="earth"
          title={t('settings.mapImagery')}
          subtitle={t('settings.mapImageryHint')}
          onPress={() => navigation.navigate('MapSettings')}
        />
        <ListRow
          icon="cloud-download-outline"
          title={t('storage.title')}
          subtitle={storageUsage.text}
          onPress={() => navigation.navigate('Storage')}
        />
        <ListRow
          icon="sync"
          tone={unsyncedCount > 0 ? 'warning' : 'success'}
          title={t('settings.unsynced')}
          subtitle={unsyncedCount > 0 ? unsyncedText : t('settings.allSynced')}
          onPress={() => navigation.navigate('UnsyncedRecords')}
        />
        <ListRow
          icon="download-outline"
          title={t('settings.export')}
          subtitle={t('settings.exportHint')}
          onPress={() => navigation.navigate('Export', {})}
        />
        <ListRow
          icon="archive-outline"
          title={t('deletedFields.title')}
          subtitle={t('settings.deletedFieldsHint')}
          onPress={() => navigation.navigate('DeletedFields')}
        />
      </Card>
      <Card>
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </ScrollScreen>
  );
}
