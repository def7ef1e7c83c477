import type { GridCell, GridRow } from '@/engine/table/grid';
import type { CellValue } from '@/engine/table/table';
import type { CellData, ExtendedValue, RowData } from '@/services/sources/google-sheets/google-api';
import { readImageFormula } from '@/services/sources/spreadsheet/image-formula';
import { convertSerialToIso } from '@/services/sources/spreadsheet/serial-date';

function readFilledCell(cell: CellData, effectiveValue: ExtendedValue): GridCell {
  const { formattedValue: text, userEnteredValue } = cell;
  // A value that nobody entered is the output of an array formula in another cell.
  const isFormula = userEnteredValue === undefined || userEnteredValue.formulaValue !== undefined;
  const value =
    effectiveValue.stringValue ?? effectiveValue.numberValue ?? effectiveValue.boolValue ?? null;
  if (typeof value === 'number') {
    const formatType = cell.effectiveFormat?.numberFormat?.type;
    const isoDate =
      formatType === 'DATE' || formatType === 'DATE_TIME' ? convertSerialToIso(value) : null;
    if (isoDate !== null) {
      return { value: isoDate, text, kind: 'date', isFormula };
    }
  } else if (value === null && effectiveValue.errorValue !== undefined) {
    return { value, text, kind: 'error', isFormula };
  }
  // `kind` gives this cell the object shape of a date cell, which keeps property reads fast.
  return { value, text, kind: undefined, isFormula };
}

export function readGoogleRow({ values = [] }: RowData, rowIndex: number): GridRow {
  return values.map((cell) => {
    if (cell.effectiveValue !== undefined) {
      return readFilledCell(cell, cell.effectiveValue);
    }
    const formula = cell.userEnteredValue?.formulaValue;
    if (formula === undefined) {
      return null;
    }
    const getRowValue = (index: number): unknown => values[index]?.effectiveValue?.stringValue;
    return readImageFormula(formula, rowIndex, getRowValue) ?? { value: null, isFormula: true };
  });
}

/** Sheets never parses a `stringValue`, so `=1+1` and `007` stay text. */
export function createExtendedValue(value: CellValue): ExtendedValue | undefined {
  if (typeof value === 'number') {
    return { numberValue: value };
  }
  if (typeof value === 'boolean') {
    return { boolValue: value };
  }
  return value === null || value === '' ? undefined : { stringValue: value };
}
