import { RELATIVE_DAY_RANGES } from '@/engine/pipeline/date-ranges';
import type { ViewRules } from '@/engine/pipeline/pipeline-result';
import { findColumn } from '@/engine/table/columns';
import type { Table } from '@/engine/table/table';
import { getColumnProfiles } from '@/engine/views/column-profiles';
import { type CreateId, fillSlots } from '@/engine/views/fill-slots';
import { completeLayoutSettings } from '@/engine/views/layout-settings';

/**
 * Fits a view to another sheet: it keeps the mappings and rules whose columns exist there, and
 * fills the required slots. A filter that limits which rows are shared stays even when its column
 * is missing, so only the user removes it.
 */
export function adaptViewToTable<Rules extends ViewRules>(
  view: Rules,
  table: Table,
  createId: CreateId,
): Rules {
  const hasColumn = (name: string): boolean => findColumn(table.columns, name) !== null;
  const isApplicable = (rule: { column: string }): boolean => hasColumn(rule.column);
  const { group, recurrence } = view;
  const keepsRecurrence =
    recurrence !== null &&
    hasColumn(recurrence.dateColumn) &&
    (recurrence.intervalColumn === null || hasColumn(recurrence.intervalColumn));

  const keptView: Rules = {
    ...view,
    mappings: view.mappings.filter(isApplicable),
    filters: view.filters.filter((rule) => isApplicable(rule) || !(rule.op in RELATIVE_DAY_RANGES)),
    sorts: view.sorts.filter(isApplicable),
    formats: view.formats.filter(isApplicable),
    group: group && isApplicable(group) ? group : null,
    recurrence: keepsRecurrence ? recurrence : null,
  };
  const profiles = getColumnProfiles(table);
  const filledView = fillSlots(keptView, 'required', profiles, createId);
  return completeLayoutSettings(filledView, table, profiles, createId);
}
