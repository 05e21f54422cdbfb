import type { SourceKind } from '@/domain/files';

import { cardBack, cardFront, createMarksheet } from './documents';
import { photographPicture, type Picture } from './drawing';
import { createMarksheetPdf, createNoticePdf, noticeCover } from './pdfs';
import { portrait, signature } from './person';
import { createQrCodeImage, qrCodeIcon } from './qrCode';

export interface Sample {
  name: string;
  kind: SourceKind;
  title: string;
  detail: string;
  thumbnail: Picture;
  createBlob(): Promise<Blob>;
}

function definePhoto<Name extends string>(
  name: Name,
  title: string,
  picture: Picture,
  widthPx: number,
) {
  return {
    name,
    kind: 'image',
    title,
    detail: `${widthPx} × ${Math.round((widthPx * picture.height) / picture.width)}`,
    thumbnail: picture,
    createBlob: () => photographPicture(picture, widthPx),
  } as const;
}

export const SAMPLES = [
  definePhoto('portrait.jpg', 'Portrait', portrait, 3000),
  definePhoto('signature.jpg', 'Signature', signature, 2000),
  {
    name: 'marksheet.pdf',
    kind: 'pdf',
    title: 'Marksheet scan',
    detail: 'PDF, 2 pages',
    thumbnail: createMarksheet(10),
    createBlob: createMarksheetPdf,
  },
  {
    name: 'notice.pdf',
    kind: 'pdf',
    title: 'Text notice',
    detail: 'PDF, 6 pages',
    thumbnail: noticeCover,
    createBlob: createNoticePdf,
  },
  definePhoto('marksheet.jpg', 'Marksheet', createMarksheet(10), 1654),
  definePhoto('card-front.jpg', 'ID card, front', cardFront, 1712),
  definePhoto('card-back.jpg', 'ID card, back', cardBack, 1712),
  {
    name: 'qr-code.png',
    kind: 'image',
    title: 'QR code',
    detail: 'A link',
    thumbnail: qrCodeIcon,
    createBlob: createQrCodeImage,
  },
] as const satisfies Sample[];

export type SampleName = (typeof SAMPLES)[number]['name'];

export async function createSampleFile(name: string): Promise<File> {
  const sample = SAMPLES.find((candidate) => candidate.name === name);
  if (!sample) throw new Error(`name ${name} is not a sample`);
  return new File([await sample.createBlob()], name);
}
