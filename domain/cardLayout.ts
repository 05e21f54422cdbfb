import { A4_SIZE_PT, convertMmToPt, fitInside, rotateSize, type Rect, type Size } from './geometry';

export const CARD_LAYOUTS = ['tight', 'cardSize', 'large'] as const;
export type CardLayout = (typeof CARD_LAYOUTS)[number];

/** The ID-1 format of ISO/IEC 7810. */
const CARD_SIZE_PT: Size = { width: convertMmToPt(85.6), height: convertMmToPt(54) };
export const CARD_ASPECT_RATIO = CARD_SIZE_PT.width / CARD_SIZE_PT.height;

/** A scanner's perspective correction leaves a card's aspect ratio a few percent off. */
const ASPECT_RATIO_TOLERANCE = 0.05;
const TIGHT_GAP_PT = convertMmToPt(4);
const CARD_SIZE_GAP_PT = convertMmToPt(12);
/** Clears the border that a printer cannot reach. */
const LARGE_MARGIN_PT = convertMmToPt(10);

/** In points. `rects` has one entry for each side. */
export interface CardPage {
  size: Size;
  rects: Rect[];
}

/** Whether `imageSize` has the shape of a standard card, in either orientation. */
export function isCardShaped({ width, height }: Size): boolean {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return Math.abs(aspectRatio / CARD_ASPECT_RATIO - 1) <= ASPECT_RATIO_TOLERANCE;
}

/** A card's real size in the image's orientation. Any other shape fits inside that, unstretched. */
function getPrintedSize(imageSize: Size): Size {
  const cardSize = rotateSize(CARD_SIZE_PT, imageSize.height > imageSize.width ? 90 : 0);
  const { width, height } = isCardShaped(imageSize) ? cardSize : fitInside(imageSize, cardSize);
  return { width, height };
}

function getStackSize(sizes: Size[], gap: number): Size {
  return {
    width: Math.max(...sizes.map(({ width }) => width)),
    height: sizes.reduce((total, { height }) => total + height, 0) + gap * (sizes.length - 1),
  };
}

function stackInCenter(sizes: Size[], gap: number, pageSize: Size): CardPage {
  let y = (pageSize.height - getStackSize(sizes, gap).height) / 2;
  const rects = sizes.map((size) => {
    const rect = { ...size, x: (pageSize.width - size.width) / 2, y };
    y += size.height + gap;
    return rect;
  });
  return { size: pageSize, rects };
}

function fitInHalfPage(size: Size, halfIndex: number): Rect {
  const halfHeight = A4_SIZE_PT.height / 2;
  return fitInside(size, {
    x: LARGE_MARGIN_PT,
    y: halfIndex * halfHeight + LARGE_MARGIN_PT,
    width: A4_SIZE_PT.width - 2 * LARGE_MARGIN_PT,
    height: halfHeight - 2 * LARGE_MARGIN_PT,
  });
}

/** Places one or two sides, front first, for the preview, the PDF and the JPG alike. */
export function getCardPage(imageSizes: Size[], layout: CardLayout): CardPage {
  const sizes = imageSizes.map(getPrintedSize);
  switch (layout) {
    case 'tight': {
      const { width, height } = getStackSize(sizes, TIGHT_GAP_PT);
      const pageSize = { width: width + 2 * TIGHT_GAP_PT, height: height + 2 * TIGHT_GAP_PT };
      return stackInCenter(sizes, TIGHT_GAP_PT, pageSize);
    }
    case 'cardSize':
      return stackInCenter(sizes, CARD_SIZE_GAP_PT, A4_SIZE_PT);
    case 'large':
      return { size: A4_SIZE_PT, rects: sizes.map(fitInHalfPage) };
  }
}
