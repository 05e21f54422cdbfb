import { t } from 'i18next';
import { useState } from 'react';

import { showSnackbar } from '@/components/ui/Snackbar';
import { insertPage, removePage, rotatePageClockwise } from '@/domain/pageList';
import type { SourcePage } from '@/domain/sourcePages';

export type PageList = ReturnType<typeof usePageList>;

/** The pages of a PageGrid, in output order, and the edits that the grid makes to them. */
export function usePageList(initialPages: SourcePage[] | (() => SourcePage[]) = []) {
  const [pages, setPages] = useState(initialPages);
  return {
    pages,
    setPages,
    movePage(page: SourcePage, toIndex: number) {
      setPages((current) => insertPage(current, page, toIndex));
    },
    rotatePage(page: SourcePage) {
      setPages((current) => rotatePageClockwise(current, page));
    },
    /** Offers Undo in a snackbar. */
    deletePage(page: SourcePage) {
      const index = pages.indexOf(page);
      setPages((current) => removePage(current, page));
      showSnackbar({
        message: t('pageGrid.deleted', { number: index + 1 }),
        action: {
          label: t('common.undo'),
          onPress: () => setPages((current) => insertPage(current, page, index)),
        },
      });
    },
  };
}
