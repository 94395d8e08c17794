import { buildBlockTree, computeBlockClasses } from '@barazda/core';
import { useMemo } from 'react';

// Outlives the views, so that switching between AR and 3D does not rebuild the tree.
const treesByGrid = new WeakMap();

function getBlockTree(grid, boundary) {
  if (treesByGrid.get(grid)?.boundary !== boundary) {
    treesByGrid.set(grid, { boundary, tree: buildBlockTree(grid, boundary) });
  }
  return treesByGrid.get(grid).tree;
}

export function useFieldBlocks({ field, grid, layer }) {
  const tree = getBlockTree(grid, field.boundary);
  const blockClasses = useMemo(() => computeBlockClasses(tree, layer?.classIndexes), [tree, layer]);
  return { tree, blockClasses };
}
