import { create } from 'zustand';

/** The ids of the visible sheets, in stacking order: the last one is on top. */
export const useSheetStore = create<{ readonly sheetIds: readonly string[] }>(() => ({
  sheetIds: [],
}));

/** Returns a function that removes `sheetId` again. */
export function registerSheet(sheetId: string): () => void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}
