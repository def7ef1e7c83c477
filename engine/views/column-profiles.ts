import type { RenderType } from '@/engine/configuration';
import { getTextKey } from '@/engine/pipeline/group-rows';
import { getCell, getImageUrl, MAX_RATING } from '@/engine/table/cell-values';
import { findCurrencies } from '@/engine/table/currencies';
import { memoizeByKey } from '@/engine/table/memoize';
import { sampleEvenly } from '@/engine/table/sample-evenly';
import type { CellValue, Column, ColumnType, Table } from '@/engine/table/table';
import { type ColumnRole, hasRole } from '@/engine/views/column-roles';

/** What a column's name and a sample of its cells suggest about its purpose. */
export interface ColumnProfile {
  readonly name: string;
  /** The column's type, corrected by its name where the cells cannot show it. */
  readonly type: ColumnType;
  readonly renderType: RenderType;
  readonly hasRole: (role: ColumnRole) => boolean;
  readonly isEmpty: boolean;
  readonly hasRepeats: boolean;
  /** Text with a few values that recur. */
  readonly isCategory: boolean;
  /** Numbers that make sense to add up, unlike ids and years. */
  readonly isQuantity: boolean;
  readonly isMoney: boolean;
  /** Money that rows add up to, unlike a unit price or a running balance. */
  readonly isAdditive: boolean;
  readonly isMostlyNegative: boolean;
  readonly isLink: boolean;
}

const SAMPLE_ROW_COUNT = 251;
const MAX_CATEGORY_COUNT = 30;
const ROW_NUMBER_NAME = /^(?:#|n\.?[or°º]\.?)$/i;

function getIntendedType({ name, type }: Column, values: readonly CellValue[]): ColumnType {
  const isUntyped = type === 'text' && values.length === 0;
  const dateRoles = ['date', 'dueDate', 'birthday'] as const;
  const isLastDone = hasRole(name, 'lastDone') && !hasRole(name, 'title');
  if (isUntyped && (isLastDone || dateRoles.some((role) => hasRole(name, role)))) {
    return 'date';
  }
  if (isUntyped && hasRole(name, 'amount')) {
    return 'number';
  }
  const isBinary = type !== 'date' && values.every((value) => value === 0 || value === 1);
  if (isBinary && hasRole(name, 'done')) {
    return 'boolean';
  }
  return hasRole(name, 'image') && values.every(getImageUrl) ? 'image' : type;
}

function getRenderType(name: string, type: ColumnType, numbers: readonly number[]): RenderType {
  if (type === 'boolean') {
    return 'checkbox';
  }
  if (type === 'image') {
    return 'image';
  }
  const fitsRating =
    type === 'number' && numbers.every((value) => value >= 0 && value <= MAX_RATING);
  return fitsRating && hasRole(name, 'rating') ? 'rating' : 'text';
}

/** A suffix can also be a unit, such as `kg`. */
function hasCurrency({ numberFormat }: Column): boolean {
  return Boolean(numberFormat?.prefix) || findCurrencies([numberFormat?.suffix]).length > 0;
}

function createProfile(column: Column, values: readonly CellValue[]): ColumnProfile {
  const { name } = column;
  const type = getIntendedType(column, values);
  const numbers = values.filter((value) => typeof value === 'number');
  const distinctCount = new Set(values.map(getTextKey)).size;
  const hasFewValues = distinctCount <= Math.min(MAX_CATEGORY_COUNT, values.length / 2);
  const isQuantity =
    type === 'number' && !hasRole(name, 'identifier') && !ROW_NUMBER_NAME.test(name);
  const isMoney = isQuantity && (hasRole(name, 'amount') || hasCurrency(column));
  return {
    name,
    type,
    renderType: getRenderType(name, type, numbers),
    hasRole: memoizeByKey((role) => hasRole(name, role)),
    isEmpty: values.length === 0,
    hasRepeats: distinctCount < values.length,
    isCategory: type === 'text' && distinctCount > 1 && hasFewValues,
    isQuantity,
    isMoney,
    isAdditive: isMoney && !hasRole(name, 'unitPrice') && !hasRole(name, 'balance'),
    isMostlyNegative: numbers.filter((value) => value < 0).length > numbers.length / 2,
    isLink: values.length > 0 && values.every(getImageUrl),
  };
}

export function getColumnProfiles(table: Table): ColumnProfile[] {
  const rows = sampleEvenly(table.rows, SAMPLE_ROW_COUNT).filter((row) => !row.isTotal);
  return table.columns.map((column) => {
    const values = rows.map((row) => getCell(row, column.name)).filter((value) => value !== null);
    return createProfile(column, values);
  });
}
