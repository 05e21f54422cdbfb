import { writeBarcode } from '../device/zxing';
import { fillBackground, fillPath, strokePath, type Picture } from './drawing';

const QR_CODE_TEXT = 'https://example.com/admit-card?roll=0000000';

export async function createQrCodeImage(): Promise<Blob> {
  const { image, error } = await writeBarcode(QR_CODE_TEXT, { format: 'QRCode', scale: 20 });
  if (!image) throw new Error(`writeBarcode failed: ${error}`);
  return image;
}

/** Only an icon, so that opening a picker does not load the barcode library. */
export const qrCodeIcon: Picture = {
  width: 40,
  height: 30,
  draw(context) {
    fillBackground(context, this, '#ffffff', '#ffffff');
    strokePath(context, '#111111', 1.4, 'M10 5h7v7h-7zM23 5h7v7h-7zM10 18h7v7h-7z');
    fillPath(
      context,
      '#111111',
      'M12 7h3v3h-3zM25 7h3v3h-3zM12 20h3v3h-3zM22 17h3v3h-3zM28 17h3v3h-3zM25 20h3v3h-3zM22 23h3v3h-3zM28 23h3v3h-3z',
    );
  },
};
