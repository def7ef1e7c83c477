import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Widget } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import { getDefaultStyle } from '@/engine/views/layout-style';
import { suggestView } from '@/engine/views/suggest-view';
import type { EditorProject } from '@/hooks/use-editor';
import type { EditorSource } from '@/hooks/use-editor-source';
import { useServices } from '@/hooks/use-services';
import { createEditorStore, type EditorStore } from '@/stores/editor-store';

export interface EditorTarget {
  readonly project: EditorProject;
  /** Null for a new widget. */
  readonly widget: Widget | null;
  readonly viewId?: string;
}

/** Creates the draft when the first table with columns arrives, and passes later tables to it. */
export function useEditorDraft(
  { project, widget, viewId }: EditorTarget,
  source: EditorSource,
): EditorStore | null {
  const { t } = useTranslation('editor');
  const { clock } = useServices();
  const [store, setStore] = useState<EditorStore | null>(null);
  const { sheet } = source;
  const snapshot = source.snapshot?.table.columns.length ? source.snapshot : null;

  function suggestWidget(table: Table, now: Date): Widget {
    const rules = suggestView(table, randomUUID, now);
    const name = t('views.defaultName', { number: 1 });
    const view = { ...rules, id: randomUUID(), name, style: getDefaultStyle(rules.layout) };
    return { id: randomUUID(), name: project.name, size: 'medium', views: [view] };
  }

  if (store === null && snapshot !== null) {
    const now = clock.getNow();
    const draftWidget = widget ?? suggestWidget(snapshot.table, now);
    const draft = { widget: draftWidget, baseWidget: widget, snapshot, sheet, now };
    setStore(createEditorStore(draft, randomUUID));
  }

  useEffect(() => {
    if (snapshot !== null) {
      store?.getState().actions.applySnapshot(snapshot, sheet);
    }
  }, [sheet, snapshot, store]);

  useEffect(() => {
    if (viewId !== undefined) {
      store?.getState().actions.selectView(viewId);
    }
  }, [store, viewId]);

  useEffect(() => {
    if (widget !== null) {
      store?.getState().actions.rebaseWidget(widget);
    }
  }, [store, widget]);

  return store;
}
