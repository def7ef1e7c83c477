import { type CompiledFormat, compileFormats } from '@/engine/pipeline/format-rules';
import {
  MAX_LAYOUT_ROW_COUNT,
  type PipelineContext,
  type PipelineResult,
  type ViewRules,
} from '@/engine/pipeline/pipeline-result';
import { findColumn } from '@/engine/table/columns';
import type { Column } from '@/engine/table/table';
import { getActiveMappings } from '@/engine/views/layout-features';

/** A view bound to a table's columns. Its sorts name existing columns, by their exact names. */
export interface ResolvedView extends ViewRules {
  readonly slots: PipelineResult['slots'];
  readonly compiledFormats: readonly CompiledFormat[];
  readonly rowLimit: number;
}

export function resolveView(
  view: ViewRules,
  columns: readonly Column[],
  context: PipelineContext,
): ResolvedView {
  const slotEntries = getActiveMappings(view).map(
    (mapping) => [mapping.slot, { mapping, column: findColumn(columns, mapping.column) }] as const,
  );
  return {
    ...view,
    sorts: view.sorts.flatMap((sort) => {
      const column = findColumn(columns, sort.column);
      return column ? { ...sort, column: column.name } : [];
    }),
    slots: Object.fromEntries(slotEntries),
    compiledFormats: compileFormats(columns, view.formats, context),
    rowLimit: context.rowLimit ?? MAX_LAYOUT_ROW_COUNT,
  };
}
