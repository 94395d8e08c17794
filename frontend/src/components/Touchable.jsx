import { Pressable } from 'react-native';
import { DISABLED_STYLE, PRESSED_STYLE } from '../constants/theme';

/** A Pressable with the app's pressed and disabled feedback. */
export default function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDisabled && DISABLED_STYLE]}
      {...pressableProps}
    />
  );
}
