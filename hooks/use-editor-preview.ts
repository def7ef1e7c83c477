import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PipelineResult, ViewRules } from '@/engine/pipeline/pipeline-result';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import type { WidgetAction } from '@/engine/scene/scene';
import { getLocalDay } from '@/engine/table/calendar-days';
import { getCell, isChecked, replaceCell } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import type { CellValue, Row, Table } from '@/engine/table/table';
import { getToggleColumn } from '@/engine/views/used-columns';
import { useEditor, useEditorTable } from '@/hooks/use-editor';
import { type EditorState, selectActiveView } from '@/stores/editor-store';

type ToggleAction = Extract<WidgetAction, { type: 'toggleCell' }>;

interface PreviewToggle {
  readonly viewId: string;
  readonly originalRow: Row;
  readonly columnName: string;
  readonly value: CellValue;
}

export interface PreviewData {
  readonly result: PipelineResult;
  /** Changes the preview only. Nothing is written to the source. */
  readonly toggleCell: (action: ToggleAction) => void;
}

function selectViewRules(state: EditorState): ViewRules {
  const { id, name, style, ...rules } = selectActiveView(state);
  return rules;
}

function applyToggle(table: Table, { originalRow, columnName, value }: PreviewToggle): Table {
  const rows = table.rows.map((row) =>
    row.id === originalRow.id ? replaceCell(row, columnName, value) : row,
  );
  return { ...table, rows };
}

/** Runs the pipeline for the edited view. The rules exclude the style, so a style edit reuses it. */
export function useEditorPreview(locale: string): PreviewData {
  const table = useEditorTable();
  const rules = useEditor(useShallow(selectViewRules));
  const viewId = useEditor((state) => selectActiveView(state).id);
  const pageIndex = useEditor((state) => state.previewState.pageIndex);
  const now = useEditor((state) => state.now);
  const [toggles, setToggles] = useState<readonly PreviewToggle[]>([]);

  const result = useMemo(() => {
    const viewToggles = toggles.filter((toggle) => toggle.viewId === viewId);
    const rowsBeforeToggle = new Map(
      viewToggles.map(({ originalRow }) => [originalRow.id, originalRow]),
    );
    const context = { now, locale, pageIndex, rowsBeforeToggle };
    return runPipeline(toggles.reduce(applyToggle, table), rules, context);
  }, [locale, now, pageIndex, rules, table, toggles, viewId]);

  function toggleCell({ rowId, slot }: ToggleAction): void {
    const columnName = findColumn(table.columns, getToggleColumn(rules, slot) ?? '')?.name;
    const originalRow = table.rows.find(({ id }) => id === rowId);
    if (columnName === undefined || originalRow === undefined) {
      return;
    }
    const otherToggles = toggles.filter(
      (toggle) => toggle.originalRow.id !== rowId || toggle.columnName !== columnName,
    );
    const isUndo = otherToggles.length < toggles.length;
    const value =
      rules.recurrence?.kind === 'interval'
        ? getLocalDay(now)
        : !isChecked(getCell(originalRow, columnName));
    setToggles(isUndo ? otherToggles : [...toggles, { viewId, originalRow, columnName, value }]);
  }

  return { result, toggleCell };
}
