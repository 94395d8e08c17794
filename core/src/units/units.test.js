import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUnitConverter } from './convertUnit.js';
import { getDisplayConversion, isKnownUnit, normalizeUnit, parseNumberInput } from './index.js';
import { UNIT_DEFINITIONS } from './unitDefinitions.js';

test('normalizeUnit recognises the spellings of machine and logger exports', () => {
  const spellingsByUnit = {
    't/ha': ['tonne/ha', 'T/HA', 't ha-1', 't1ha-1', 'Mg ha⁻¹', 'tonnes per hectare'],
    'kg/ha': ['kg /ha ', 'kg·ha^-1'],
    '°C': ['Deg C', 'degC', 'ºC', '℃', 'C'],
    'km/h': ['kph', 'km1hr-1', 'km/óra'],
    'm/s': ['meters/second', 'm s-1'],
    'bu/ac': ['bu1ac-1', 'bushels/acre'],
    'lb/ac': ['lb1ac-1'],
    'US ton/ac': ['ton1ac-1'],
    'kW/m²': ['kW/m^2'],
    '%': ['prcnt'],
    ft: ['Ft'],
  };
  for (const [expected, spellings] of Object.entries(spellingsByUnit)) {
    for (const spelling of spellings) assert.equal(normalizeUnit(spelling), expected, spelling);
  }
});

test('an unknown unit is trimmed, keeps its case and is displayed unchanged', () => {
  for (const unit of ['mS/m', 'mg/ha', 'ms', 'constructor', '']) {
    assert.equal(isKnownUnit(unit), false, unit);
    const conversion = getDisplayConversion(` ${unit} `, 'imperial');
    assert.deepEqual([conversion.unit, conversion.convert(3), conversion.invert(3)], [unit, 3, 3]);
  }
});

test('getDisplayConversion matches published conversion factors', () => {
  const cases = [
    [1, 'ha', 'imperial', '2.4711 ac'],
    [25.4, 'mm', 'imperial', '1.0000 in'],
    [100, '°C', 'imperial', '212.0000 °F'],
    [-40, 'Deg F', 'metric', '-40.0000 °C'],
    [10, 'm/s', 'imperial', '22.3694 mph'],
    [1, 't/ha', 'imperial', '0.4461 US ton/ac'],
    [1, 'lb1ac-1', 'metric', '1.1209 kg/ha'],
    [1, 'seeds1ac-1', 'metric', '2.4711 seeds/ha'],
    [100, 'l/ha', 'imperial', '10.6907 gal/ac'],
    [7, 'tonne/ha', 'metric', '7.0000 t/ha'],
  ];
  for (const [value, unit, unitSystem, expected] of cases) {
    const conversion = getDisplayConversion(unit, unitSystem);
    assert.equal(`${conversion.convert(value).toFixed(4)} ${conversion.unit}`, expected);
  }
});

test('invert reverses convert for every unit', () => {
  for (const { symbol } of UNIT_DEFINITIONS) {
    for (const unitSystem of ['metric', 'imperial']) {
      const { convert, invert } = getDisplayConversion(symbol, unitSystem);
      assert.ok(Math.abs(invert(convert(12.5)) - 12.5) < 1e-9, `${symbol} in ${unitSystem}`);
    }
  }
});

test('bushels are never converted to a mass', () => {
  assert.equal(getDisplayConversion('bu/ac', 'metric').unit, 'bu/ac');
  assert.throws(() => createUnitConverter('bu/ac', 't/ha'), RangeError);
});

test('parseNumberInput reads unambiguous text alike in both languages', () => {
  const inputs = [
    '1,5',
    ' 1.5 ',
    '-,5',
    '12 500,25',
    '3,',
    '0,125',
    '1.000,5',
    '1,000.5',
    '1,250,000',
    ' ',
  ];
  for (const locale of ['en', 'hu']) {
    assert.deepEqual(
      inputs.map((text) => parseNumberInput(text, locale).value),
      [1.5, 1.5, -0.5, 12500.25, 3, 0.125, 1000.5, 1000.5, 1250000, undefined],
    );
    for (const text of ['1,2,3', '1 5', '0x10', '1e3', '2 kg', '1,000,5']) {
      assert.deepEqual(parseNumberInput(text, locale), {
        value: NaN,
        reason: 'invalidNumberInput',
      });
    }
  }
});

test('parseNumberInput settles a mark before three digits by language, or refuses it', () => {
  const ambiguous = { value: NaN, reason: 'ambiguousNumberInput' };
  assert.deepEqual(parseNumberInput('32,375', 'en'), { value: 32375 });
  assert.deepEqual(parseNumberInput('32.375', 'en'), { value: 32.375 });
  assert.deepEqual(parseNumberInput('32,375', 'hu'), { value: 32.375 });
  assert.deepEqual(parseNumberInput('32.375', 'hu'), ambiguous);
  assert.deepEqual(parseNumberInput('1,125', 'en', ','), ambiguous);
});
