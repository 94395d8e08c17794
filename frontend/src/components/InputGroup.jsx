import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/theme';
import AppText from './AppText';

export const INPUT_STYLE = {
  minHeight: 48,
  paddingHorizontal: 14,
  borderRadius: RADII.input,
  borderWidth: 1.5,
  borderColor: COLORS.inputBorder,
  backgroundColor: COLORS.card,
};

/** A label above an input, and its error or hint beneath. */
export default function InputGroup({ label, hint, error, style, children }) {
  return (
    <View style={[styles.group, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText variant="secondary" role="alert" color={COLORS.error}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
