import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import LoadingState from '../components/LoadingState';
import { useAuth } from '../hooks/account/useAuth';
import { usePreferences } from '../hooks/usePreferences';
import SignInScreen from '../screens/Account/SignInScreen';
import { LINKING, clearAddress } from './linking';
import MainNavigator from './MainNavigator';
import { NAVIGATION_THEME } from './navigationOptions';
import SessionProvider from './SessionProvider';

export default function RootNavigator() {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { isLoaded, locale } = usePreferences();

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  const uid = user?.uid;
  useEffect(() => (uid ? clearAddress : undefined), [uid]);

  if (!isLoaded || user === undefined) return <LoadingState />;
  if (!user) return <SignInScreen />;
  const formatDocumentTitle = (options) =>
    [options?.title, t('common.appName')].filter(Boolean).join(' · ');
  return (
    <SessionProvider key={user.uid} user={user}>
      <NavigationContainer
        theme={NAVIGATION_THEME}
        linking={LINKING}
        documentTitle={{ formatter: formatDocumentTitle }}
      >
        <MainNavigator />
      </NavigationContainer>
    </SessionProvider>
  );
}
