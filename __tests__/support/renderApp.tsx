import AsyncStorage from '@react-native-async-storage/async-storage';
import { StackActions } from '@react-navigation/native';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigationRef';
import { dismissSnackbar } from '@/components/ui/Snackbar';
import type { StackParamList } from '@/constants/routes';
import type { Services } from '@/services';
import { loadSettings, updateSettings } from '@/stores/settings';

/** The tab navigator updates its state this long after a transition ends. */
const TAB_TRANSITION_DELAY_MS = 32;

let mockEngine: Services['engine'];

// The screens use the test's in-process engine, instead of one in a WebView.
jest.mock('@/services/engineClient', () => ({
  createEngineClient: () => ({
    run: mockEngine.run,
    subscribe: () => () => {},
    getHostKey: () => null,
  }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => AsyncStorage.clear());
afterEach(() => act(dismissSnackbar));

/** A pushed screen starts its transition in the next frame. */
async function waitForStackTransition(): Promise<void> {
  await act(() => new Promise(requestAnimationFrame));
}

async function waitForTabTransition(): Promise<void> {
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_DELAY_MS)));
}

/** Renders the whole app past its first run, and waits for Home. */
export async function renderApp(services: Services): Promise<void> {
  mockEngine = services.engine;
  await loadSettings('en');
  await updateSettings({});
  await render(<App services={services} />);
  await screen.findByText('Your files never leave this phone');
  await waitForTabTransition();
}

export async function openScreen<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
): Promise<void> {
  await act(() => navigationRef.dispatch(StackActions.push(name, params)));
  await waitForStackTransition();
}

/** Presses the last matching button, which is the one in the top sheet or screen. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.press(buttons[buttons.length - 1]);
  await waitForStackTransition();
}

export async function pressBack(): Promise<void> {
  await act(() => navigationRef.goBack());
}
