import type { Aggregation } from '@/engine/configuration';
import {
  createCellAccumulator,
  type RowAccumulator,
  type Summary,
} from '@/engine/pipeline/aggregate';
import { createBucketReader } from '@/engine/pipeline/date-buckets';
import { excludeTotalRows } from '@/engine/pipeline/exclude-total-rows';
import type { TotalRowCounts } from '@/engine/pipeline/pipeline-result';
import { DAY_LENGTH, isValidDayNumber } from '@/engine/table/calendar-days';
import { foldText } from '@/engine/table/fold-text';
import { createTextCache } from '@/engine/table/memoize';
import type { CellValue, Column, Row } from '@/engine/table/table';

/** The rows of one point, and the summary of their y cells. */
export interface ChartGroup extends Summary {
  readonly firstRow: Row;
  /** Null when the view's rules read only `firstRow`. */
  readonly rows: Row[] | null;
  /** The first row's x cell. */
  readonly value: CellValue;
  /** See `day` in `ChartPoint`. */
  readonly dayNumber: number | null;
}

interface ChartGroups extends TotalRowCounts {
  readonly groups: ChartGroup[];
}

export interface ChartGroupOptions {
  readonly xColumn: Column;
  /** Null when the chart counts rows. */
  readonly yColumn: Column | null;
  readonly aggregation: Aggregation;
  readonly locale: string;
}

function countRow(summary: Summary): void {
  summary.count++;
}

function createRowAccumulator({ yColumn, aggregation, locale }: ChartGroupOptions): RowAccumulator {
  return yColumn ? createCellAccumulator(yColumn.name, aggregation, locale) : countRow;
}

/** `key` is a day number for a date, and otherwise a text. */
function createChartGroup(
  key: number | string,
  value: CellValue,
  firstRow: Row,
  rows: Row[] | null,
): ChartGroup {
  const dayNumber = typeof key === 'number' && isValidDayNumber(key) ? key : null;
  return { firstRow, rows, value, dayNumber, count: 0, accumulator: 0, skippedCellCount: 0 };
}

/** Tests whether the first date in the column has a time. */
function hasTimes(rows: readonly Row[], columnName: string): boolean {
  const datedRow = rows.find((row) => typeof row.cells[columnName] === 'string');
  return datedRow !== undefined && `${datedRow.cells[columnName]}`.length > DAY_LENGTH;
}

/** Returns one group for each x value, in order of first appearance. */
export function summarizeByValue(
  rows: readonly Row[],
  options: ChartGroupOptions & { readonly keepsAllRows: boolean },
): ChartGroups {
  const { xColumn, yColumn, aggregation, keepsAllRows } = options;
  const isDateAxis = xColumn.type === 'date';
  const getBucketDayNumber = createBucketReader(aggregation.dateBucket);
  const groupsByKey = new Map<number | string, ChartGroup>();
  // This cache saves computing the key of a cell that repeats, which a time rarely does.
  const groupsByCell = createTextCache<ChartGroup>();
  const usesCache = !isDateAxis || !hasTimes(rows, xColumn.name);

  function addGroup(key: number | string, value: CellValue, row: Row): ChartGroup {
    const group = createChartGroup(key, value, row, keepsAllRows ? [] : null);
    groupsByKey.set(key, group);
    return group;
  }

  function findTextGroup(value: CellValue, row: Row): ChartGroup {
    const text = `${value ?? ''}`;
    const key = foldText(text);
    const group = groupsByKey.get(key);
    if (!group) {
      return addGroup(key, value, row);
    }
    // A text is cached only once it repeats, since titles rarely do.
    groupsByCell[text] = group;
    return group;
  }

  function findDateGroup(value: CellValue, row: Row): ChartGroup {
    if (typeof value !== 'string') {
      return findTextGroup(value, row);
    }
    const key = getBucketDayNumber(value);
    const group = groupsByKey.get(key) ?? addGroup(key, value, row);
    if (usesCache) {
      groupsByCell[value] = group;
    }
    return group;
  }

  const findGroup = isDateAxis ? findDateGroup : findTextGroup;
  const addRow = createRowAccumulator(options);
  const isSummed = aggregation.function === 'sum' || aggregation.function === 'average';
  const summedColumnName = yColumn && isSummed ? yColumn.name : null;
  const xColumnName = xColumn.name;
  const rowCount = rows.length;
  // `excludeTotalRows` would be a second pass over a large table.
  let excludedTotalRowCount = 0;
  let possibleTotalRowCount = 0;
  for (let index = 0; index < rowCount; index++) {
    const row = rows[index];
    if (row.isTotal) {
      excludedTotalRowCount++;
      continue;
    }
    if (row.isPossibleTotal) {
      possibleTotalRowCount++;
    }
    const { cells } = row;
    const value = cells[xColumnName];
    const amount = summedColumnName === null ? null : cells[summedColumnName];
    const group = (usesCache && groupsByCell[`${value ?? ''}`]) || findGroup(value, row);
    // The flag is quicker to read than `group.rows`.
    if (keepsAllRows) {
      group.rows?.push(row);
    }
    // A call to `addRow` costs more than the addition itself.
    if (typeof amount === 'number') {
      group.accumulator += amount;
      group.count++;
    } else {
      addRow(group, row);
    }
  }
  return { groups: Array.from(groupsByKey.values()), excludedTotalRowCount, possibleTotalRowCount };
}

/** Returns one group for each row. */
export function summarizeByRow(rows: readonly Row[], options: ChartGroupOptions): ChartGroups {
  const { name, type } = options.xColumn;
  const addRow = createRowAccumulator(options);
  const readDayNumber = createBucketReader('day');
  const { dataRows, ...counts } = excludeTotalRows(rows);
  const groups = dataRows.map((row) => {
    const value = row.cells[name];
    const key = type === 'date' && typeof value === 'string' ? readDayNumber(value) : '';
    const group = createChartGroup(key, value, row, null);
    addRow(group, row);
    return group;
  });
  return { groups, ...counts };
}
