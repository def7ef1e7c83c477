import type { Grid, GridOptions } from '@/engine/table/grid';
import type { Table } from '@/engine/table/table';
import { createTableBuilder } from '@/engine/table/table-builder';

/** Converts a whole sheet to a table. Throws `TableTooLargeError` past a limit. */
export function normalizeGrid(grid: Grid, options: GridOptions): Table {
  const builder = createTableBuilder(options);
  builder.appendRows(grid);
  return builder.build();
}
