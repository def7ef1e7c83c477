import { readNumber } from '@/engine/pipeline/conditions';
import type { PipelineContext, PipelineResult, ViewRules } from '@/engine/pipeline/pipeline-result';
import { countDaysBetween, getLocalDay } from '@/engine/table/calendar-days';
import { getCalendarDay, getCell, isChecked } from '@/engine/table/cell-values';
import { isSameColumnName } from '@/engine/table/columns';
import type { CellValue, Row } from '@/engine/table/table';
import { getToggleColumn } from '@/engine/views/used-columns';

export interface CheckboxState {
  readonly isChecked: boolean;
  readonly isWritable: boolean;
}

/** A view's name for a column can differ from the table's in letter case. */
function findCell(row: Row, columnName: string): CellValue {
  const name = Object.keys(row.cells).find((candidate) => isSameColumnName(candidate, columnName));
  return name === undefined ? null : getCell(row, name);
}

/**
 * Returns the state of the checkbox in `slotName` for a row of the pipeline's result, or null when
 * the slot shows none. With interval recurrence, a row is checked on the day it was done, which is
 * when its next due date is a full interval away.
 */
export function getCheckboxState(
  view: ViewRules,
  slots: PipelineResult['slots'],
  row: Row,
  slotName: string,
  { now, locale }: Pick<PipelineContext, 'now' | 'locale'>,
): CheckboxState | null {
  if (view.recurrence?.kind !== 'interval') {
    const slot = slots[slotName];
    return slot?.column && slot.mapping.render === 'checkbox'
      ? {
          isChecked: isChecked(getCell(row, slot.column.name)),
          isWritable: !slot.column.isComputed,
        }
      : null;
  }
  const dateColumn = getToggleColumn(view, slotName);
  if (dateColumn === null) {
    return null;
  }
  const dueDay = getCalendarDay(findCell(row, dateColumn));
  const interval = readNumber(findCell(row, view.recurrence.intervalColumn ?? ''), locale);
  const isDoneToday =
    dueDay !== null && countDaysBetween(getLocalDay(now), dueDay) === Math.ceil(interval ?? NaN);
  return { isChecked: isDoneToday, isWritable: true };
}
