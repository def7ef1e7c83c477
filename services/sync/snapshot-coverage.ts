import type { Project, Provider, View, Widget } from '@/engine/configuration';
import { isSameColumnName } from '@/engine/table/columns';
import { getToggleColumns, getUsedColumns } from '@/engine/views/used-columns';
import type { Snapshot } from '@/services/storage/snapshots';

/** Notion and Airtable give each row an id. A spreadsheet row's id is a hash of its cells. */
const PROVIDERS_WITH_ROW_IDS: readonly Provider[] = ['notion', 'airtable'];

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
  { provider, widgets }: Project,
): boolean {
  return (
    PROVIDERS_WITH_ROW_IDS.includes(provider) ||
    includesColumns(toggleColumns, getToggleColumns(widgets))
  );
}
