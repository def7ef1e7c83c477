import type { View, Widget } from '@/engine/configuration';
import { isSameColumnName } from '@/engine/table/columns';
import { getToggleColumns, getUsedColumns } from '@/engine/views/used-columns';
import type { Snapshot } from '@/services/storage/snapshots';

export function listViews(widgets: readonly Widget[]): View[] {
  return widgets.flatMap((widget) => widget.views);
}

function includesColumns(names: readonly string[], requiredNames: readonly string[]): boolean {
  return requiredNames.every((required) => names.some((name) => isSameColumnName(name, required)));
}

/** When this is true, a used column that the snapshot lacks is missing at the source. */
export function coversWidgets(
  { keptColumns }: Pick<Snapshot, 'keptColumns'>,
  widgets: readonly Widget[],
): boolean {
  return keptColumns === null || includesColumns(keptColumns, getUsedColumns(widgets));
}

/** When this is false, a toggle changes its row's id, and so cannot be undone. */
export function hasStableRowIds(
  { toggleColumns }: Pick<Snapshot, 'toggleColumns'>,
  widgets: readonly Widget[],
): boolean {
  return includesColumns(toggleColumns, getToggleColumns(widgets));
}
