import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceEventEmitter, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };
const WINDOW_HEIGHT = 640;
const KEYBOARD_HEIGHT = 300;

async function renderWithKeyboard(footer?: ReactNode) {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen header={null} footer={footer}>
        <View />
      </Screen>
    </SafeAreaInsetsContext>,
  );
  const layout = { y: 0, height: WINDOW_HEIGHT };
  await fireEvent(screen.root!, 'layout', { nativeEvent: { layout }, persist: () => {} });
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

test('Screen ends its content at the keyboard', async () => {
  await renderWithKeyboard();
  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('Screen leaves no gap for the navigation bar between its footer and the keyboard', async () => {
  await renderWithKeyboard(<View />);
  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom });
});
