import { act, render } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { TextField } from '@/components/ui/TextField';

const input = jest.mocked(
  TextInput.prototype as Record<'blur' | 'focus' | 'isFocused', () => boolean>,
);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  input.isFocused.mockReturnValue(true);
});

async function renderAutoFocused({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  await render(<TextField label="Name" autoFocus />);
  await act(() => jest.runOnlyPendingTimers());
}

test('TextField focuses again when autoFocus opened no keyboard', async () => {
  await renderAutoFocused({ isKeyboardVisible: false });
  expect(input.focus).toHaveBeenCalledTimes(1);
});

test('TextField leaves an open keyboard alone', async () => {
  await renderAutoFocused({ isKeyboardVisible: true });
  expect(input.blur).not.toHaveBeenCalled();
});

test('TextField does not take the focus back from another field', async () => {
  input.isFocused.mockReturnValue(false);
  await renderAutoFocused({ isKeyboardVisible: false });
  expect(input.focus).not.toHaveBeenCalled();
});

test('TextField blurs before it focuses for an error, so that Android scrolls to it', async () => {
  await render(<TextField label="Name" error="Type a name." />);
  expect(input.blur.mock.invocationCallOrder[0]).toBeLessThan(
    input.focus.mock.invocationCallOrder[0],
  );
});
