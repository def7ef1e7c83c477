import type { ViewRules } from '@/engine/pipeline/pipeline-result';
import { getSlots } from '@/engine/slots';
import { findColumn } from '@/engine/table/columns';
import type { Column } from '@/engine/table/table';
import { canGroup, getActiveMappings } from '@/engine/views/layout-features';

export interface WidgetRules {
  readonly views: readonly ViewRules[];
}

function getDistinctNames(names: readonly (string | null | undefined)[]): string[] {
  return Array.from(new Set(names.filter((name) => typeof name === 'string')));
}

/** Returns the columns that the view's slots and rules read. */
export function getViewColumns(view: ViewRules): string[] {
  const { recurrence } = view;
  const rules = [...getActiveMappings(view), ...view.filters, ...view.sorts, ...view.formats];
  return getDistinctNames([
    ...rules.map((rule) => rule.column),
    canGroup(view.layout) ? view.group?.column : null,
    recurrence?.dateColumn,
    recurrence?.kind === 'interval' ? recurrence.intervalColumn : null,
  ]);
}

export function getUsedColumns(widgets: readonly WidgetRules[]): string[] {
  return getDistinctNames(widgets.flatMap((widget) => widget.views).flatMap(getViewColumns));
}

/**
 * Returns the column that a tap on the checkbox in `slotName` writes, or null when the slot shows
 * no checkbox. With interval recurrence that is the date column, and a List needs no mapping.
 */
export function getToggleColumn(view: ViewRules, slotName: string): string | null {
  const mapping = getActiveMappings(view).find(({ slot }) => slot === slotName);
  const mappedColumn = mapping?.render === 'checkbox' ? mapping.column : null;
  if (view.recurrence?.kind !== 'interval') {
    return mappedColumn;
  }
  const hasCheckbox = mappedColumn !== null || (view.layout === 'list' && slotName === 'checkbox');
  return hasCheckbox ? view.recurrence.dateColumn : null;
}

export function getToggleColumns(widgets: readonly WidgetRules[]): string[] {
  const views = widgets.flatMap((widget) => widget.views);
  return getDistinctNames(
    views.flatMap((view) => getSlots(view).map((slot) => getToggleColumn(view, slot.name))),
  );
}

/** Returns the names that `views` use and `columns` lacks. */
export function getMissingColumns(
  views: readonly ViewRules[],
  columns: readonly Column[],
): string[] {
  return getUsedColumns([{ views }]).filter((name) => !findColumn(columns, name));
}
