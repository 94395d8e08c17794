const keepValue = (value) => value;

const SPEED_CONVERTERS = {
  'm/s': keepValue,
  'km/h': (value) => value / 3.6,
  'mp/h': (value) => value * 0.44704,
  kn: (value) => (value * 1852) / 3600,
};

/** Each hour key with its Open-Meteo variable, and a converter per unit the protocol can report. */
const MEASUREMENTS = {
  tempC: {
    variable: 'temperature_2m',
    converters: { '°C': keepValue, '°F': (value) => (value - 32) / 1.8 },
  },
  precipMm: {
    variable: 'precipitation',
    converters: { mm: keepValue, inch: (value) => value * 25.4 },
  },
  windMs: { variable: 'wind_speed_10m', converters: SPEED_CONVERTERS },
  windGustMs: { variable: 'wind_gusts_10m', converters: SPEED_CONVERTERS },
  humidityPct: { variable: 'relative_humidity_2m', converters: { '%': keepValue } },
};

export const HOURLY_VARIABLES = [
  ...Object.values(MEASUREMENTS).map(({ variable }) => variable),
  'weather_code',
  'is_day',
];

/** `time` is epoch seconds, or ISO 8601 wall time at the response's single UTC offset. */
function parseTime(time, utcOffsetSeconds = 0) {
  const timeMs =
    typeof time === 'number' ? time * 1000 : Date.parse(`${time}Z`) - utcOffsetSeconds * 1000;
  if (!Number.isFinite(timeMs)) throw new Error(`Weather response has an invalid time "${time}"`);
  return new Date(timeMs).toISOString();
}

function readMeasurement(body, { variable, converters }, index) {
  const value = body.hourly[variable]?.[index];
  if (!Number.isFinite(value)) return null;
  const unit = body.hourly_units?.[variable];
  // A response without units uses the requested ones.
  const convertValue = unit === undefined ? keepValue : converters[unit];
  if (!convertValue) throw new Error(`Weather response has unknown unit "${unit}" for ${variable}`);
  return Number(convertValue(value).toFixed(2));
}

/** Converts an Open-Meteo forecast body to hours in UTC and SI units, with null for no value. */
export function parseOpenMeteoResponse(body) {
  if (!Array.isArray(body?.hourly?.time)) throw new Error('Weather response has no hourly.time');

  return body.hourly.time.map((time, index) => {
    const hour = { time: parseTime(time, body.utc_offset_seconds) };
    for (const [key, measurement] of Object.entries(MEASUREMENTS)) {
      hour[key] = readMeasurement(body, measurement, index);
    }
    const weatherCode = body.hourly.weather_code?.[index];
    const dayFlag = body.hourly.is_day?.[index];
    hour.weatherCode = Number.isInteger(weatherCode) ? weatherCode : null;
    hour.isDay = Number.isInteger(dayFlag) ? dayFlag === 1 : null;
    return hour;
  });
}
