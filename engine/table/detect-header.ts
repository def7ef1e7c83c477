import type { GridRow } from '@/engine/table/grid';
import {
  getContentCells,
  getGridCellText,
  getGridCellType,
  hasContent,
  isFilledCell,
} from '@/engine/table/grid-cells';
import { isUnitLabel } from '@/engine/table/units';

export interface IndexedRow {
  /** Zero-based, in the sheet. */
  readonly rowIndex: number;
  readonly cells: GridRow;
}

/** The number of non-blank rows that header detection reads. */
export const HEADER_SAMPLE_ROW_COUNT = 20;
const USUAL_TITLE_ROW_COUNT = 2;
const MAX_TITLE_ROW_COUNT = 10;
/** From this width on, a single cell above a row is more likely a title than a header row. */
const WIDE_ROW_CELL_COUNT = 3;

function countFilledCells(row: IndexedRow): number {
  return row.cells.filter(isFilledCell).length;
}

function hasOnlyText(row: IndexedRow): boolean {
  return row.cells.every((cell) => {
    if (!cell || !isFilledCell(cell)) {
      return true;
    }
    // Checkbox words such as `No` and `X` are also common headers.
    const type = getGridCellType(cell);
    return type === 'text' || (type === 'boolean' && typeof cell.value === 'string');
  });
}

/** Tests whether a text cell of `candidate` stands above mostly numbers, dates or checkboxes. */
function hasTypedColumn(candidate: IndexedRow, rowsBelow: readonly IndexedRow[]): boolean {
  return candidate.cells.some((headerCell, columnIndex) => {
    const cells = rowsBelow.map((row) => row.cells[columnIndex]).filter(isFilledCell);
    const typedCells = cells.filter((cell) => cell && getGridCellType(cell) !== 'text');
    const isText = hasContent(headerCell) && getGridCellType(headerCell) === 'text';
    return isText && typedCells.length > cells.length / 2;
  });
}

/** Rules out a candidate that is only an annotated item in a narrower list. */
function hasWiderRowsBelow(
  sample: readonly IndexedRow[],
  index: number,
  titleWidth: number,
): boolean {
  const rowsBelow = sample.slice(index + 1);
  const widerRows = rowsBelow.filter((row) => countFilledCells(row) > titleWidth);
  const followsTitleAndBlankRow = index === 1 && sample[1].rowIndex > sample[0].rowIndex + 1;
  // Titles are few, so a candidate further down needs more support.
  const minWiderRowCount = index <= USUAL_TITLE_ROW_COUNT ? 1 : Math.max(1, rowsBelow.length / 2);
  return followsTitleAndBlankRow || widerRows.length >= minWiderRowCount;
}

/** Tests whether the rows of `sample` before `index` are clearly titles or notes. */
function isHeaderBelowTitles(sample: readonly IndexedRow[], index: number): boolean {
  const candidate = sample[index];
  const width = countFilledCells(candidate);
  const titleWidth = Math.max(...sample.slice(0, index).map(countFilledCells));
  if (width <= titleWidth || !hasWiderRowsBelow(sample, index, titleWidth)) {
    return false;
  }
  const followsBlankRow = candidate.rowIndex - sample[0].rowIndex > index;
  const isWide = width >= WIDE_ROW_CELL_COUNT;
  if (!hasOnlyText(candidate)) {
    // Years and months can be headers too.
    return titleWidth === 1 && followsBlankRow && isWide;
  }
  if (titleWidth === 1 && (followsBlankRow || isWide)) {
    return true;
  }
  const isSetApart = followsBlankRow || titleWidth <= width / 2;
  return isSetApart && hasTypedColumn(candidate, sample.slice(index + 1));
}

/**
 * Returns the sheet index of the header row. `sample` holds the sheet's first non-blank rows. The
 * first of them is the header unless it is clearly a title or a note.
 */
export function detectHeaderRowIndex(sample: readonly IndexedRow[]): number {
  for (let index = Math.min(MAX_TITLE_ROW_COUNT, sample.length - 1); index > 0; index--) {
    if (isHeaderBelowTitles(sample, index)) {
      return sample[index].rowIndex;
    }
  }
  return sample[0]?.rowIndex ?? 0;
}

/** Tests whether the first of `rows`, which follow the header, holds only the columns' units. */
export function startsWithUnitsRow([firstRow, ...rowsBelow]: readonly IndexedRow[]): boolean {
  return (
    rowsBelow.length > 0 &&
    getContentCells(firstRow.cells).every((cell) => isUnitLabel(getGridCellText(cell))) &&
    hasTypedColumn(firstRow, rowsBelow)
  );
}

/** Returns a test for a copy of the header row, as pasting one export below another leaves. */
export function createHeaderMatcher(headerRow: GridRow): (row: GridRow) => boolean {
  const indexes = headerRow.flatMap((cell, index) => (isFilledCell(cell) ? index : []));
  if (indexes.length < 2) {
    return () => false;
  }
  const [firstIndex] = indexes;
  return (row) =>
    row[firstIndex]?.value === headerRow[firstIndex]?.value &&
    indexes.every((index) => row[index]?.value === headerRow[index]?.value);
}
