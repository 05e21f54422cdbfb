import { useState } from 'react';

import { getPageKey } from '@/domain/pageList';
import type { SourcePage } from '@/domain/sourcePages';

export type PageSelection = ReturnType<typeof usePageSelection>;

/** Which of `pages` are selected. A page that leaves `pages` is no longer in `selectedPages`. */
export function usePageSelection(pages: SourcePage[], { startsSelected = false } = {}) {
  // Exceptions to a default, so that `startsSelected` also covers pages that arrive later.
  const [state, setState] = useState({ byDefault: startsSelected, toggled: new Set<string>() });
  const isSelected = (page: SourcePage) => state.byDefault !== state.toggled.has(getPageKey(page));
  return {
    /** In the order of `pages`. */
    selectedPages: pages.filter(isSelected),
    isSelected,
    togglePage(page: SourcePage) {
      setState((current) => {
        const toggled = new Set(current.toggled);
        if (!toggled.delete(getPageKey(page))) toggled.add(getPageKey(page));
        return { ...current, toggled };
      });
    },
    setAllSelected(areSelected: boolean) {
      setState({ byDefault: areSelected, toggled: new Set() });
    },
  };
}
