import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import { INPUT_STYLE } from './InputGroup';
import Touchable from './Touchable';

/** Looks like an input, shows the current choice, and opens a picker. */
export default function SelectButton({
  label,
  text,
  icon = 'chevron-down',
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={`${label}: ${text}`} style={[styles.button, style]} {...touchableProps}>
      <AppText numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} size={18} color={COLORS.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...INPUT_STYLE, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flex: 1 },
});
