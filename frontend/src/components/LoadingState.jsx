import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import AppText from './AppText';

export default function LoadingState({ label, style, children }) {
  const { t } = useTranslation();
  const text = label ?? t('common.loading');
  return (
    <View style={[styles.container, style]}>
      <ActivityIndicator size="large" color={COLORS.primary} aria-label={text} />
      <AppText variant="secondary">{text}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.large,
  },
});
