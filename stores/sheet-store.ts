import { create } from 'zustand';

interface SheetState {
  /** The ids of the visible sheets, in stacking order: the last one is on top. */
  readonly sheetIds: readonly string[];
  /** Unlike `sheetIds`, this excludes a sheet during its closing animation. */
  readonly openSheetCount: number;
}

export const useSheetStore = create<SheetState>(() => ({ sheetIds: [], openSheetCount: 0 }));

/** Returns a function that removes `sheetId` again. */
export function registerSheet(sheetId: string): () => void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}

/** Returns a function that decrements `openSheetCount` again. */
export function incrementOpenSheetCount(): () => void {
  useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () =>
    useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
