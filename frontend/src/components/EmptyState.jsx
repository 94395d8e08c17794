import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

export default function EmptyState({
  icon,
  tone = 'success',
  title,
  hint,
  actionLabel,
  onAction,
  style,
  children,
}) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} size={32} color={color} />
      </View>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="secondary" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {onAction ? (
        <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.large,
  },
  circle: {
    width: 70,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.small,
    borderRadius: RADII.pill,
  },
  text: { maxWidth: 380, textAlign: 'center' },
  action: { marginTop: SPACING.medium, paddingHorizontal: SPACING.large },
});
