/**
 * The pixels whose centres lie in any of `shapes`, as a map from each row to its runs of columns,
 * `[start, end)`. Pixel 0 has its south-west corner at `origin`, and `steps` is its size in degrees.
 */
export function rasterizeShapes(shapes, origin, steps) {
  const crossingsByRow = new Map();
  for (const ring of shapes.flat()) {
    const coordinates = ring.map(
      (value, index) => (value - origin[index % 2]) / steps[index % 2] - 0.5,
    );
    let [startX, startY] = coordinates.slice(-2);
    for (let index = 0; index < ring.length; index += 2) {
      const [endX, endY] = [coordinates[index], coordinates[index + 1]];
      for (let row = Math.ceil(Math.min(startY, endY)); row < Math.max(startY, endY); row++) {
        if (!crossingsByRow.has(row)) crossingsByRow.set(row, []);
        const column = Math.ceil(startX + ((row - startY) * (endX - startX)) / (endY - startY));
        crossingsByRow.get(row).push({ column, step: Math.sign(startY - endY) });
      }
      [startX, startY] = [endX, endY];
    }
  }
  const mask = new Map();
  for (const [row, crossings] of crossingsByRow) {
    crossings.sort((first, second) => first.column - second.column || second.step - first.step);
    const runs = [];
    let [winding, start] = [0, 0];
    for (const { column, step } of crossings) {
      if (winding === 0) start = column;
      winding += step;
      if (winding === 0 && column > start) runs.push([start, column]);
    }
    if (runs.length > 0) mask.set(row, runs);
  }
  return mask;
}
