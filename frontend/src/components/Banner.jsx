import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES, TOUCH_TARGET } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `tone` is a key of TONES; `children` go under the message. */
export default function Banner({
  tone = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
  children,
}) {
  const { color, backgroundColor, icon: toneIcon } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="strong" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={color}>
            {message}
          </AppText>
        ) : null}
        {children}
        {onAction ? (
          <Touchable aria-label={actionLabel} onPress={() => onAction()} style={styles.action}>
            <AppText variant="label" color={color} style={styles.actionLabel}>
              {actionLabel}
            </AppText>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.small,
    padding: SPACING.medium,
    borderRadius: RADII.input,
  },
  body: { flex: 1, gap: SPACING.tiny },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginVertical: -10 },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
