import { getGroupLabels } from '@/engine/table/column-names';
import type { GridCell, GridRow } from '@/engine/table/grid';
import {
  getContentCells,
  getGridCellText,
  getGridCellType,
  hasContent,
  isFilledCell,
} from '@/engine/table/grid-cells';
import { isPlaceholder } from '@/engine/table/text-types';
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

function isTextCell(cell: GridCell | null): boolean {
  return hasContent(cell) && getGridCellType(cell) === 'text';
}

/** Tests for a column of mostly numbers, dates or checkboxes. */
function isTypedColumn(rows: readonly IndexedRow[], columnIndex: number): boolean {
  const cells = rows.map((row) => row.cells[columnIndex]).filter(isFilledCell);
  const typedCells = cells.filter((cell) => cell && getGridCellType(cell) !== 'text');
  return typedCells.length > cells.length / 2;
}

/** Tests whether a text cell of `candidate` stands above a typed column. */
function hasTypedColumn(candidate: IndexedRow, rowsBelow: readonly IndexedRow[]): boolean {
  return candidate.cells.some((cell, index) => isTextCell(cell) && isTypedColumn(rowsBelow, index));
}

/**
 * Tests whether the first two of `rows` form one header: group labels that span columns, as merged
 * or repeated cells, directly above the columns' own labels.
 */
export function startsWithTwoRowHeader(rows: readonly IndexedRow[]): boolean {
  const [upper, lower, ...rowsBelow] = rows;
  const isCandidate =
    rowsBelow.length > 0 &&
    lower.rowIndex === upper.rowIndex + 1 &&
    Math.min(countFilledCells(upper), countFilledCells(lower)) > 1 &&
    hasOnlyText(lower) &&
    !lower.cells.some((cell) => isPlaceholder(getGridCellText(cell)));
  if (!isCandidate) {
    return false;
  }
  const groupLabels = getGroupLabels(upper.cells, lower.cells.length);
  const spannedIndexes = groupLabels.flatMap((label, index) => {
    const continuesGroup = label !== '' && label === groupLabels[index - 1];
    return continuesGroup && lower.cells.slice(index - 1, index + 1).every(isTextCell) ? index : [];
  });
  const isFullColumn = (index: number): boolean =>
    rowsBelow.filter((row) => isFilledCell(row.cells[index])).length > rowsBelow.length / 2;
  const groups = new Set(
    spannedIndexes
      .filter((index) => isFullColumn(index) || isTypedColumn(rowsBelow, index))
      .map((index) => groupLabels[index]),
  );
  const startIndex = upper.cells.findIndex(isFilledCell);
  const isMergedDown = !isFilledCell(lower.cells[startIndex]) && isFullColumn(startIndex);
  const typedColumnCount = lower.cells.filter(
    (cell, index) => isTextCell(cell) && isTypedColumn(rowsBelow, index),
  ).length;
  // A single column without a header is common, so one group needs further evidence.
  return groups.size > 1 || (groups.size === 1 && (isMergedDown || typedColumnCount > 1));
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
  const titleRows = sample.slice(0, index);
  if (titleRows.some((row) => countFilledCells(row) >= width)) {
    return false;
  }
  const titleWidth = Math.max(...titleRows.map(countFilledCells));
  if (!hasWiderRowsBelow(sample, index, titleWidth)) {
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
 * first of them is the header unless it is clearly a title, a note or a row of group labels.
 */
export function detectHeaderRowIndex(sample: readonly IndexedRow[]): number {
  let index = Math.max(0, Math.min(MAX_TITLE_ROW_COUNT, sample.length - 1));
  while (index > 0 && !isHeaderBelowTitles(sample, index)) {
    index--;
  }
  return sample[startsWithTwoRowHeader(sample.slice(index)) ? index + 1 : index]?.rowIndex ?? 0;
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
  const firstValue = headerRow[firstIndex]?.value;
  return (row) =>
    row[firstIndex]?.value === firstValue &&
    indexes.every((index) => row[index]?.value === headerRow[index]?.value);
}
