import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { decodeReadingChunk, encodeReadingChunks } from './chunks.js';

function createSeries(readings) {
  const createColumn = (getValue) => Float64Array.from(readings, getValue);
  return {
    times: createColumn(({ timeMs }) => timeMs),
    values: createColumn(({ value }) => value + 0),
    longitudes: createColumn(({ position }) => position?.[0] ?? NaN),
    latitudes: createColumn(({ position }) => position?.[1] ?? NaN),
  };
}

test('a chunk returns its readings sorted by time and otherwise unchanged', () => {
  const degrees = (limit) =>
    fc.bigInt(-limit * 10n ** 8n, limit * 10n ** 8n).map((steps) => Number(steps) / 1e8);
  const reading = fc.record({
    timeMs: fc.integer().map((seconds) => seconds * 1001),
    value: fc.double({ noNaN: true, noDefaultInfinity: true }),
    position: fc.option(fc.tuple(degrees(180n), degrees(90n))),
  });
  const property = fc.property(fc.array(reading, { minLength: 1, maxLength: 40 }), (readings) => {
    const [chunk] = encodeReadingChunks(createSeries(readings));
    const expected = createSeries(
      readings.toSorted((first, second) => first.timeMs - second.timeMs),
    );
    assert.deepEqual(decodeReadingChunk(chunk.payload), expected);
    assert.deepEqual([chunk.firstMs, chunk.lastMs], [expected.times[0], expected.times.at(-1)]);
  });
  fc.assert(property, { seed: 1 });
});

test('a chunk closes at 16,384 readings', () => {
  const series = createSeries(Array.from({ length: 40000 }, (_, timeMs) => ({ timeMs, value: 1 })));
  assert.deepEqual(
    encodeReadingChunks(series).map((chunk) => chunk.readingCount),
    [16384, 16384, 7232],
  );
});

test('a chunk of long numbers closes at 900 KB without losing a reading', () => {
  const readings = Array.from({ length: 16384 }, (_, index) => ({
    timeMs: index * 86400001,
    value: -Math.PI * 1e-100,
    position: index % 2 ? [170, 80] : [-170, -80],
  }));
  const chunks = encodeReadingChunks(createSeries(readings));
  assert.equal(chunks.length, 2);
  assert.ok(chunks.every(({ payload }) => payload.length <= 900000));
  assert.equal(
    sum(chunks, ({ payload }) => decodeReadingChunk(payload).values.length),
    16384,
  );
});
