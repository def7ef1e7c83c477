import { createGraphError } from '@/dev/provider-servers/microsoft/graph-access';
import { getCellFormat, parseTypedText, writeSheetCell } from '@/dev/provider-servers/sheet-cells';
import {
  computeCell,
  formatCell,
  replaceAddresses,
} from '@/dev/provider-servers/spreadsheet-cells';
import type { StoredCell, StoredSheet, StoredType } from '@/dev/provider-servers/store';
import type { CellValue } from '@/engine/table/table';
import { getCellAddress, parseColumnLetters } from '@/services/sources/spreadsheet/a1-notation';
import { convertIsoToSerial } from '@/services/sources/spreadsheet/serial-date';

const ADDRESS_PATTERN = /^range\(address='([A-Z]+)(\d+)(?::([A-Z]+)(\d+))?'\)$/;
const MATRIX_NAMES = [
  'values',
  'valueTypes',
  'text',
  'numberFormat',
  'formulas',
  'formulasR1C1',
] as const;
const VALUE_TYPES: Record<string, string> = {
  string: 'String',
  number: 'Double',
  boolean: 'Boolean',
};
const NUMBER_FORMATS: Partial<Record<StoredType, string>> = {
  date: 'm/d/yyyy',
  currency: '[$£-en-GB]#,##0.00',
  percent: '0%',
};

interface RangeBounds {
  rowIndex: number;
  columnIndex: number;
  rowCount: number;
  columnCount: number;
}

interface RangeUpdate {
  values?: CellValue[][];
  formulas?: CellValue[][];
  formulasR1C1?: CellValue[][];
}

type RangeCell = Record<(typeof MATRIX_NAMES)[number], CellValue>;

/** Parses the path segment `range(address='A1:C7')`. */
export function parseRangeSegment(segment: string): RangeBounds {
  const match = ADDRESS_PATTERN.exec(segment);
  if (!match) {
    throw createGraphError(400, 'InvalidArgument', 'The argument is invalid or missing.');
  }
  const [, firstColumn, firstRow, lastColumn = firstColumn, lastRow = firstRow] = match;
  const rowIndex = Number(firstRow) - 1;
  const columnIndex = parseColumnLetters(firstColumn);
  const columnCount = parseColumnLetters(lastColumn) - columnIndex + 1;
  return { rowIndex, columnIndex, rowCount: Number(lastRow) - rowIndex, columnCount };
}

/** It may start beyond A1. An empty sheet gives A1. */
export function findUsedRange(sheet: StoredSheet): RangeBounds {
  const rowIndexes = new Set<number>();
  const columnIndexes = new Set<number>();
  sheet.rows.forEach(({ cells }, rowIndex) => {
    cells.forEach((cell, columnIndex) => {
      if (cell.value !== null || cell.formula || cell.error) {
        rowIndexes.add(rowIndex);
        columnIndexes.add(columnIndex);
      }
    });
  });
  if (rowIndexes.size === 0) {
    return { rowIndex: 0, columnIndex: 0, rowCount: 1, columnCount: 1 };
  }
  const rowIndex = Math.min(...rowIndexes);
  const columnIndex = Math.min(...columnIndexes);
  const rowCount = Math.max(...rowIndexes) - rowIndex + 1;
  return {
    rowIndex,
    columnIndex,
    rowCount,
    columnCount: Math.max(...columnIndexes) - columnIndex + 1,
  };
}

function renderCell(storedCell: StoredCell, rowIndex: number, columnIndex: number): RangeCell {
  const isImage = storedCell.type === 'image' && storedCell.value !== null;
  const cell: StoredCell = isImage
    ? { value: null, error: '#VALUE!', formula: `=IMAGE("${storedCell.value}")` }
    : storedCell;
  const isDate = cell.type === 'date' && typeof cell.value === 'string';
  const value = cell.error ?? (isDate ? convertIsoToSerial(String(cell.value)) : cell.value) ?? '';
  const valueType = value === '' ? 'Empty' : VALUE_TYPES[typeof value];
  const renderFormula = (getAddress: (index: number) => string): CellValue =>
    cell.formula ? replaceAddresses(cell.formula, getAddress) : value;
  return {
    values: value,
    valueTypes: cell.error ? 'Error' : valueType,
    text: formatCell(cell),
    numberFormat: NUMBER_FORMATS[cell.type ?? 'text'] ?? 'General',
    formulas: renderFormula((index) => getCellAddress(rowIndex, index)),
    formulasR1C1: renderFormula((index) => `RC[${index - columnIndex}]`),
  };
}

/** Renders the properties that `select` lists, or all of them. Matrices are rectangular. */
export function renderRange(sheet: StoredSheet, bounds: RangeBounds, select?: string): object {
  const isSelected = (name: string): boolean => select?.split(',').includes(name) ?? true;
  const matrixNames = MATRIX_NAMES.filter(isSelected);
  const rowCount = matrixNames.length > 0 ? bounds.rowCount : 0;
  const rows = Array.from({ length: rowCount }, (_, rowOffset) => {
    const rowIndex = bounds.rowIndex + rowOffset;
    const cells = sheet.rows[rowIndex]?.cells ?? [];
    return Array.from({ length: bounds.columnCount }, (_, columnOffset) => {
      const columnIndex = bounds.columnIndex + columnOffset;
      return renderCell(
        computeCell(cells[columnIndex] ?? { value: null }, cells),
        rowIndex,
        columnIndex,
      );
    });
  });
  return Object.fromEntries([
    ...Object.entries(bounds).filter(([name]) => isSelected(name)),
    ...matrixNames.map((name) => [name, rows.map((row) => row.map((cell) => cell[name]))]),
  ]);
}

/** Excel treats a written string as typed input, unless it starts with an apostrophe. */
function parseInput(
  input: string | number | boolean,
  previous: StoredCell | undefined,
): StoredCell {
  const format = getCellFormat(previous);
  if (typeof input !== 'string') {
    return { ...format, value: input };
  }
  const cell = parseTypedText(input, format);
  const isFormula = typeof cell.value === 'string' && /^[=+-]/.test(input);
  return isFormula ? { ...format, value: null, formula: input.replace(/^=?/, '=') } : cell;
}

/** Null leaves a cell unchanged, and an empty string clears it. */
export function updateRange(sheet: StoredSheet, bounds: RangeBounds, update: RangeUpdate): void {
  const matrices = [update.values, update.formulas, update.formulasR1C1];
  for (const matrix of matrices.filter((rows) => rows !== undefined)) {
    if (
      matrix.length !== bounds.rowCount ||
      matrix.some((row) => row.length !== bounds.columnCount)
    ) {
      throw createGraphError(
        400,
        'InvalidArgument',
        "The input array doesn't match the size of the range.",
      );
    }
    matrix.flat().forEach((input, index) => {
      if (input === null) {
        return;
      }
      const rowIndex = bounds.rowIndex + Math.floor(index / bounds.columnCount);
      const columnIndex = bounds.columnIndex + (index % bounds.columnCount);
      const cell = parseInput(input, sheet.rows[rowIndex]?.cells[columnIndex]);
      cell.formula = cell.formula?.replace(/RC\[(-?\d+)\]/g, (_, offset) =>
        getCellAddress(rowIndex, columnIndex + Number(offset)),
      );
      writeSheetCell('excel', sheet, { rowIndex, columnIndex }, cell);
    });
  }
}
