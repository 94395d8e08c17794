import { getMetricVersion, loadDeviceValues } from '@barazda/core';
import { useQueries } from '@tanstack/react-query';
import { createChunkLoader } from '../../services/readings/createChunkStore';
import { useSession } from '../useSession';

const METRICS_PER_DEVICE = 3;

/** Adds `readings`, the latest `{ metric, value, timeMs }` of its leading metrics, to each device. */
export function useLatestDeviceValues({ fieldId, catalog, devices }) {
  const session = useSession();
  const queries = useQueries({
    queries: devices.map(({ id }) => {
      const metrics = catalog
        .filter(
          ({ isCategorical, columns }) =>
            !isCategorical && columns.some(({ dataset }) => dataset.device?.id === id),
        )
        .slice(0, METRICS_PER_DEVICE);
      const loadReadings = async (metric) => {
        const values = await loadDeviceValues({
          metric,
          deviceIds: [id],
          loadChunk: createChunkLoader(session, fieldId),
        });
        return values.map(({ value, timeMs }) => ({ metric, value, timeMs }));
      };
      return {
        queryKey: ['deviceValues', fieldId, id, metrics.map((metric) => getMetricVersion(metric))],
        queryFn: async () => (await Promise.all(metrics.map(loadReadings))).flat(),
        staleTime: Infinity,
        structuralSharing: false,
      };
    }),
  });
  return {
    devices: devices.map((device, index) => ({ ...device, readings: queries[index].data ?? [] })),
    error: queries.find((query) => query.error)?.error,
  };
}
