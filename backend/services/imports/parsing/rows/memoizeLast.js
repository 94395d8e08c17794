/** Consecutive rows mostly share their labels, date and offset. */
export function memoizeLast(compute) {
  let lastInput = Symbol('no input');
  let lastResult = NaN;
  return (input) => {
    if (input !== lastInput) {
      lastResult = compute(input);
      lastInput = input;
    }
    return lastResult;
  };
}
