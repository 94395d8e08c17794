import { createZones } from '@barazda/core';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { useFormatters } from '../useFormatters';

/** The `zoneMap` of `layers`, if there are any. While `isComputing`, it is the previous one. */
export function useComputedZones(grid, layers, settings) {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState({});

  useEffect(() => {
    if (layers.length === 0) return undefined;
    let isCurrent = true;
    const options = { translate: t, formatValue, yieldControl: yieldToEventLoop };
    yieldToEventLoop()
      .then(() => createZones(grid, layers, settings, options))
      .then((zoneMap) => isCurrent && setResult({ layers, settings, zoneMap }), showBoundary);
    return () => {
      isCurrent = false;
    };
  }, [grid, layers, settings, t, formatValue, showBoundary]);

  if (layers.length === 0) return { isComputing: false };
  return {
    zoneMap: result.zoneMap,
    isComputing: result.layers !== layers || result.settings !== settings,
  };
}
