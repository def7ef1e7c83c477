import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/engine/table/table';
import { SourceError } from '@/services/sources/source-error';
import type { FetchRowsOptions } from '@/services/sources/source-provider';

interface TableSize {
  readonly rowCount: number;
  readonly columnCount: number;
  /** The number of columns that `keepColumns` leaves. */
  readonly retainedColumnCount: number;
}

export function assertAtMost(name: string, count: number, limit: number): void {
  if (count > limit) {
    throw new SourceError('tooLarge', `${name} ${count} exceeds the limit of ${limit}`);
  }
}

/** Adapters call this after each page, so that a large source is refused without being read. */
export function assertWithinLimits(
  { rowCount, columnCount, retainedColumnCount }: TableSize,
  { maxCellCount = Infinity }: Pick<FetchRowsOptions, 'maxCellCount'> = {},
): void {
  assertAtMost('rowCount', rowCount, MAX_ROW_COUNT);
  assertAtMost('columnCount', columnCount, MAX_COLUMN_COUNT);
  assertAtMost('cellCount', rowCount * retainedColumnCount, maxCellCount);
}
