import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, SPACING, TOUCH_TARGET } from '../constants/theme';
import Icon from './Icon';
import InputGroup, { INPUT_STYLE } from './InputGroup';

/** `trailing` is an element inside the right edge; other props go to TextInput. */
export default function TextField({ label, hint, error, icon, trailing, style, ...inputProps }) {
  return (
    <InputGroup label={label} hint={hint} error={error} style={style}>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={COLORS.secondary}
          maxFontSizeMultiplier={1.6}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            icon && styles.withIcon,
            trailing && styles.withTrailing,
            error && styles.invalid,
          ]}
          {...inputProps}
        />
        {icon ? <Icon name={icon} color={COLORS.secondary} style={styles.icon} /> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  // Below 16 points, Safari on iOS zooms the page when the input takes focus.
  input: { ...INPUT_STYLE, fontSize: 16, color: COLORS.text, outlineColor: COLORS.primary },
  multiline: { minHeight: 104, paddingVertical: SPACING.medium, textAlignVertical: 'top' },
  withIcon: { paddingLeft: 42 },
  withTrailing: { paddingRight: TOUCH_TARGET + SPACING.tiny },
  invalid: { borderColor: COLORS.error },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 2, minWidth: TOUCH_TARGET, alignItems: 'center' },
});
