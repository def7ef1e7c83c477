import type { GridRow } from '@/engine/table/grid';
import { getGridCellType, hasContent, isFilledCell } from '@/engine/table/grid-cells';

export interface IndexedRow {
  /** Zero-based, in the sheet. */
  readonly rowIndex: number;
  readonly cells: GridRow;
}

/** The number of non-blank rows that header detection reads. */
export const HEADER_SAMPLE_ROW_COUNT = 20;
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

/** Tests whether some cell of `candidate` stands above mostly numbers, dates or checkboxes. */
function hasTypedColumn(candidate: IndexedRow, rowsBelow: readonly IndexedRow[]): boolean {
  return candidate.cells.some((headerCell, columnIndex) => {
    const cells = rowsBelow.map((row) => row.cells[columnIndex]).filter(isFilledCell);
    const typedCells = cells.filter((cell) => cell && getGridCellType(cell) !== 'text');
    return hasContent(headerCell) && typedCells.length > cells.length / 2;
  });
}

/** Tests whether the rows of `sample` before `index` are clearly titles or notes. */
function isHeaderBelowTitles(sample: readonly IndexedRow[], index: number): boolean {
  const candidate = sample[index];
  const width = countFilledCells(candidate);
  const titleWidth = Math.max(...sample.slice(0, index).map(countFilledCells));
  if (width <= titleWidth) {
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

/** Tests whether the rows below `sample[index]` fill more than one column. */
function hasTableBelow(sample: readonly IndexedRow[], index: number): boolean {
  const rowsBelow = sample.slice(index + 1);
  if (rowsBelow.some((row) => countFilledCells(row) > 1)) {
    return true;
  }
  // Otherwise the candidate may be one annotated item in a single-column list.
  return index === 1 && sample[1].rowIndex > sample[0].rowIndex + 1;
}

/**
 * Returns the sheet index of the header row. `sample` holds the sheet's first non-blank rows. The
 * first of them is the header unless it is clearly a title or a note.
 */
export function detectHeaderRowIndex(sample: readonly IndexedRow[]): number {
  for (let index = Math.min(MAX_TITLE_ROW_COUNT, sample.length - 1); index > 0; index--) {
    if (isHeaderBelowTitles(sample, index) && hasTableBelow(sample, index)) {
      return sample[index].rowIndex;
    }
  }
  return sample[0]?.rowIndex ?? 0;
}
