import { useState } from 'react';

import type { PdfSource } from '@/domain/files';
import type { Rect, Size } from '@/domain/geometry';

import { getSignatureAnchor, getSignatureRect, type SignatureAnchor } from '../signatureAnchor';

export type SignaturePlacement = NonNullable<ReturnType<typeof useSignaturePlacement>>;

/** Where the signature goes. The position survives a new drawing, page or PDF. */
export function useSignaturePlacement(
  pdf: PdfSource | undefined,
  image: (Size & { uri: string }) | undefined,
) {
  const [chosenPage, setChosenPage] = useState<{ sourceId: string; pageIndex: number }>();
  const [anchor, setAnchor] = useState<SignatureAnchor>();
  const [isOnEveryPage, setIsOnEveryPage] = useState(false);
  if (!pdf || !image) return undefined;

  const pageIndex = chosenPage?.sourceId === pdf.id ? chosenPage.pageIndex : 0;
  return {
    pdf,
    imageUri: image.uri,
    pageIndex,
    setPageIndex: (index: number) => setChosenPage({ sourceId: pdf.id, pageIndex: index }),
    isOnEveryPage,
    setIsOnEveryPage,
    getRect: (index: number) => getSignatureRect(anchor, pdf.pageSizes[index], image),
    setRect: (rect: Rect) => setAnchor(getSignatureAnchor(rect, pdf.pageSizes[pageIndex])),
    signedPageIndexes: isOnEveryPage ? [...pdf.pageSizes.keys()] : [pageIndex],
  };
}
