import type { Aggregation } from '@/engine/configuration';
import {
  createCellAccumulator,
  type RowAccumulator,
  type Summary,
} from '@/engine/pipeline/aggregate';
import { createBucketReader } from '@/engine/pipeline/date-buckets';
import { getDateCellDayNumber, WALL_CLOCK_LENGTH } from '@/engine/pipeline/date-ranges';
import { excludeTotalRows } from '@/engine/pipeline/exclude-total-rows';
import type { TotalRowCounts } from '@/engine/pipeline/pipeline-result';
import { DAY_LENGTH } from '@/engine/table/calendar-days';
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

function createChartGroup(
  firstRow: Row,
  rows: Row[] | null,
  value: CellValue,
  dayNumber: number | null,
): ChartGroup {
  return { firstRow, rows, value, dayNumber, count: 0, accumulator: 0, skippedCellCount: 0 };
}

/** Returns one group for each x value, in order of first appearance. */
export function summarizeByValue(
  rows: readonly Row[],
  options: ChartGroupOptions & { readonly keepsAllRows: boolean },
): ChartGroups {
  const { xColumn, yColumn, aggregation, keepsAllRows } = options;
  const isDateAxis = xColumn.type === 'date';
  const getBucketDayNumber = createBucketReader(aggregation.dateBucket);
  /** A key is a day number or a folded text. */
  const groupsByKey = new Map<number | string, ChartGroup>();
  const groupsByText = createTextCache<ChartGroup>();

  function addGroup(key: number | string, value: CellValue, row: Row): ChartGroup {
    const dayNumber = typeof key === 'number' ? key : null;
    const group = createChartGroup(row, keepsAllRows ? [] : null, value, dayNumber);
    groupsByKey.set(key, group);
    return group;
  }

  function findDateGroup(date: string, row: Row): ChartGroup {
    const dayNumber = getBucketDayNumber(date);
    return groupsByKey.get(dayNumber) ?? addGroup(dayNumber, date, row);
  }

  function findTextGroup(text: string, value: CellValue, row: Row): ChartGroup {
    const key = foldText(text);
    const group = groupsByKey.get(key);
    if (!group) {
      return addGroup(key, value, row);
    }
    // Only a text that repeats is worth caching.
    groupsByText[text] = group;
    return group;
  }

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
    let group: ChartGroup;
    if (!isDateAxis || typeof value !== 'string') {
      const text = `${value ?? ''}`;
      group = groupsByText[text] ?? findTextGroup(text, value, row);
    } else if (value.length === DAY_LENGTH) {
      group = groupsByText[value] ??= findDateGroup(value, row);
    } else if (value.length <= WALL_CLOCK_LENGTH) {
      group = groupsByText[value.slice(0, DAY_LENGTH)] ??= findDateGroup(value, row);
    } else {
      // A timestamp's day depends on its time, which rarely repeats, so it is not cached.
      group = findDateGroup(value, row);
    }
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
  const { dataRows, ...counts } = excludeTotalRows(rows);
  const groups = dataRows.map((row) => {
    const value = row.cells[name];
    const isDate = type === 'date' && typeof value === 'string';
    const group = createChartGroup(row, null, value, isDate ? getDateCellDayNumber(value) : null);
    addRow(group, row);
    return group;
  });
  return { groups, ...counts };
}
