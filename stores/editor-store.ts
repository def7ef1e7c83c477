import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReloadMinutes, Style, View, Widget } from '@/engine/configuration';
import type { WidgetAction } from '@/engine/scene/scene';
import {
  getActiveView,
  INITIAL_WIDGET_STATE,
  reduceWidgetState,
  type WidgetState,
} from '@/engine/scene/widget-state';
import { changeLayout, type LayoutChoice } from '@/engine/views/change-layout';
import { adaptViewToTable } from '@/engine/views/change-sheet';
import type { CreateId } from '@/engine/views/fill-slots';
import type { ProjectSettings } from '@/services/projects/project-operations';
import type { SourceLocation } from '@/services/sources/source-provider';
import type { Snapshot } from '@/services/storage/snapshots';
import { isSameLocation } from '@/services/storage/source-location';

export type SheetSettings = Pick<ProjectSettings, 'sheetId' | 'sheetName' | 'headerRowIndex'>;

interface EditorDraft {
  readonly widget: Widget;
  /** The saved version that the edit began from; null for a new widget. */
  readonly baseWidget: Widget | null;
  readonly snapshot: Snapshot;
  /** The sheet of `snapshot` when the user chose one; null follows the project. */
  readonly sheet: SheetSettings | null;
  /** The time that date rules use, fixed so that a render does not invalidate their results. */
  readonly now: Date;
}

export interface EditorState extends EditorDraft {
  /** Equals `baseWidget`, or the suggestion for a new widget. */
  readonly initialWidget: Widget;
  /** Null follows the project. */
  readonly reloadMinutes: ReloadMinutes | null;
  /** Its active view is the view being edited. */
  readonly previewState: WidgetState;
  readonly actions: EditorActions;
}

export interface EditorActions {
  readonly updateWidget: (changes: Partial<Omit<Widget, 'id'>>) => void;
  readonly updateView: (changes: Partial<View>) => void;
  readonly updateAllViews: (update: (view: View) => View) => void;
  readonly updateStyle: (changes: Partial<Style>) => void;
  /** Consecutive choices all start from the same view, so trying layouts loses no mapping. */
  readonly selectLayout: (choice: LayoutChoice) => void;
  readonly selectView: (viewId: string) => void;
  /** Appends and selects a copy of the active view. */
  readonly addView: (name: string) => void;
  readonly moveView: (offset: -1 | 1) => void;
  readonly deleteView: () => void;
  readonly setReloadMinutes: (reloadMinutes: ReloadMinutes) => void;
  /**
   * A snapshot of another sheet or header row also fits every view to its columns. Consecutive
   * changes all start from the same views, so trying a wrong sheet loses no mapping or rule.
   */
  readonly applySnapshot: (snapshot: Snapshot, sheet: SheetSettings | null) => void;
  /** Takes a newer saved version while the draft has no edits, which avoids a needless conflict. */
  readonly rebaseWidget: (savedWidget: Widget) => void;
  readonly applyPreviewAction: (action: WidgetAction) => void;
}

export type EditorStore = StoreApi<EditorState>;

export function selectActiveView({ widget, previewState }: EditorState): View {
  return getActiveView(widget, previewState);
}

export function moveItem<Item>(items: readonly Item[], item: Item, offset: number): Item[] {
  const movedItems = items.filter((candidate) => candidate !== item);
  movedItems.splice(Math.max(0, items.indexOf(item) + offset), 0, item);
  return movedItems;
}

function createActions({ getState, setState }: EditorStore, createId: CreateId): EditorActions {
  const getViews = (): View[] => getState().widget.views;
  const getView = (): View => selectActiveView(getState());
  const viewsBeforeLayoutChange = new WeakMap<View, View>();
  const viewsBeforeSheetChange = new WeakMap<View, { view: View; location: SourceLocation }>();

  function adaptViewToSnapshot(view: View, { location, table }: Snapshot): View {
    const currentLocation = getState().snapshot.location;
    const original = viewsBeforeSheetChange.get(view) ?? { view, location: currentLocation };
    if (isSameLocation(location, original.location)) {
      return original.view;
    }
    const adaptedView = adaptViewToTable(original.view, table, createId);
    viewsBeforeSheetChange.set(adaptedView, original);
    return adaptedView;
  }

  const actions: EditorActions = {
    updateWidget: (changes) => setState({ widget: { ...getState().widget, ...changes } }),
    updateAllViews: (update) => actions.updateWidget({ views: getViews().map(update) }),
    updateView: (changes) =>
      actions.updateAllViews((view) => (view === getView() ? { ...view, ...changes } : view)),
    updateStyle: (changes) => actions.updateView({ style: { ...getView().style, ...changes } }),
    selectLayout: (choice) => {
      const originalView = viewsBeforeLayoutChange.get(getView()) ?? getView();
      const changedView = changeLayout(originalView, choice, getState().snapshot.table, createId);
      viewsBeforeLayoutChange.set(changedView, originalView);
      actions.updateAllViews((view) => (view === getView() ? changedView : view));
    },
    selectView: (viewId) => actions.applyPreviewAction({ type: 'selectView', viewId }),
    addView: (name) => {
      const view = { ...getView(), id: createId(), name };
      actions.updateWidget({ views: [...getViews(), view] });
      actions.selectView(view.id);
    },
    moveView: (offset) => {
      // Without an explicit selection, the active view is whichever comes first.
      actions.selectView(getView().id);
      actions.updateWidget({ views: moveItem(getViews(), getView(), offset) });
    },
    deleteView: () => {
      const previousIndex = Math.max(0, getViews().indexOf(getView()) - 1);
      const views = getViews().filter((view) => view !== getView());
      if (views.length > 0) {
        actions.updateWidget({ views });
        actions.selectView(views[previousIndex].id);
      }
    },
    setReloadMinutes: (reloadMinutes) => setState({ reloadMinutes }),
    applySnapshot: (snapshot, sheet) => {
      if (!isSameLocation(snapshot.location, getState().snapshot.location)) {
        actions.updateAllViews((view) => adaptViewToSnapshot(view, snapshot));
      }
      setState({ snapshot, sheet });
    },
    rebaseWidget: (widget) => {
      if (getState().widget === getState().baseWidget) {
        setState({ widget, baseWidget: widget, initialWidget: widget });
      }
    },
    applyPreviewAction: (action) =>
      setState({ previewState: reduceWidgetState(getState().previewState, action) }),
  };
  return actions;
}

/** Each open editor has its own store, because a link can open a second editor above the first. */
export function createEditorStore(draft: EditorDraft, createId: CreateId): EditorStore {
  return createStore<EditorState>((_set, _get, store) => ({
    ...draft,
    initialWidget: draft.widget,
    reloadMinutes: null,
    previewState: INITIAL_WIDGET_STATE,
    actions: createActions(store, createId),
  }));
}
