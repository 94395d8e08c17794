import { buildBlockTree, computeBlockClasses, memoizeByObject } from '@barazda/core';
import { useMemo } from 'react';

// Outlives the views, so that switching between AR and 3D does not rebuild the tree.
const getBlockTree = memoizeByObject(buildBlockTree, (boundary) => boundary);

export function useFieldBlocks({ field, grid, layer }) {
  const tree = getBlockTree(grid, field.boundary);
  const blockClasses = useMemo(() => computeBlockClasses(tree, layer?.classIndexes), [tree, layer]);
  return { tree, blockClasses };
}
