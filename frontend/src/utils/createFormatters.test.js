import { createFormatters } from './createFormatters';

const english = createFormatters({ locale: 'en', unitSystem: 'metric' });
const hungarian = createFormatters({ locale: 'hu', unitSystem: 'metric' });
const imperial = createFormatters({ locale: 'en', unitSystem: 'imperial' });

test.each([
  [0.03618, '0.0362'],
  [78.050355, '78.05'],
  [60692.36, '60,692'],
  [-0, '0'],
  [NaN, '–'],
  [null, '–'],
])('formats %p as %p', (value, expected) => {
  expect(english.formatNumber(value)).toBe(expected);
});

test('a value that rounds to zero has no sign, and a missing one is not converted to a number', () => {
  expect(english.formatNumber(-0.2, 0)).toBe('0');
  expect(imperial.formatQuantity(null, '°C')).toBe('–');
});

test('quantities follow the language and the unit system', () => {
  expect(hungarian.formatArea(12.345)).toBe('12,35\u00A0ha');
  expect(imperial.formatArea(12)).toBe('29.65\u00A0ac');
  expect(imperial.formatQuantity(20, '°C')).toBe('68\u00A0°F');
  expect([english, imperial].map(({ formatDistance }) => formatDistance(1609))).toEqual([
    '1.6\u00A0km',
    '1\u00A0mi',
  ]);
});

test('an entered quantity keeps three decimals only in its own unit', () => {
  expect(english.formatEnteredQuantity(474.125, 't')).toBe('474.125\u00A0t');
  expect(imperial.formatEnteredQuantity(474, 't')).toBe('522.5\u00A0US ton');
  expect(imperial.formatEnteredQuantity(150, 'kg/ha')).toBe('133.8\u00A0lb/ac');
});

test('times are shown in the given zone', () => {
  const timeMs = Date.parse('2026-06-30T22:30:00Z');
  expect(hungarian.formatDateTime(timeMs, 'Europe/Budapest')).toBe('2026. júl. 1. 00:30');
  expect(english.formatDateTime(timeMs, 'America/Chicago')).toBe('30 Jun 2026, 17:30');
});
