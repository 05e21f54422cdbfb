import { fireEvent, render, screen } from '@testing-library/react-native';

import { StripPreview } from '@/features/photo/components/StripPreview';

async function renderAtHeight(height: number) {
  await render(<StripPreview lines={['Name']} />);
  await fireEvent(screen.root!, 'layout', { nativeEvent: { layout: { height } } });
}

test('StripPreview sizes its text from its height', async () => {
  await renderAtHeight(50);
  expect(screen.getByText('Name')).toHaveStyle({ fontSize: 31 });
});

test('StripPreview renders no text at height 0, since Android rejects fontSize 0', async () => {
  await renderAtHeight(0);
  expect(screen.queryByText('Name')).toBeNull();
});
