import { useMemo } from 'react';

import type { Project, View } from '@/engine/configuration';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import { mergeColumns } from '@/engine/rows/merge-columns';
import { getUtterance } from '@/engine/rows/row-fields';
import { createRowSearch, type RowSearch } from '@/engine/rows/row-list';
import { getRowOutline, type RowOutline } from '@/engine/rows/row-outline';
import type { FormatContext } from '@/engine/scene/scene-input';
import { getLocalDay, getLocalMidnight } from '@/engine/table/calendar-days';
import type { Table } from '@/engine/table/table';
import { useLocale } from '@/hooks/use-locale';
import { useFullSnapshot, useSnapshot } from '@/hooks/use-snapshot';
import type { SpeakUtterance } from '@/hooks/use-speech';
import type { AppWidgetData } from '@/hooks/use-widget-data';
import { getWidgetLabels } from '@/locales/widget-labels';

/** Every row of a widget's active view, and the actions on its cells. */
export interface ViewRows {
  readonly view: View;
  /** Has every column that the device knows. */
  readonly table: Table;
  /** Has no row limit. */
  readonly result: PipelineResult;
  readonly outline: RowOutline;
  readonly context: FormatContext;
  readonly searchRows: RowSearch;
  /** Prefers the cached file, since a source's image URL can expire. */
  readonly getImageUri: (url: string) => string;
  readonly toggleCell: (rowId: string, slot: string) => void;
  readonly speakCell: (rowId: string, slot: string) => void;
}

/** Returns null while the widget has no data. */
export function useViewRows(
  project: Project,
  data: AppWidgetData,
  speakUtterance: SpeakUtterance,
): ViewRows | null {
  const { view, table: latestTable, images, onAction } = data;
  const { language, locale } = useLocale();
  const lacksColumns = Boolean(useSnapshot(project, 'latest').data?.keptColumns);
  const fullTable = useFullSnapshot(lacksColumns ? project : null).data?.table;
  // These two keep their identity across flips and minutes, so those do not sort every row again.
  const today = getLocalDay(data.now);
  const rowsBeforeToggle = data.rowsBeforeToggle.size > 0 ? data.rowsBeforeToggle : undefined;

  const content = useMemo(() => {
    if (latestTable === null) {
      return null;
    }
    const table = fullTable ? mergeColumns(latestTable, fullTable) : latestTable;
    const context = { now: getLocalMidnight(today), locale, labels: getWidgetLabels(language) };
    const result = runPipeline(table, view, { ...context, rowLimit: Infinity, rowsBeforeToggle });
    const outline = getRowOutline(view, result.slots, table.columns);
    return {
      view,
      table,
      result,
      outline,
      context,
      searchRows: createRowSearch(table.columns, context),
    };
  }, [fullTable, language, latestTable, locale, rowsBeforeToggle, today, view]);

  return useMemo(
    (): ViewRows | null =>
      content && {
        ...content,
        getImageUri: (url) => images.get(url)?.uri ?? url,
        toggleCell: (rowId, slot) =>
          onAction({ type: 'toggleCell', viewId: content.view.id, rowId, slot }),
        speakCell: (rowId, slot) =>
          void speakUtterance(
            getUtterance(content.table, content.view, { rowId, slot }, content.context),
          ),
      },
    [content, images, onAction, speakUtterance],
  );
}
