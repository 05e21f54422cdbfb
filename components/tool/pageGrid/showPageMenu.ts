import { t } from 'i18next';

import { showMenu, type MenuOption } from '@/components/ui/dialogs';
import { promptText } from '@/components/ui/promptText';
import { parseInteger } from '@/domain/digits';
import type { SourcePage } from '@/domain/sourcePages';

import type { PageList } from './usePageList';

/** An entry of a page's menu; `value` runs when it is chosen. */
export type PageAction = MenuOption<() => void>;

async function promptPosition(page: SourcePage, list: PageList) {
  const pageCount = list.pages.length;
  const text = await promptText({
    title: t('pageGrid.moveTo'),
    label: t('pageGrid.position', { total: pageCount }),
    submitLabel: t('pageGrid.move'),
    keyboardType: 'number-pad',
    validate: (typed) =>
      parseInteger(typed, 1, pageCount)
        ? undefined
        : t('pageGrid.positionInvalid', { total: pageCount }),
  });
  const pageNumber = text && parseInteger(text, 1, pageCount);
  if (pageNumber) list.movePage(page, pageNumber - 1);
}

/** The button alternative to dragging `page`, after the tool's own `extraActions`. */
export async function showPageMenu(page: SourcePage, list: PageList, extraActions: PageAction[]) {
  const index = list.pages.indexOf(page);
  const pageCount = list.pages.length;
  const options = [...extraActions];
  if (index > 0) {
    const value = () => list.movePage(page, index - 1);
    options.push({ icon: 'arrow-left', title: t('pageGrid.moveEarlier'), value });
  }
  if (index < pageCount - 1) {
    const value = () => list.movePage(page, index + 1);
    options.push({ icon: 'arrow-right', title: t('pageGrid.moveLater'), value });
  }
  if (pageCount > 2) {
    const value = () => promptPosition(page, list);
    options.push({ icon: 'numeric', title: t('pageGrid.moveTo'), value });
  }
  const value = () => list.deletePage(page);
  options.push({ icon: 'trash-can-outline', tone: 'error', title: t('common.delete'), value });

  const title = t('common.pageOf', { number: index + 1, total: pageCount });
  const runAction = await showMenu({ title, options });
  runAction?.();
}
