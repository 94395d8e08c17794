import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CheckboxRow from '../../components/CheckboxRow';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ProgressBar from '../../components/ProgressBar';
import ScrollScreen from '../../components/ScrollScreen';
import { MAX_COPY_AGE_HOURS } from '../../constants/storage';
import { useKeepAwake } from '../../hooks/location/useKeepAwake';
import { useOfflineStatus } from '../../hooks/storage/useOfflineStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import FarmLoader from '../Fields/FarmLoader';
import SavedStatusCard from './SavedStatusCard';
import UsageCard from './UsageCard';

function SaveActions({ status: { saver, progress, gaps } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (progress) {
    const { phase, doneCount, totalCount } = progress;
    return (
      <>
        <ProgressBar
          label={t(`storage.progress.${phase}`, { doneCount, totalCount })}
          progress={doneCount / Math.max(1, totalCount)}
        />
        <Button variant="secondary" label={t('storage.stop')} onPress={saver.stopSaving} />
      </>
    );
  }
  if (!isOnline) return <AppText variant="secondary">{t('storage.needsConnection')}</AppText>;
  return gaps.length > 0 ? (
    <Button icon="cloud-download-outline" label={t('storage.save')} onPress={saver.saveFarm} />
  ) : (
    <Button
      icon="refresh"
      variant="secondary"
      label={t('storage.update')}
      onPress={saver.updateFarm}
    />
  );
}

function ContentCard({ status, onSetImagerySource }) {
  const { t } = useTranslation();
  const { saver } = status;
  return (
    <Card title={t('storage.content.title')}>
      <AppText variant="secondary">{t('storage.content.included')}</AppText>
      <AppText variant="caption">{t('storage.content.excluded')}</AppText>
      {status.hasImagerySource ? (
        <CheckboxRow
          title={t('storage.imagery.title')}
          subtitle={t('storage.imagery.terms')}
          isChecked={status.includesImagery}
          onChange={(includesImagery) => saver.changeSettings({ includesImagery })}
        />
      ) : (
        <ListRow
          title={t('storage.imagery.title')}
          subtitle={t('storage.imagery.noSource')}
          onPress={onSetImagerySource}
        />
      )}
      {status.isEnabled || status.savedAt ? (
        <CheckboxRow
          title={t('storage.updates.title')}
          subtitle={t('storage.updates.hint', { hours: MAX_COPY_AGE_HOURS })}
          isChecked={status.isEnabled}
          onChange={status.isEnabled ? saver.stopSaving : saver.saveFarm}
        />
      ) : null}
    </Card>
  );
}

function StorageOverview({ fields, navigation }) {
  const status = useOfflineStatus(fields);
  useKeepAwake(Boolean(status.progress));
  if (!status.isLoaded) return <LoadingState />;
  return (
    <ScrollScreen footer={fields.length > 0 ? <SaveActions status={status} /> : null}>
      <SavedStatusCard status={status} />
      <ContentCard status={status} onSetImagerySource={() => navigation.navigate('MapSettings')} />
      <UsageCard saver={status.saver} maxByteCount={status.maxByteCount} />
    </ScrollScreen>
  );
}

export default function StorageScreen({ navigation }) {
  return (
    <FarmLoader>
      {(fields) => <StorageOverview fields={fields} navigation={navigation} />}
    </FarmLoader>
  );
}
