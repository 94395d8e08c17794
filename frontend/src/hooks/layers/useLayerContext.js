import { LAYER_SOURCES, createLayerContext, listSourceProviders } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldGrid } from '../../services/fields/fieldList';
import { createSummaryStore } from '../../services/layers/createSummaryStore';
import { createChunkLoader } from '../../services/readings/createChunkStore';
import { useOperationInputs } from '../operations/useOperationInputs';
import { usePrescriptions } from '../prescriptions/usePrescriptions';
import { useMetricCatalog } from '../readings/useMetricCatalog';
import { useLocatedEntries } from '../records/useLocatedEntries';
import { usePrices } from '../results/usePrices';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';
import { useWeather } from '../weather/useWeather';
import { useZoneMaps } from '../zones/useZoneMaps';

/**
 * The `context` of `loadLayer`, kept current with the inputs that `sources` need, and the loading
 * state of each input in `inputStates`.
 */
export function useLayerContext(field, sources = LAYER_SOURCES) {
  const { t } = useTranslation();
  const session = useSession();
  const { locale, unitSystem } = usePreferences();
  const isNeeded = (inputName) =>
    sources.flatMap(listSourceProviders).some((provider) => provider.inputName === inputName);
  const inputStates = {
    // The catalogue also decides which source is the default.
    catalog: useMetricCatalog(field, { isEnabled: sources.length > 0 }),
    weather: useWeather(field, { isEnabled: isNeeded('weather') }),
    entries: useLocatedEntries(field.id, isNeeded('entries')),
    prices: usePrices(field.role === 'owner' && isNeeded('prices')),
    operations: useOperationInputs(field.id, sources.length > 0),
    prescriptions: usePrescriptions(field, isNeeded('prescriptions')),
    zoneMaps: useZoneMaps(field.id, isNeeded('zoneMaps')),
  };
  const { catalog } = inputStates.catalog;
  const { days, todayKey } = inputStates.weather;
  const { entries } = inputStates.entries;
  const { prices } = inputStates.prices;
  const { harvestEntries, cleaningSettings } = inputStates.operations;
  const { prescriptions } = inputStates.prescriptions;
  const { zoneMaps } = inputStates.zoneMaps;

  const context = useMemo(
    () =>
      createLayerContext({
        field,
        grid: getFieldGrid(field),
        localization: { translate: t, language: locale, unitSystem },
        catalog,
        weather: { days, todayKey },
        entries,
        prices,
        harvestEntries,
        cleaningSettings,
        prescriptions,
        zoneMaps,
        loadChunk: createChunkLoader(session, field.id),
        loadSummary: session.getService(createSummaryStore).loadSummary,
      }),
    [
      field,
      t,
      locale,
      unitSystem,
      catalog,
      days,
      todayKey,
      entries,
      prices,
      harvestEntries,
      cleaningSettings,
      prescriptions,
      zoneMaps,
      session,
    ],
  );
  return { context, inputStates };
}
