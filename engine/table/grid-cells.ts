import { formatCellValue } from '@/engine/table/cell-values';
import type { GridCell, GridRow } from '@/engine/table/grid';
import type { ColumnType } from '@/engine/table/table';
import { getTextType } from '@/engine/table/text-types';

const DASHES = /^[\s–—-]+$/;

/** Excludes unchecked checkboxes, which sheets often have in every unused row. */
export function hasContent(cell: GridCell | null | undefined): cell is GridCell {
  if (!cell) {
    return false;
  }
  const { value } = cell;
  if (typeof value === 'string') {
    return value.trim() !== '';
  }
  return value === null ? cell.kind === 'error' : value !== false;
}

/** A cell of spaces, or a formula with an empty result, is not filled. An error cell is. */
export function isFilledCell(cell: GridCell | null | undefined): boolean {
  return cell?.value === false || hasContent(cell);
}

export function isBlankRow(row: GridRow): boolean {
  return !row.some(hasContent);
}

/** Returns the cells with content, apart from dashes that stand for a blank. */
export function getContentCells(row: GridRow): GridCell[] {
  return row.filter(hasContent).filter((cell) => !DASHES.test(String(cell.value)));
}

export function getGridCellText(cell: GridCell | null | undefined): string {
  return cell ? (cell.text ?? formatCellValue(cell.value)).trim() : '';
}

/** Returns the provider's type for a typed cell, and the type that a text cell spells. */
export function getGridCellType(cell: GridCell): ColumnType | 'error' {
  if (cell.kind) {
    return cell.kind;
  }
  if (typeof cell.value === 'string') {
    return getTextType(cell.value.trim());
  }
  return typeof cell.value === 'number' ? 'number' : 'boolean';
}
