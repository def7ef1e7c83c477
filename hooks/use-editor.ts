import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Project, ProjectConfiguration, View } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import {
  type EditorActions,
  type EditorState,
  type EditorStore,
  selectActiveView,
} from '@/stores/editor-store';

export interface EditorProject
  extends ProjectConfiguration, Pick<Project, 'id' | 'role' | 'limits'> {
  /** Save creates the project. */
  readonly isNew: boolean;
}

/** A Sheet's children render outside this context, so they take the draft as props. */
export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  const store = use(EditorContext);
  if (store === null) {
    throw new Error('useEditorStore requires an EditorContext provider');
  }
  return store;
}

export function useEditor<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useEditorStore(), selector);
}

export function useEditorActions(): EditorActions {
  return useEditor((state) => state.actions);
}

export function useEditorView(): View {
  return useEditor(selectActiveView);
}

export function useEditorTable(): Table {
  return useEditor((state) => state.snapshot.table);
}
