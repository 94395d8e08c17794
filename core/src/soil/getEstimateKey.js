/** The key under Maps of the estimate for a catalogue metric. */
export const getEstimateKey = ({ source, key }) => `estimate:${source}:${key}`;
