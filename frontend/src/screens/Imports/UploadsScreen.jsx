import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScreenList from '../../components/ScreenList';
import SectionTitle from '../../components/SectionTitle';
import { READABLE_STYLE, SPACING } from '../../constants/theme';
import { useImports } from '../../hooks/imports/useImports';
import { useMetricCatalog } from '../../hooks/readings/useMetricCatalog';
import { useBottomInset } from '../../hooks/useBottomInset';
import withField from '../withField';
import ImportBadges from './ImportBadges';
import ImportSummaryRow, { KIND_ICONS } from './ImportSummaryRow';
import NewUploadCard from './NewUploadCard';

function HistoryPlaceholder({ status, error }) {
  const { t } = useTranslation();
  if (status === 'loading') return <LoadingState />;
  if (error) return <ErrorBanner error={error} />;
  return (
    <EmptyState
      icon="documents-outline"
      title={t('imports.history.emptyTitle')}
      hint={t('imports.history.emptyHint')}
    />
  );
}

function UploadsScreen({ navigation, route, field, grid, canEdit }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { fieldId, kind } = route.params;
  const { imports, status, error } = useImports(fieldId);
  const { devices } = useMetricCatalog(field);

  const renderImport = ({ item: record }) => (
    <View style={styles.item}>
      <Card>
        <ImportSummaryRow
          record={record}
          timeZone={field.timeZone}
          onPress={() => navigation.navigate('ImportDetail', { fieldId, importId: record.id })}
        >
          <ImportBadges record={record} />
        </ImportSummaryRow>
      </Card>
    </View>
  );

  return (
    <ScreenList
      data={imports}
      keyExtractor={(record) => record.id}
      renderItem={renderImport}
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.tiny }}
      ListHeaderComponent={
        <View style={[styles.item, styles.header]}>
          {canEdit ? (
            <NewUploadCard
              field={field}
              grid={grid}
              kind={kind}
              onChangeKind={(selectedKind) => navigation.setParams({ kind: selectedKind })}
              onUploaded={(uploadId) => navigation.navigate('Batch', { fieldId, kind, uploadId })}
            />
          ) : null}
          {devices.length > 0 ? (
            <Card>
              <ListRow
                icon={KIND_ICONS.sensor}
                title={t('imports.devices.title')}
                subtitle={t('imports.devices.count', { count: devices.length })}
                onPress={() => navigation.navigate('SensorDevices', { fieldId })}
              />
            </Card>
          ) : null}
          <SectionTitle>{t('imports.history.title')}</SectionTitle>
        </View>
      }
      ListEmptyComponent={
        <View style={styles.item}>
          <HistoryPlaceholder status={status} error={error} />
        </View>
      }
    />
  );
}

export default withField(UploadsScreen);

const styles = StyleSheet.create({
  item: { ...READABLE_STYLE, paddingHorizontal: SPACING.page, paddingBottom: SPACING.medium },
  header: { paddingTop: SPACING.page, gap: SPACING.large },
});
