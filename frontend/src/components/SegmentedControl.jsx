import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, TOUCH_TARGET } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Tabs for `options` of { value, label, icon?, isDisabled? }. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? COLORS.onPrimary : COLORS.label;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon ? <Icon name={option.icon} size={17} color={color} /> : null}
              <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    minHeight: TOUCH_TARGET - 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 2,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: COLORS.primary },
  label: { flexShrink: 1 },
});
