import { sortResults } from '@barazda/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import { COLORS } from '../../constants/theme';
import { useFields } from '../../hooks/fields/useFields';
import { useFarmResults } from '../../hooks/results/useFarmResults';
import { usePrices } from '../../hooks/results/usePrices';
import { useResultsYear } from '../../hooks/results/useResultsYear';
import { useSummaryRefresh } from '../../hooks/results/useSummaryRefresh';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { usePreferences } from '../../hooks/usePreferences';
import FarmLoader from '../Fields/FarmLoader';
import HeaderYearSwitch from '../Seasons/HeaderYearSwitch';
import SyncBanner from '../Sync/SyncBanner';
import OutdatedNotice from './OutdatedNotice';
import ResultList from './ResultList';
import ResultSheet from './ResultSheet';
import ResultTable from './ResultTable';
import ResultsOverview from './ResultsOverview';

function FarmResults({ navigation, fields }) {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const ResultView = useIsWideLayout() ? ResultTable : ResultList;
  const isConnected = !useFields().isFromCache;
  const hasOwnFields = fields.some(({ role }) => role === 'owner');
  const [harvestYear, setHarvestYear] = useResultsYear(fields);
  const priceState = usePrices(hasOwnFields);
  const farmResults = useFarmResults(fields, harvestYear, priceState.prices);
  const refresh = useSummaryRefresh(fields, isConnected);
  const [order, setOrder] = useState({ key: 'fieldName', isDescending: false });
  const [selectedId, setSelectedId] = useState(null);
  const table = useMemo(
    () => ({
      ...farmResults,
      results: sortResults(farmResults.results, order, locale),
      harvestYear,
      hasOwnFields,
      outdatedFields: refresh.outdatedFields,
    }),
    [farmResults, order, locale, harvestYear, hasOwnFields, refresh.outdatedFields],
  );

  function openScreen(name, params) {
    setSelectedId(null);
    navigation.navigate(name, params);
  }

  function renderResults() {
    if (table.results.length > 0) {
      return (
        <ResultView table={table} order={order} onOrderChange={setOrder} onSelect={setSelectedId}>
          <ResultsOverview table={table} priceState={priceState} onNavigate={openScreen} />
        </ResultView>
      );
    }
    if (refresh.isRefreshing) return <LoadingState />;
    const canUpload = fields.length === 0 || fields.some(({ canEdit }) => canEdit);
    return (
      <EmptyState
        icon="basket-outline"
        title={t('results.empty.title', { harvestYear })}
        hint={t('results.empty.hint')}
        actionLabel={t('batches.action')}
        onAction={canUpload && (() => openScreen('FarmUploads', {}))}
      >
        {fields.length > 0 ? (
          <Button
            variant="text"
            label={t('results.report.title')}
            onPress={() => openScreen('Report', { year: String(harvestYear) })}
          />
        ) : null}
      </EmptyState>
    );
  }

  return (
    <>
      <HeaderYearSwitch harvestYear={harvestYear} onChange={setHarvestYear} />
      <OutdatedNotice {...refresh} isConnected={isConnected} />
      {renderResults()}
      <ResultSheet
        result={table.results.find(({ id }) => id === selectedId)}
        moneyUnits={table.moneyUnits}
        onNavigate={openScreen}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

export default function ResultsScreen({ navigation }) {
  return (
    <View style={styles.screen}>
      <SyncBanner />
      <FarmLoader>{(fields) => <FarmResults navigation={navigation} fields={fields} />}</FarmLoader>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.page } });
