import type { NewRowField } from '@/engine/rows/new-row';
import { foldAccents } from '@/engine/table/fold-text';
import type { Table } from '@/engine/table/table';
import { getDistinctValues } from '@/engine/views/column-values';

const MAX_CANDIDATE_COUNT = 1000;
const MAX_SUGGESTION_COUNT = 8;
const MAX_SUGGESTION_LENGTH = 80;

/** Returns a function from typed text to the column's own values, the most frequent first. */
export function createSuggester(
  table: Table,
  { column, hasRepeats }: NewRowField,
): (text: string) => string[] {
  const dataTable = { ...table, rows: table.rows.filter((row) => !row.isTotal) };
  const candidates = getDistinctValues(dataTable, column.name, MAX_CANDIDATE_COUNT)
    .filter(({ label }) => label.length <= MAX_SUGGESTION_LENGTH)
    .map(({ label }) => ({ label, searchKey: foldAccents(label) }));
  const frequentLabels = hasRepeats
    ? candidates.slice(0, MAX_SUGGESTION_COUNT).map(({ label }) => label)
    : [];

  return (text) => {
    const query = foldAccents(text);
    // After a tap on a suggestion, the others stay available for a correction.
    if (query === '' || frequentLabels.includes(text)) {
      return frequentLabels;
    }
    return candidates
      .filter(({ searchKey }) => searchKey.includes(query))
      .sort(
        (first, second) =>
          Number(second.searchKey.startsWith(query)) - Number(first.searchKey.startsWith(query)),
      )
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ label }) => label);
  };
}
