// Each operation reads `values` at `slots`, skips NaN, and gives NaN if nothing is left.

export function addValues(values, slots) {
  let total = NaN;
  for (let index = 0; index < slots.length; index++) {
    const value = values[slots[index]];
    if (!Number.isNaN(value)) total = (total || 0) + value;
  }
  // Removes the binary error of sums such as 32 × 0.381.
  return Math.round(total * 1e9) / 1e9;
}

/** The largest value, or with a `sign` of -1 the smallest. */
export function findExtreme(values, slots, sign = 1) {
  let extreme = NaN;
  for (let index = 0; index < slots.length; index++) {
    const value = values[slots[index]];
    if (Number.isNaN(extreme) || sign * value > sign * extreme) extreme = value;
  }
  return extreme;
}

/** The mean by the weights at `weightSlots`, or the plain mean while none is positive. */
export function averageValues(values, slots, weightSlots) {
  let count = 0;
  let total = 0;
  let weightTotal = 0;
  let weightedTotal = 0;
  for (let index = 0; index < slots.length; index++) {
    const value = values[slots[index]];
    if (Number.isNaN(value)) continue;
    const weight = values[weightSlots[index]] || 0;
    count++;
    total += value;
    weightTotal += weight;
    weightedTotal += weight * value;
  }
  return weightTotal > 0 ? weightedTotal / weightTotal : total / count;
}

/** The first value, or zero while the second, a work state, is off. */
export function gateValue(values, slots) {
  return values[slots[1]] === 0 ? 0 : values[slots[0]];
}

/** One section's two bits of a condensed work state. */
export function readStateBits(values, slots, shift) {
  const states = values[slots[0]];
  return Number.isNaN(states) ? NaN : (states >> shift) & 0b11;
}

/** Channels beyond this share bits, which costs needless steps but no accuracy. */
const MASK_BIT_COUNT = 30;

/**
 * The values of one record, each in a slot of one array: a channel's logged value, a constant, or
 * the result of a step over earlier slots. A slot's mask has a bit for each channel that it depends
 * on, so `runSteps` can skip the steps that a record does not change.
 */
export function createValueGraph() {
  const initialValues = [];
  const steps = [];
  const slotsByChannel = new Map();
  const operandSlots = new Set();
  const slotMasks = [];
  function addSlot(value = NaN, mask = 0) {
    slotMasks.push(mask);
    return initialValues.push(value) - 1;
  }
  return {
    addSlot,
    getChannelSlot(channel) {
      if (!slotsByChannel.has(channel))
        slotsByChannel.set(channel, addSlot(NaN, 1 << (slotsByChannel.size % MASK_BIT_COUNT)));
      return slotsByChannel.get(channel);
    },
    addStep(operation, slots, parameter) {
      for (const slot of slots) operandSlots.add(slot);
      const inputSlots = Array.isArray(parameter) ? [...slots, ...parameter] : slots;
      const mask = inputSlots.reduce((bits, slot) => bits | slotMasks[slot], 0);
      steps.push({ operation, slots, parameter, mask, resultSlot: addSlot(NaN, mask) });
      return steps.at(-1).resultSlot;
    },
    isOperand: (slot) => operandSlots.has(slot),
    createValues: () => Float64Array.from(initialValues),
    slotMasks,
    runSteps(values, changedMask) {
      for (let index = 0; index < steps.length; index++) {
        const { operation, slots, parameter, mask, resultSlot } = steps[index];
        if (changedMask === undefined || mask & changedMask)
          values[resultSlot] = operation(values, slots, parameter);
      }
    },
  };
}
