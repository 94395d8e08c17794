import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import Icon from './Icon';
import Touchable from './Touchable';

const SIZE = 60;
const INSET = 20;

/** Bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * INSET;

export default function FloatingAddButton({ label, onPress }) {
  const bottom = INSET + useBottomInset();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name="add" size={32} color={COLORS.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: INSET,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
    ...SHADOWS.floating,
  },
});
