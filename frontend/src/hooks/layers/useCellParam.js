import { findCellIndexById, getCell } from '@barazda/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `[cellIndex, selectCell]` for the route's `cellId`, with null for no cell. */
export function useCellParam(grid) {
  const navigation = useNavigation();
  const cellIndex = findCellIndexById(grid, useRoute().params.cellId);
  const selectCell = useCallback(
    (index) =>
      navigation.setParams({ cellId: index === null ? undefined : getCell(grid, index).cellId }),
    [navigation, grid],
  );
  return [cellIndex < 0 ? null : cellIndex, selectCell];
}
