import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createCache } from '../../services/cache/createCache';
import { createOfflineSaver } from '../../services/storage/createOfflineSaver';
import { useFormatters } from '../useFormatters';
import { useLiveValue } from '../useLiveValue';
import { useSessionService } from '../useSession';

/** Measuring visits every file, so a save repeats it only after this many fields. */
const FIELDS_PER_MEASUREMENT = 20;

/** The used `share` of the size limit and its `text`, measured whenever the screen is shown. */
export function useStorageUsage() {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const cache = useSessionService(createCache);
  const saver = useSessionService(createOfflineSaver);
  const { maxByteCount } = useLiveValue(saver.settings).value;
  const { progress } = useLiveValue(saver);
  const { data: byteCount, refetch } = useQuery({
    queryKey: ['storageUsage', progress && Math.floor(progress.doneCount / FIELDS_PER_MEASUREMENT)],
    queryFn: cache.measureUsage,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const formatSize = (size) =>
    size >= 1e9 ? formatValue(size / 1e9, 'GB', 1) : formatValue(size / 1e6, 'MB', 1);
  return {
    share: (byteCount ?? 0) / maxByteCount,
    text: t('storage.usage', { size: formatSize(byteCount), limit: formatSize(maxByteCount) }),
    formatSize,
    measureUsage: refetch,
  };
}
