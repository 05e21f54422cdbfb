import '@/locales';

import { render } from '@testing-library/react-native';

import { SignatureCanvas } from '@/components/tool/signature/SignatureCanvas';
import { SignaturePad } from '@/components/tool/signature/SignaturePad';
import { EMPTY_SIGNATURE } from '@/domain/signature';

jest.mock('@/components/tool/signature/SignatureCanvas', () => ({ SignatureCanvas: jest.fn() }));

test('SignaturePad keeps two strokes that end before the next render', async () => {
  const strokes = [[{ x: 1, y: 1 }], [{ x: 2, y: 2 }]];
  let signature = EMPTY_SIGNATURE;
  await render(
    <SignaturePad value={signature} onChange={(update) => (signature = update(signature))} />,
  );

  const [{ onStroke }] = jest.mocked(SignatureCanvas).mock.calls[0];
  strokes.forEach((stroke) => onStroke(stroke));

  expect(signature.strokes).toEqual(strokes);
});
