export const spatialColors = {
  position: '#2563EB',
  outline: '#FFFFFF',
};
