import { formatCellValue, getCalendarDay, getNumber } from '@/engine/table/cell-values';
import {
  addVocabularyCell,
  createVocabularySample,
  getVocabulary,
} from '@/engine/table/checkbox-vocabulary';
import { parseCheckboxText } from '@/engine/table/checkbox-words';
import { findColumn } from '@/engine/table/columns';
import type { GridCell } from '@/engine/table/grid';
import { isFilledCell } from '@/engine/table/grid-cells';
import type { CellValue } from '@/engine/table/table';
import type { DatabaseField } from '@/services/sources/database/database-field';
import { SourceError } from '@/services/sources/source-error';
import type { NewCell } from '@/services/sources/source-provider';

type Cells = readonly (GridCell | null)[];

export interface FieldValue<Field> {
  readonly field: Field;
  /** Has the field's `inputType`. Null clears the cell. */
  readonly value: CellValue;
}

function getWritableField<Field extends DatabaseField>(
  fields: readonly Field[],
  column: string,
): Field {
  const field = findColumn(fields, column);
  if (field === null) {
    throw new SourceError('valueRejected', 'The written column is not in the schema');
  }
  if (field.inputType === undefined) {
    throw new SourceError('cellComputed', 'The written column is computed');
  }
  return field;
}

/** Refuses a column of notes, amounts or statuses, because a toggle would overwrite its data. */
function getCheckboxValue(isChecked: boolean, cells: Cells): CellValue {
  const filledCells = cells.filter(isFilledCell);
  const otherCells = filledCells.filter((cell) => parseCheckboxText(String(cell?.value)) === null);
  if (otherCells.length > filledCells.length / 2) {
    throw new SourceError('valueRejected', 'The toggled column does not hold checkbox values');
  }
  const sample = createVocabularySample();
  cells.forEach((cell) => addVocabularyCell(sample, cell));
  const vocabulary = getVocabulary(sample);
  return isChecked ? vocabulary.checked : vocabulary.unchecked;
}

/** Returns null when `value` does not fit the field. */
function convertValue({ inputType }: DatabaseField, value: string | number | boolean): CellValue {
  switch (inputType) {
    case 'checkbox':
      return parseCheckboxText(String(value));
    case 'number':
      return typeof value === 'boolean' ? Number(value) : getNumber(value);
    case 'date':
      return getCalendarDay(value) === null ? null : value;
    default:
      return formatCellValue(value);
  }
}

async function resolveValue<Field extends DatabaseField>(
  field: Field,
  requestedValue: CellValue,
  fetchSampleCells: (field: Field) => Promise<Cells>,
): Promise<CellValue> {
  let value = requestedValue;
  if (typeof value === 'boolean' && field.inputType !== 'checkbox') {
    // A select can also be blank, which is its unchecked state when no option stands for that.
    const optionCells = field.options && [...field.options.map((name) => ({ value: name })), null];
    value = getCheckboxValue(value, optionCells ?? (await fetchSampleCells(field)));
  }
  if (value === null || value === '') {
    return field.inputType === 'checkbox' ? false : null;
  }
  const convertedValue = convertValue(field, value);
  if (convertedValue === null) {
    throw new SourceError('valueRejected', `The value does not fit inputType ${field.inputType}`);
  }
  return convertedValue;
}

/**
 * Finds each cell's field and converts its value to that field's type. `fetchSampleCells` is called
 * only for a checkbox state in a text or number field, whose own vocabulary the write keeps.
 */
export function resolveFieldValues<Field extends DatabaseField>(
  fields: readonly Field[],
  cells: readonly NewCell[],
  fetchSampleCells: (field: Field) => Promise<Cells>,
): Promise<FieldValue<Field>[]> {
  return Promise.all(
    cells.map(async (cell) => {
      const field = getWritableField(fields, cell.column);
      return { field, value: await resolveValue(field, cell.value, fetchSampleCells) };
    }),
  );
}

/** Pairs the filled cells of a template's example row with the fields of its new table. */
export function getExampleValues<Field extends DatabaseField>(
  fields: readonly Field[],
  cells: Readonly<Record<string, CellValue>>,
): FieldValue<Field>[] {
  return Object.entries(cells)
    .filter(([, value]) => value !== null)
    .map(([column, value]) => ({ field: getWritableField(fields, column), value }));
}
