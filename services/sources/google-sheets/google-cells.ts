import type { GridCell, GridRow } from '@/engine/table/grid';
import type { CellValue } from '@/engine/table/table';
import type { CellData, ExtendedValue, RowData } from '@/services/sources/google-sheets/google-api';
import { readImageFormula } from '@/services/sources/spreadsheet/image-formula';
import { convertSerialToIso } from '@/services/sources/spreadsheet/serial-date';

function readFilledCell(cell: CellData, effectiveValue: ExtendedValue): GridCell {
  const { numberValue, stringValue, boolValue, errorValue } = effectiveValue;
  const text = cell.formattedValue;
  // A value that nobody entered is the output of an array formula in another cell.
  const isFormula =
    cell.userEnteredValue === undefined || cell.userEnteredValue.formulaValue !== undefined;
  if (errorValue !== undefined) {
    return { value: null, text, kind: 'error', isFormula };
  }
  const formatType = cell.effectiveFormat?.numberFormat?.type;
  if (numberValue !== undefined && (formatType === 'DATE' || formatType === 'DATE_TIME')) {
    const isoDate = convertSerialToIso(numberValue);
    if (isoDate !== null) {
      return { value: isoDate, text, kind: 'date', isFormula };
    }
  }
  return { value: numberValue ?? stringValue ?? boolValue ?? null, text, isFormula };
}

export function readGoogleRow({ values = [] }: RowData, rowIndex: number): GridRow {
  const getRowValue = (index: number): unknown => values[index]?.effectiveValue?.stringValue;
  return values.map((cell) => {
    if (cell.effectiveValue !== undefined) {
      return readFilledCell(cell, cell.effectiveValue);
    }
    const formula = cell.userEnteredValue?.formulaValue;
    if (formula === undefined) {
      return null;
    }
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
