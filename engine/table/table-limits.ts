import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/engine/table/table';

type TableLimit = 'rows' | 'columns';

const MAX_COUNTS: Record<TableLimit, number> = { rows: MAX_ROW_COUNT, columns: MAX_COLUMN_COUNT };

/** A source beyond a limit is refused, because a truncated table would give wrong totals. */
export class TableTooLargeError extends Error {
  readonly limit: TableLimit;
  readonly maxCount: number;

  constructor(limit: TableLimit) {
    super(`The table exceeds the limit of ${MAX_COUNTS[limit]} ${limit}`);
    this.name = 'TableTooLargeError';
    this.limit = limit;
    this.maxCount = MAX_COUNTS[limit];
  }
}

export function assertWithinLimit(limit: TableLimit, count: number): void {
  if (count > MAX_COUNTS[limit]) {
    throw new TableTooLargeError(limit);
  }
}
