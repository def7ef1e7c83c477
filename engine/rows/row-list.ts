import type { FormattedRow, PipelineResult } from '@/engine/pipeline/pipeline-result';
import { formatGroupLabel } from '@/engine/scene/cell-format';
import type { FormatContext } from '@/engine/scene/scene-input';
import { getCell, getDisplayText } from '@/engine/table/cell-values';
import { foldAccents, foldFinalSigma } from '@/engine/table/fold-text';
import { memoizeByKey } from '@/engine/table/memoize';
import type { CellValue, Column, Row } from '@/engine/table/table';

export interface GroupItem {
  readonly type: 'group';
  readonly key: string;
  readonly label: string;
  readonly rowCount: number;
}

export interface RowItem {
  readonly type: 'row';
  readonly key: string;
  readonly row: FormattedRow;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export type ListItem = GroupItem | RowItem;

export type RowSearch = (rows: readonly FormattedRow[], query: string) => readonly FormattedRow[];

/**
 * Returns a search for the rows that hold every word of a query, ignoring case and accents. It
 * indexes each row once, on first use. A date also matches its listed form, such as "Today".
 */
export function createRowSearch(columns: readonly Column[], context: FormatContext): RowSearch {
  const searchedColumns = columns.filter(({ type }) => type !== 'boolean' && type !== 'image');
  const dateColumns = columns.filter(({ type }) => type === 'date');
  const formatDate = memoizeByKey((value: CellValue) =>
    value === null ? '' : formatGroupLabel({ value, label: '' }, context),
  );
  const getSearchText = memoizeByKey((row: Row) => {
    const texts = searchedColumns.map(({ name }) => getDisplayText(row, name));
    const dateTexts = dateColumns.map(({ name }) => formatDate(getCell(row, name)));
    return foldFinalSigma(foldAccents([...texts, ...dateTexts].join('\n')));
  });
  return (rows, query) => {
    const words = foldFinalSigma(foldAccents(query)).split(/\s+/).filter(Boolean);
    return rows.filter((row) => words.every((word) => getSearchText(row).includes(word)));
  };
}

function createRowItems(rows: readonly FormattedRow[]): RowItem[] {
  return rows.map((row, index) => ({
    type: 'row',
    key: `row:${row.id}`,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

/** Flattens the rows that `selectRows` keeps, each group after its header. */
export function listRowItems(
  result: PipelineResult,
  selectRows: (rows: readonly FormattedRow[]) => readonly FormattedRow[],
  context: FormatContext,
): ListItem[] {
  if (result.groups === null) {
    return createRowItems(selectRows(result.rows));
  }
  return result.groups.flatMap((group, index): ListItem[] => {
    const rows = selectRows(group.rows);
    if (rows.length === 0) {
      return [];
    }
    const label = formatGroupLabel(group, context);
    return [
      { type: 'group', key: `group:${index}`, label, rowCount: rows.length },
      ...createRowItems(rows),
    ];
  });
}
