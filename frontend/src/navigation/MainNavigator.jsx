import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import IconButton from '../components/IconButton';
import { useEntryDraftRecovery } from '../hooks/records/useEntryDraft';
import { useOfflineUpdates } from '../hooks/storage/useOfflineUpdates';
import { useQueueReplay } from '../hooks/sync/useQueueReplay';
import { useProfileSync } from '../hooks/account/useProfileSync';
import { HEADER_OPTIONS } from './navigationOptions';
import routes from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

export default function MainNavigator() {
  const { t } = useTranslation();
  useProfileSync();
  useQueueReplay();
  useOfflineUpdates();
  useEntryDraftRecovery();
  return (
    <Stack.Navigator
      screenOptions={({ navigation }) => ({
        ...HEADER_OPTIONS,
        headerBackButtonDisplayMode: 'minimal',
        headerBackButtonMenuEnabled: false,
        // The library's web button is 30 points wide and labelled in English.
        headerLeft: Platform.select({
          web: () => (
            <IconButton
              icon="arrow-back"
              variant="header"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          ),
        }),
      })}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false, title: t('tabs.fields') }}
      />
      {routes.map(({ name, component, titleKey, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), ...options }}
        />
      ))}
    </Stack.Navigator>
  );
}
