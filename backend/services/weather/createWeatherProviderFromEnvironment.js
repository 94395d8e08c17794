import { createOpenMeteoProvider } from './createOpenMeteoProvider.js';

/** Returns the provider at `WEATHER_API_URL`, or null when the operator has not set one. */
export function createWeatherProviderFromEnvironment(environment) {
  const apiUrl = environment.WEATHER_API_URL?.trim();
  if (!apiUrl) return null;
  return createOpenMeteoProvider({ apiUrl, apiKey: environment.WEATHER_API_KEY?.trim() });
}
