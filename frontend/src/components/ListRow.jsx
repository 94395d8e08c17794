import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES, TOUCH_TARGET } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * `icon` is an Ionicon name or an element for the tinted container; `children` go under the
 * subtitle. With `onPress` the row is a button and `trailing` defaults to a chevron.
 */
export default function ListRow({
  icon,
  tone = 'success',
  title,
  subtitle,
  trailing,
  style,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const { color, backgroundColor } = TONES[tone];
  const hasChevron = trailing === undefined && containerProps.onPress;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? (
        <View style={[styles.iconContainer, { backgroundColor }]}>
          {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
        </View>
      ) : null}
      <View style={styles.body}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {children}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color={COLORS.secondary} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  iconContainer: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  body: { flex: 1 },
});
