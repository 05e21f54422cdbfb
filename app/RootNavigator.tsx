import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_TRANSITION_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Dock } from './Dock';
import { navigationRef } from './navigationRef';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const SLIDE = { animation: 'timing', config: { duration: SCREEN_TRANSITION_MS } } as const;

function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }}>
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export function RootNavigator({ onReady }: { onReady(): void }) {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
    cardStyleInterpolator: CardStyleInterpolators.forHorizontalIOS,
    transitionSpec: { open: SLIDE, close: SLIDE },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="tabs" component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
