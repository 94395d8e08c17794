import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { COLORS, FONT_SIZES } from '../constants/theme';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useSession } from '../hooks/useSession';
import SettingsScreen from '../screens/Account/SettingsScreen';
import FieldsScreen from '../screens/Fields/FieldsScreen';
import ResultsScreen from '../screens/Results/ResultsScreen';
import TodayScreen from '../screens/Today/TodayScreen';
import { startResultsPrefetch } from '../services/results/startResultsPrefetch';
import { HEADER_OPTIONS } from './navigationOptions';

const TAB_BAR_HEIGHT = 58;
const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Fields', component: FieldsScreen, titleKey: 'tabs.fields', icon: 'map' },
  { name: 'Today', component: TodayScreen, titleKey: 'tabs.today', icon: 'today' },
  { name: 'Results', component: ResultsScreen, titleKey: 'tabs.results', icon: 'stats-chart' },
  { name: 'Settings', component: SettingsScreen, titleKey: 'tabs.settings', icon: 'settings' },
];

const SIDE_RAIL_OPTIONS = {
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarActiveTintColor: COLORS.primaryDark,
  tabBarInactiveTintColor: COLORS.label,
  tabBarActiveBackgroundColor: COLORS.tint,
};

export default function TabNavigator({ navigation }) {
  const { t } = useTranslation();
  const session = useSession();
  useEffect(() => startResultsPrefetch(session, navigation), [session, navigation]);
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER_OPTIONS,
        tabBarInactiveTintColor: COLORS.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: FONT_SIZES.caption, lineHeight: 16, fontWeight: '600' },
        ...(isWide
          ? SIDE_RAIL_OPTIONS
          : { tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom } }),
      }}
    >
      {TABS.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
