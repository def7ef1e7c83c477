import type { Aggregation } from '@/engine/configuration';
import {
  createCellAccumulator,
  type RowAccumulator,
  type Summary,
} from '@/engine/pipeline/aggregate';
import { createBucketReader } from '@/engine/pipeline/date-buckets';
import { excludeTotalRows } from '@/engine/pipeline/exclude-total-rows';
import { getTextKey } from '@/engine/pipeline/group-rows';
import type { TotalRowCounts } from '@/engine/pipeline/pipeline-result';
import { DAY_LENGTH } from '@/engine/table/calendar-days';
import { getCalendarDay } from '@/engine/table/cell-values';
import { createTextCache } from '@/engine/table/memoize';
import type { CellValue, Column, Row } from '@/engine/table/table';

/** The rows of one point, and the summary of their y cells. */
export interface ChartGroup extends Summary {
  /** The first row's x cell. */
  readonly value: CellValue;
  /** See `ChartPoint`. */
  readonly day: string | null;
  readonly rows: Row[];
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

function createChartGroup(firstRow: Row, value: CellValue, day: string | null): ChartGroup {
  return { value, day, rows: [firstRow], count: 0, accumulator: 0, skippedCellCount: 0 };
}

/**
 * Returns one group for each x value, in order of first appearance. Unless `keepsAllRows`, a group
 * holds only its first row.
 */
export function summarizeByValue(
  rows: readonly Row[],
  options: ChartGroupOptions & { readonly keepsAllRows: boolean },
): ChartGroups {
  const { xColumn, yColumn, aggregation, keepsAllRows } = options;
  const isDateAxis = xColumn.type === 'date';
  const getBucketDay = createBucketReader(aggregation.dateBucket);
  const groupsByKey = new Map<string | null, ChartGroup>();
  const groupsByText = createTextCache<ChartGroup>();

  function addGroup(key: string | null, value: CellValue, row: Row): ChartGroup {
    // A date column can also hold a number, whose key is not a day.
    const group = createChartGroup(row, value, isDateAxis ? getCalendarDay(key) : null);
    groupsByKey.set(key, group);
    return group;
  }

  function findGroup(value: CellValue, row: Row): ChartGroup {
    const isDate = isDateAxis && typeof value === 'string';
    const key = isDate ? getBucketDay(value) : getTextKey(value);
    const group = groupsByKey.get(key) ?? addGroup(key, value, row);
    // Times rarely repeat, so they are not worth caching.
    if (!isDate || value.length === DAY_LENGTH) {
      groupsByText[`${value ?? ''}`] = group;
    }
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
    const group = groupsByText[`${value ?? ''}`] ?? findGroup(value, row);
    if (keepsAllRows && row !== group.rows[0]) {
      group.rows.push(row);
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
    const group = createChartGroup(row, value, type === 'date' ? getCalendarDay(value) : null);
    addRow(group, row);
    return group;
  });
  return { groups, ...counts };
}
