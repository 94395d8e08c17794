import assert from 'node:assert/strict';
import { test } from 'node:test';
import { memoizeByObject } from './memoizeByObject.js';

test('a result is computed again only for another object or key', (context) => {
  const multiply = context.mock.fn(({ value }, factor) => value * factor);
  const getProduct = memoizeByObject(multiply, (factor) => factor);
  const [two, three] = [{ value: 2 }, { value: 3 }];
  assert.deepEqual(
    [getProduct(two, 5), getProduct(three, 5), getProduct(two, 5), getProduct(two, 7)],
    [10, 15, 10, 14],
  );
  assert.equal(multiply.mock.callCount(), 3);
});
