import { DAY_MS, DomainError } from '@barazda/core';

import { reserveProviderCalls } from '../../models/weatherRequests.js';

const getDayNumber = (time) => Math.floor(Date.parse(time) / DAY_MS);

/** `provider`, with requests beyond its `callLimits` rejected as `weatherDeferred` and not sent. */
export function limitProviderCalls(provider) {
  if (!provider?.callLimits) return provider;
  const { dayCountPerCall, windows } = provider.callLimits;
  let lastReservation = Promise.resolve();

  async function fetchHourlyWeather(request) {
    const dayCount = getDayNumber(request.endTime) - getDayNumber(request.startTime) + 1;
    const callCount = Math.ceil(dayCount / dayCountPerCall);
    // One at a time, because concurrent transactions on the counter would abort each other.
    const reserveCalls = () => reserveProviderCalls(windows, callCount);
    lastReservation = lastReservation.then(reserveCalls, reserveCalls);
    if (!(await lastReservation)) {
      throw new DomainError('weatherDeferred', `${callCount} more calls would exceed callLimits`);
    }
    return provider.fetchHourlyWeather(request);
  }

  return { ...provider, fetchHourlyWeather };
}
