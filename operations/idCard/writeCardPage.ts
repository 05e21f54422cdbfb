import { getCardPage, type CardLayout, type CardPage } from '@/domain/cardLayout';
import type { SizeLimit } from '@/domain/compressGoal';
import { PDF_MIME, type ImageSource, type OutputMime, type ResultFile } from '@/domain/files';
import { POINTS_PER_INCH, type Size } from '@/domain/geometry';

import { silenceProgress, type OperationContext } from '../context';
import { withImage } from '../image/withImage';
import { writePdf } from '../pdf/assemblePages';
import { encodePageImage, MAX_PAGE_SIDE_PX, PAGE_BOUNDS_PX } from '../pdf/prepareImage';
import { renderPdfPage } from '../pdf/renderPdfPage';

/** Above the usual 300, for the small print and the dense QR code of a card. */
const CARD_DPI = 400;
/** The rendered page is encoded again, so this generation must lose almost nothing. */
const RENDER_QUALITY = 95;

export interface CardPageOptions {
  layout: CardLayout;
  mime: OutputMime;
  limit?: SizeLimit;
}

/** A result without a name, which follows the card type. */
export type CardFile = Omit<ResultFile, 'name'>;

function encodeSide(side: ImageSource, sizePt: Size, context: OperationContext) {
  const scale = CARD_DPI / POINTS_PER_INCH;
  const bounds = { width: sizePt.width * scale, height: sizePt.height * scale };
  return withImage(context.services.images.decode(side, bounds), (image) =>
    encodePageImage(image, {}, context),
  );
}

async function writeCardPdf(
  sides: ImageSource[],
  { size, rects }: CardPage,
  limit: SizeLimit | undefined,
  context: OperationContext,
): Promise<CardFile> {
  const images = [];
  for (const [index, rect] of rects.entries()) {
    const { uri } = await encodeSide(sides[index], rect, context);
    images.push({ uri, rect });
  }
  const page = { kind: 'images', size, images, rotation: 0 } as const;
  return writePdf({ inputs: [], pages: [page] }, { name: 'ID_card', limit }, context);
}

/** Renders the PDF, so that both formats show the same page. Its DPI keeps the printed size. */
async function writeCardJpeg(
  sides: ImageSource[],
  page: CardPage,
  limit: SizeLimit | undefined,
  context: OperationContext,
): Promise<CardFile> {
  const pdf = await writeCardPdf(sides, page, undefined, silenceProgress(context));
  const options = {
    pageIndex: 0,
    dpi: CARD_DPI,
    maxSidePx: MAX_PAGE_SIDE_PX,
    quality: RENDER_QUALITY,
  };
  const { uri } = await renderPdfPage(pdf, options, context);
  return withImage(
    context.services.images.decode({ uri, format: 'jpeg' }, PAGE_BOUNDS_PX),
    (image) => {
      const dpi = (image.width / page.size.width) * POINTS_PER_INCH;
      return encodePageImage(image, { limit, dpi }, context);
    },
  );
}

/** Writes the cropped `sides`, front first, on one page. */
export function writeCardPage(
  sides: ImageSource[],
  { layout, mime, limit }: CardPageOptions,
  context: OperationContext,
): Promise<CardFile> {
  const writeFile = mime === PDF_MIME ? writeCardPdf : writeCardJpeg;
  return writeFile(sides, getCardPage(sides, layout), limit, context);
}
