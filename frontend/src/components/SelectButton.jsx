import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import { INPUT_STYLE } from './InputGroup';
import Touchable from './Touchable';

/** Looks like an input, shows the current choice as `text` or `valueIcon`, and opens a picker. */
export default function SelectButton({
  label,
  text,
  valueIcon,
  icon = 'chevron-down',
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={`${label}: ${text}`} style={[styles.button, style]} {...touchableProps}>
      {valueIcon ? (
        <Icon name={valueIcon} />
      ) : (
        <AppText numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
      )}
      <Icon name={icon} size={18} color={COLORS.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...INPUT_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingRight: SPACING.small,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
