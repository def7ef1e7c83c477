import type { RenderType, View } from '@/engine/configuration';
import { formatCell } from '@/engine/scene/cell-format';
import { formatCalendarDay, formatTime } from '@/engine/scene/date-format';
import type { FormatContext } from '@/engine/scene/scene-input';
import { getSlots } from '@/engine/slots';
import {
  getCalendarDay,
  getCell,
  getImageUrl,
  getRating,
  getTimestamp,
} from '@/engine/table/cell-values';
import { findColumn, isSameColumnName } from '@/engine/table/columns';
import type { Column, Row, Table } from '@/engine/table/table';
import { PLACEHOLDER_YEAR } from '@/engine/table/yearless-dates';
import { getActiveMappings } from '@/engine/views/layout-features';
import { getToggleColumn } from '@/engine/views/used-columns';

/** One cell of a row, with the controls that the view gives its column. */
export interface RowField {
  readonly column: Column;
  readonly text: string;
  readonly imageUrl: string | null;
  readonly rating: number | null;
  readonly checkboxSlot?: string;
  readonly speechSlot?: string;
}

export interface Utterance {
  readonly text: string;
  /** A BCP 47 tag; null for the device's language. */
  readonly language: string | null;
}

/** Like `formatCell`, except that a date is absolute and complete. */
function formatFullCell(row: Row, column: Column, context: FormatContext): string {
  const value = getCell(row, column.name);
  const day = getCalendarDay(value);
  const timestamp = getTimestamp(value);
  if (day === null || timestamp === null) {
    return formatCell(row, column, context);
  }
  const dateStyle = day.startsWith(PLACEHOLDER_YEAR) ? 'dayMonth' : 'dayMonthYear';
  const dayText = formatCalendarDay(day, dateStyle, context.locale);
  return value === day ? dayText : `${dayText}, ${formatTime(new Date(timestamp), context.locale)}`;
}

export function listRowFields(
  row: Row,
  columns: readonly Column[],
  view: View,
  context: FormatContext,
): RowField[] {
  const mappings = getActiveMappings(view);
  return columns.map((column) => {
    const value = getCell(row, column.name);
    const isThisColumn = (name: string | null): boolean =>
      name !== null && isSameColumnName(name, column.name);
    const findSlot = (render: RenderType): string | undefined =>
      mappings.find((mapping) => mapping.render === render && isThisColumn(mapping.column))?.slot;
    return {
      column,
      text: formatFullCell(row, column, context),
      imageUrl: column.type === 'image' || findSlot('image') ? getImageUrl(value) : null,
      rating: findSlot('rating') ? getRating(value) : null,
      checkboxSlot: getSlots(view).find(({ name }) => isThisColumn(getToggleColumn(view, name)))
        ?.name,
      speechSlot: findSlot('speech'),
    };
  });
}

/** Returns null when the row is missing, `slot` is not a speech cell, or the cell is empty. */
export function getUtterance(
  table: Table,
  view: View,
  { rowId, slot }: { readonly rowId: string; readonly slot: string },
  context: FormatContext,
): Utterance | null {
  const mapping = getActiveMappings(view).find((candidate) => candidate.slot === slot);
  const column = mapping?.render === 'speech' ? findColumn(table.columns, mapping.column) : null;
  const row = table.rows.find(({ id }) => id === rowId);
  const text = row && column ? formatFullCell(row, column, context) : '';
  return mapping && text !== '' ? { text, language: mapping.speechLanguage } : null;
}
