import { onDocumentWritten } from 'firebase-functions/firestore';
import { storeTreatmentWeather } from '../services/jobs/storeTreatmentWeather.js';
import { createWeatherService } from '../services/weather/createWeatherService.js';

export function createJobRoutes({ weatherProvider }) {
  const weatherService = createWeatherService({ weatherProvider });
  const attribution = weatherProvider?.attribution ?? null;
  // The retry outlasts an outage of the provider.
  const recordTreatmentWeather = onDocumentWritten(
    { document: 'events/{eventId}', retry: true },
    ({ data }) => storeTreatmentWeather(data.after.data(), { weatherService, attribution }),
  );
  return { recordTreatmentWeather };
}
