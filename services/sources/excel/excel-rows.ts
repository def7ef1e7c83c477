import { readExcelPages } from '@/services/sources/excel/excel-pages';
import { writeExcelCell } from '@/services/sources/excel/excel-writes';
import type { GraphApi } from '@/services/sources/excel/graph-api';
import { insertExcelRow } from '@/services/sources/excel/insert-excel-row';
import type { RowOperations } from '@/services/sources/source-provider';
import { createRowOperations } from '@/services/sources/spreadsheet/row-operations';

export function createExcelRowOperations(api: GraphApi): RowOperations {
  return createRowOperations(api.platform, {
    readPages: (location, limits, onPage) => readExcelPages(api, location, limits, onPage),
    writeCell: (location, cell, limits) => writeExcelCell(api, location, cell, limits),
    insertRow: (location, insertion) => insertExcelRow(api, location, insertion),
  });
}
