import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChoicePicker from '../../components/ChoicePicker';
import KeyboardScreen from '../../components/KeyboardScreen';
import Logo from '../../components/Logo';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { COLORS, SPACING } from '../../constants/theme';
import { useWebsiteUrl } from '../../hooks/account/useWebsiteUrl';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import SignInForm from './SignInForm';

export default function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { locale } = usePreferences();
  const { openUrl, preferences, account } = useServices();
  const signOutReason = account.getSignOutReason();
  const getWebsiteUrl = useWebsiteUrl();
  return (
    <KeyboardScreen>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.banner}>
          <Logo size={76} />
          <AppText variant="statistic" role="heading" color={COLORS.lime}>
            {t('common.appName')}
          </AppText>
          <AppText variant="secondary" color={COLORS.tint}>
            {t('signIn.tagline')}
          </AppText>
        </View>
        <View style={styles.form}>
          {signOutReason ? <Banner message={t(`errors.${signOutReason}`)} /> : null}
          <SignInForm />
          <Button
            label={t('signIn.forgotPassword')}
            variant="text"
            isCompact
            onPress={() => openUrl(getWebsiteUrl('reset'))}
          />

          <Button
            label={t('signIn.register')}
            icon="open-outline"
            variant="secondary"
            onPress={() => openUrl(getWebsiteUrl('register'))}
          />
          <ChoicePicker
            label={t('settings.language')}
            isLabelHidden
            options={LANGUAGE_OPTIONS}
            value={locale}
            onChange={preferences.chooseSignInLocale}
            style={styles.languages}
          />
        </View>
      </ScrollView>
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: COLORS.header },
  content: { flexGrow: 1 },
  banner: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    padding: SPACING.large,
    borderBottomLeftRadius: 40,
    borderBottomRightRadius: 40,
    backgroundColor: COLORS.header,
  },
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.large,
  },

  languages: { alignSelf: 'center', marginTop: SPACING.small },
});
