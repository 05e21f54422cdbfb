import TextRecognition from '@react-native-ml-kit/text-recognition';

import { createOcrService } from '@/adapters/ocr';

const URI = 'file:///cache/page.jpg';
const recognize = jest.spyOn(TextRecognition, 'recognize');

test('recognizeText returns the text of the Devanagari model', async () => {
  recognize.mockResolvedValue({ text: 'नाम Name', blocks: [] });
  expect(await createOcrService().recognizeText(URI)).toBe('नाम Name');
  expect(recognize).toHaveBeenCalledWith(URI, 'Devanagari');
});

test('recognizeText maps a native error to ocrFailed', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  await expect(createOcrService().recognizeText(URI)).rejects.toMatchObject({ code: 'ocrFailed' });
});
