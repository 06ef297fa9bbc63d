import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { MapScreen } from '../screens/catalog/MapScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { FavoritesScreen } from '../screens/favorites/FavoritesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { fonts, useColors } from '../theme';

const TAB_BAR_HEIGHT = 56;
const Tab = createBottomTabNavigator();

export const tabs = [
  { name: 'Home', path: '', component: HomeScreen, icon: 'home', titleKey: 'tabs.home' },
  { name: 'Map', path: 'map', component: MapScreen, icon: 'map', titleKey: 'tabs.map' },
  {
    name: 'Community',
    path: 'community',
    component: CommunityScreen,
    icon: 'people',
    titleKey: 'tabs.community',
  },
  {
    name: 'Favorites',
    path: 'favorites',
    component: FavoritesScreen,
    icon: 'heart',
    titleKey: 'tabs.favorites',
  },
  {
    name: 'Profile',
    path: 'profile',
    component: ProfileScreen,
    icon: 'person',
    titleKey: 'tabs.profile',
  },
];

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarLabelStyle: {
      fontFamily: fonts.semiBold,
      fontWeight: 'normal',
      fontSize: 10,
      marginHorizontal: -5,
      maxWidth: '125%',
    },
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {tabs.map(({ name, component, icon, titleKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
