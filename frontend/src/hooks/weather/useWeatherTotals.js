import { accumulateWeather, addDaysToKey } from '@barazda/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadTotalsSettings, saveTotalsSettings } from '../../services/weather/weatherService';
import { useSession } from '../useSession';

const DEFAULT_DAY_COUNT = 30;
const DEFAULT_BASE_TEMP_C = 10;

/** Precipitation and degree days since a start day, which is remembered per field with the base. */
export function useWeatherTotals({ fieldId, weather, todayKey }) {
  const session = useSession();
  const queryClient = useQueryClient();
  const queryKey = ['weatherTotalsSettings', fieldId];
  const { data: settings } = useQuery({
    queryKey,
    queryFn: () => loadTotalsSettings(session, fieldId),
  });
  const startDayKey = settings?.startDayKey ?? addDaysToKey(todayKey, -DEFAULT_DAY_COUNT);
  const baseTempC = settings?.baseTempC ?? DEFAULT_BASE_TEMP_C;

  const totals = useMemo(
    () => accumulateWeather(weather.days, { startDayKey, todayKey, baseTempC }),
    [weather.days, startDayKey, todayKey, baseTempC],
  );

  function changeSettings(changes) {
    const changedSettings = queryClient.setQueryData(queryKey, (current) => ({
      ...current,
      ...changes,
    }));
    saveTotalsSettings(session, fieldId, changedSettings);
  }

  return { totals, startDayKey, baseTempC, changeSettings };
}
