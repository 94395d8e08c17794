import { SELECTION_KEYS } from '@barazda/core';
import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns `[selection, setSelection]` for a layer selection that lives in the route's parameters,
 * so that a reload keeps it. `suffix` separates a screen's second selection from its first.
 */
export function useSelectionParams(suffix = '') {
  const navigation = useNavigation();
  const { params } = useRoute();
  const setSelection = (selection) =>
    navigation.setParams(
      Object.fromEntries(SELECTION_KEYS.map((key) => [key + suffix, selection[key]])),
    );
  return [
    Object.fromEntries(SELECTION_KEYS.map((key) => [key, params?.[key + suffix]])),
    setSelection,
  ];
}
