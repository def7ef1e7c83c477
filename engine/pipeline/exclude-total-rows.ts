import type { TotalRowCounts } from '@/engine/pipeline/pipeline-result';
import type { Row } from '@/engine/table/table';

/** Leaves out the user's own Total and Subtotal rows. Most tables have none, and take one pass. */
export function excludeTotalRows(
  rows: readonly Row[],
): TotalRowCounts & { dataRows: readonly Row[] } {
  const flaggedRows = rows.filter((row) => row.isTotal || row.isPossibleTotal);
  const excludedTotalRowCount = flaggedRows.filter((row) => row.isTotal).length;
  return {
    dataRows: excludedTotalRowCount > 0 ? rows.filter((row) => !row.isTotal) : rows,
    excludedTotalRowCount,
    possibleTotalRowCount: flaggedRows.length - excludedTotalRowCount,
  };
}
