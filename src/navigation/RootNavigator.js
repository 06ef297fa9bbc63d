import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ModalHost } from '../components/ui/ModalHost';
import { useAccountSync } from '../hooks/account/useAccountSync';
import { useReminderScheduling } from '../hooks/bills/useReminderScheduling';
import { useChatSync } from '../hooks/chat/useChatSync';
import { usePushNotifications } from '../hooks/notifications/usePushNotifications';
import { useColors, useIsDarkMode } from '../theme';
import { AccessGate } from './AccessGate';
import { ActivityBars } from './ActivityBars';
import { linking } from './linking';
import { routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function RootStack() {
  useAccountSync();
  useChatSync();
  usePushNotifications();
  useReminderScheduling();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {routes.map(({ name, component, options, access, titleKey }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
          layout={({ children }) => (
            <AccessGate access={access} titleKey={titleKey}>
              {children}
            </AccessGate>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useIsDarkMode(),
    colors: { ...colors, card: colors.surface, notification: colors.badge },
  };

  return (
    <NavigationContainer theme={theme} linking={linking}>
      <ModalHost>
        <ActivityBars>
          <RootStack />
        </ActivityBars>
      </ModalHost>
    </NavigationContainer>
  );
}
