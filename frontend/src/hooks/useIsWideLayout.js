import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_WIDTH } from '../constants/theme';

export function useIsWideLayout() {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}
