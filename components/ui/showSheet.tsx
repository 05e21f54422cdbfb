import { createContext, useContext, type ReactNode } from 'react';
import { create } from 'zustand';

/** Closes the sheet and resolves its promise: with a value for an answer, without for a dismissal. */
export type CloseSheet<Value> = (value?: Value) => void;

interface OpenSheet {
  key: number;
  element: ReactNode;
  isVisible: boolean;
}

const useSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));
const SheetVisibilityContext = createContext(true);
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
    useSheetStore.setState(({ sheets }) => ({
      sheets: [...sheets, { key, element, isVisible: true }],
    }));
  });
}

export function removeAllSheets(): void {
  useSheetStore.setState({ sheets: [] });
}

function setSheetsVisible(keys: number[], isVisible: boolean): void {
  useSheetStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (keys.includes(sheet.key) ? { ...sheet, isVisible } : sheet)),
  }));
}

/** Hides the visible sheets, which stay mounted and unanswered. Returns the call that shows them. */
export function suspendSheets(): () => void {
  const { sheets } = useSheetStore.getState();
  const keys = sheets.filter((sheet) => sheet.isVisible).map((sheet) => sheet.key);
  setSheetsVisible(keys, false);
  return () => setSheetsVisible(keys, true);
}

/** The `visible` prop of a sheet's Modal. */
export function useIsSheetVisible(): boolean {
  return useContext(SheetVisibilityContext);
}

export function SheetHost() {
  const sheets = useSheetStore((state) => state.sheets);
  return sheets.map(({ key, element, isVisible }) => (
    <SheetVisibilityContext key={key} value={isVisible}>
      {element}
    </SheetVisibilityContext>
  ));
}
