import { Fragment, type ReactNode } from 'react';
import { create } from 'zustand';

/** Closes the sheet and resolves its promise: with a value for an answer, without for a dismissal. */
export type CloseSheet<Value> = (value?: Value) => void;

const useSheetStore = create<{ sheets: { key: number; element: ReactNode }[] }>(() => ({
  sheets: [],
}));
let nextKey = 0;

/**
 * Shows the Sheet that `renderSheet` returns, so that a flow can await the user's answer.
 * It renders outside the navigator: pass it what it needs from the current route.
 */
export function showSheet<Value>(
  renderSheet: (close: CloseSheet<Value>) => ReactNode,
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const key = nextKey++;
    const element = renderSheet((value) => {
      useSheetStore.setState(({ sheets }) => ({
        sheets: sheets.filter((sheet) => sheet.key !== key),
      }));
      resolve(value);
    });
    useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, { key, element }] }));
  });
}

export function removeAllSheets(): void {
  useSheetStore.setState({ sheets: [] });
}

export function SheetHost() {
  const sheets = useSheetStore((state) => state.sheets);
  return sheets.map(({ key, element }) => <Fragment key={key}>{element}</Fragment>);
}
