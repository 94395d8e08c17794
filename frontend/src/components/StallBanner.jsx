import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasElapsed } from '../hooks/useHasElapsed';
import Banner from './Banner';

export const STALL_DELAY_MS = 30_000;

/**
 * Offers `onRetry` while an idempotent request with a timeout of minutes `isWaiting`, once
 * `progress` has not changed for STALL_DELAY_MS.
 */
export default function StallBanner({ isWaiting, progress, onRetry, style }) {
  const { t } = useTranslation();
  const [retryCount, setRetryCount] = useState(0);
  const isStalled = useHasElapsed(isWaiting, STALL_DELAY_MS, `${retryCount} ${progress}`);
  if (!isStalled) return null;
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      message={t('common.stalled')}
      actionLabel={t('common.retry')}
      onAction={() => {
        setRetryCount(retryCount + 1);
        onRetry();
      }}
      style={style}
    />
  );
}
