import { useMutation } from '@tanstack/react-query';
import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import FieldOutline from '../../components/field/FieldOutline';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScreenList from '../../components/ScreenList';
import { READABLE_STYLE, SPACING } from '../../constants/theme';
import { useDeletedFields } from '../../hooks/fields/useDeletedFields';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDialog } from '../../hooks/useDialog';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';

function DeletedFieldCard({ field, onExport }) {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useDialog();
  const { formatArea, formatDate } = useFormatters();
  const restoration = useMutation({
    mutationFn: () => session.callFunction('restoreField', { fieldId: field.id }),
    onSuccess: () => showToast(t('deletedFields.restored', { name: field.name })),
  });
  const date = formatDate(field.updatedAt, field.timeZone);

  return (
    <Card role="group" aria-label={field.name} style={styles.item}>
      <ListRow
        icon={<FieldOutline boundary={field.boundary} size={28} />}
        title={field.name}
        subtitle={`${formatArea(field.areaHa)} · ${t('deletedFields.deletedOn', { date })}`}
      />
      <ErrorBanner error={restoration.error} />
      <View style={styles.actions}>
        <Button
          label={t('deletedFields.export')}
          variant="text"
          isCompact
          onPress={onExport}
          style={styles.action}
        />
        <Button
          label={t('deletedFields.restore')}
          icon="arrow-undo-outline"
          variant="secondary"
          isCompact
          isLoading={restoration.isPending}
          onPress={() => restoration.mutate()}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

export default function DeletedFieldsScreen({ navigation }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const paddingBottom = SPACING.page + useBottomInset();
  const { fields, status, error } = useDeletedFields();

  if (status === 'loading') return <LoadingState />;
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={getErrorMessage(error)}
        hint={t('deletedFields.offlineHint')}
      />
    );
  }
  if (fields.length === 0) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('deletedFields.empty')}
        hint={t('deletedFields.emptyHint')}
      />
    );
  }
  return (
    <ScreenList
      data={sort(fields, ({ updatedAt }) => -updatedAt)}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ padding: SPACING.page, paddingBottom }}
      ListHeaderComponent={
        <AppText variant="secondary" style={styles.item}>
          {t('deletedFields.hint')}
        </AppText>
      }
      // The key keeps a recycled row from inheriting another field's pending restoration.
      renderItem={({ item }) => (
        <DeletedFieldCard
          key={item.id}
          field={item}
          onExport={() => navigation.navigate('Export', { deletedFieldId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { ...READABLE_STYLE, marginBottom: SPACING.medium },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: { flexGrow: 1 },
});
