import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CheckboxRow from '../../components/CheckboxRow';
import ErrorBanner from '../../components/ErrorBanner';
import ProgressBar from '../../components/ProgressBar';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenList from '../../components/ScreenList';
import { READABLE_STYLE, SPACING } from '../../constants/theme';
import { useParcelImport } from '../../hooks/boundaries/useParcelImport';
import { useParcelSelection } from '../../hooks/boundaries/useParcelSelection';
import { useFormatters } from '../../hooks/useFormatters';
import ParcelMap from './ParcelMap';
import ParcelOptionsCard from './ParcelOptionsCard';
import ParcelRow from './ParcelRow';

export default function ParcelPreview({
  fileName,
  summary,
  coordinateSystem,
  onChangeSystem,
  onPickFile,
  onDone,
}) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const selection = useParcelSelection(summary);
  const { importRows, progress, error } = useParcelImport({ onSuccess: onDone });
  const { rows, selectedRows, countRows } = selection;
  const selectableCount = rows.filter((row) => row.isSelectable).length;
  const omissions = Object.entries({
    existing: countRows('existing') - rows.filter((row) => row.missingIds).length,
    repeated: countRows('repeated'),
    invalid: countRows('invalid'),
    skipped: summary.skippedCount,
  })
    .filter(([, count]) => count > 0)
    .map(([status, count]) => t(`fields.import.omissions.${status}`, { count }));

  function getActionLabel() {
    if (selectableCount === 0) return t('common.done');
    const updateCount = selectedRows.filter((row) => row.isUpdate || row.missingIds).length;
    const createCount = selectedRows.length - updateCount;
    if (updateCount === 0) return t('fields.import.create', { count: createCount });
    if (createCount === 0) return t('fields.import.update', { count: updateCount });
    return t('fields.import.createAndUpdate', { createCount, updateCount });
  }

  const header = (
    <View style={styles.header}>
      <ParcelMap rows={rows} />
      {coordinateSystem ? (
        <Button
          variant="text"
          label={t('fields.coordinateSystem.change', { system: coordinateSystem })}
          onPress={onChangeSystem}
        />
      ) : null}
      <ParcelOptionsCard
        fileName={fileName}
        summary={summary}
        selection={selection}
        onPickFile={onPickFile}
      />
      {omissions.length > 0 && !progress ? <Banner message={omissions.join(' ')} /> : null}
      {selectableCount > 0 ? (
        <CheckboxRow
          title={t('fields.selectAll')}
          subtitle={t('fields.import.selection', {
            selectedCount: selectedRows.length,
            totalCount: selectableCount,
            area: formatArea(sum(selectedRows, (row) => row.areaHa)),
          })}
          isChecked={selectedRows.length === selectableCount}
          onChange={selection.selectAll}
          style={styles.selectAll}
        />
      ) : null}
    </View>
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.list, progress && styles.locked]}>
        <ScreenList
          data={rows}
          keyExtractor={(row) => String(row.index)}
          renderItem={({ item }) => <ParcelRow row={item} selection={selection} />}
          ListHeaderComponent={header}
          contentContainerStyle={styles.content}
        />
      </View>
      <ScreenFooter>
        {/* After a lost response, the fields arrive and nothing is left to retry. */}
        <ErrorBanner error={selectableCount > 0 ? error : null} />
        {progress ? (
          <ProgressBar
            label={t('fields.import.progress', progress)}
            progress={progress.savedCount / progress.totalCount}
          />
        ) : (
          <Button
            label={getActionLabel()}
            isDisabled={selectableCount > 0 && selectedRows.length === 0}
            onPress={() => (selectableCount > 0 ? importRows(selectedRows) : onDone())}
          />
        )}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { ...READABLE_STYLE, flex: 1 },
  locked: { pointerEvents: 'none' },
  content: { padding: SPACING.page },
  header: { gap: SPACING.medium, marginBottom: SPACING.medium },
  selectAll: { paddingLeft: SPACING.tiny, paddingRight: SPACING.medium + 1 },
});
