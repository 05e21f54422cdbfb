import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { dismissActionSnackbar } from '@/components/ui/Snackbar';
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
  const routeCount = useRef(1);

  // A closing screen may leave its Undo to the screen below, as the viewer does after a delete.
  function dismissSnackbarOnPush(state?: NavigationState) {
    const nextRouteCount = state?.routes.length ?? 1;
    if (nextRouteCount > routeCount.current) dismissActionSnackbar();
    routeCount.current = nextRouteCount;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onReady={onReady}
      onStateChange={dismissSnackbarOnPush}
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
