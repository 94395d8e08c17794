import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import { READABLE_STYLE, SPACING } from '../../constants/theme';
import { useRecordQueue } from '../../hooks/sync/useRecordQueue';
import { useBottomInset } from '../../hooks/useBottomInset';
import UnsyncedRecordCard from './UnsyncedRecordCard';

export default function UnsyncedRecordsScreen({ navigation }) {
  const { t } = useTranslation();
  const { items, status } = useRecordQueue();
  const paddingBottom = SPACING.page + useBottomInset();

  if (status === 'loading') return <LoadingState />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="cloud-done-outline"
        title={t('sync.unsynced.emptyTitle')}
        hint={t('sync.unsynced.emptyHint')}
        actionLabel={t('common.done')}
        onAction={navigation.goBack}
      />
    );
  }

  const selectByStatus = (itemStatus) => items.filter((item) => item.status === itemStatus);
  return (
    <FlatList
      data={['failed', 'superseded', 'pending'].flatMap(selectByStatus)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <UnsyncedRecordCard item={item} />}
      // Each card may hold a full-size photo.
      windowSize={5}
      tabIndex={0}
      ListHeaderComponent={<AppText variant="secondary">{t('sync.unsynced.explanation')}</AppText>}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_STYLE, gap: SPACING.medium, padding: SPACING.page },
});
