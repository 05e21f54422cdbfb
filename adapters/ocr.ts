import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import { AppError } from '@/domain/errors';
import type { OcrService } from '@/services/recognition';

export function createOcrService(): OcrService {
  return {
    async recognizeText(uri) {
      try {
        // The Devanagari model also reads Latin script.
        const { text } = await TextRecognition.recognize(uri, TextRecognitionScript.DEVANAGARI);
        return text;
      } catch (error) {
        throw new AppError('ocrFailed', `text recognition failed for uri ${uri}`, { cause: error });
      }
    },
  };
}
