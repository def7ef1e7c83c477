import { type Context, Hono } from 'hono';

import {
  findUsedRange,
  parseRangeSegment,
  renderRange,
  updateRange,
} from '@/dev/provider-servers/microsoft/excel-ranges';
import { createGraphError, requireFile } from '@/dev/provider-servers/microsoft/graph-access';
import { insertFormattedRow } from '@/dev/provider-servers/sheet-cells';
import { markModified, type ProviderStore, type StoredSheet } from '@/dev/provider-servers/store';

const ENTIRE_ROW_PATTERN = /^range\(address='(\d+):\1'\)$/;

/** The routes below `/drives/:driveId/items/:itemId/workbook`. */
export function createWorkbookRoutes(store: ProviderStore): Hono {
  const app = new Hono();

  function requireSheet(context: Context): StoredSheet {
    const file = requireFile(store, context);
    const sheet = file.sheets.find(({ id }) => id === context.req.param('sheetId'));
    if (!sheet) {
      throw createGraphError(404, 'ItemNotFound', "The requested resource doesn't exist.");
    }
    if (context.req.method !== 'GET') {
      markModified(file);
    }
    return sheet;
  }

  app.get('/names', (context) => {
    const { definedNames = [] } = requireFile(store, context);
    return context.json({ value: definedNames.map((name) => ({ name })) });
  });

  app.get('/worksheets', (context) => {
    const { sheets } = requireFile(store, context);
    return context.json({
      value: sheets.map(({ id, name }) => ({ id, name, visibility: 'Visible' })),
    });
  });

  app.get('/worksheets/:sheetId/:range', (context) => {
    const sheet = requireSheet(context);
    const segment = context.req.param('range');
    const isUsedRange = segment === 'usedRange(valuesOnly=true)';
    const bounds = isUsedRange ? findUsedRange(sheet) : parseRangeSegment(segment);
    return context.json(renderRange(sheet, bounds, context.req.query('$select')));
  });

  app.patch('/worksheets/:sheetId/:range', async (context) => {
    const sheet = requireSheet(context);
    const bounds = parseRangeSegment(context.req.param('range'));
    updateRange(sheet, bounds, await context.req.json());
    return context.json(renderRange(sheet, bounds));
  });

  app.post('/worksheets/:sheetId/:range/insert', async (context) => {
    const sheet = requireSheet(context);
    const rowNumber = ENTIRE_ROW_PATTERN.exec(context.req.param('range'))?.[1];
    if (rowNumber === undefined || (await context.req.json()).shift !== 'Down') {
      throw createGraphError(400, 'InvalidArgument', 'This fake inserts only one entire row.');
    }
    const rowIndex = Number(rowNumber) - 1;
    insertFormattedRow('excel', sheet, { rowIndex, formatRowIndex: rowIndex - 1 });
    return context.json({ rowIndex, rowCount: 1, values: null });
  });

  return app;
}
