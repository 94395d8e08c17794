import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { COLORS, FONT_SIZES } from '../constants/theme';
import FieldsScreen from '../screens/Fields/FieldsScreen';
import SettingsScreen from '../screens/Account/SettingsScreen';
import { HEADER_OPTIONS } from './navigationOptions';

const TAB_BAR_HEIGHT = 58;
const Tab = createBottomTabNavigator();

function createTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER_OPTIONS,
        tabBarInactiveTintColor: COLORS.secondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: { fontSize: FONT_SIZES.caption, lineHeight: 16, fontWeight: '600' },
      }}
    >
      <Tab.Screen
        name="Fields"
        component={FieldsScreen}
        options={createTabOptions(t('tabs.fields'), 'map')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
