import { createAirtableProvider } from '@/services/sources/airtable/airtable-provider';
import { createFakeFileStorage } from '@/test/fakes/platform-services';
import {
  createTemplateRequest,
  getLocation,
  setUpProviderServer,
} from '@/test/support/provider-server-sheets';

const PRICE_COLUMN_INDEX = 3;

const { openSheet } = setUpProviderServer();

/** A Stock Portfolio whose formula fields were refused. Its first holding has 120 shares. */
async function createPortfolio() {
  const sheet = await openSheet('airtable', [['Name']]);
  const body = { error: { type: 'UNSUPPORTED_FIELD_TYPE_FOR_CREATE' } };
  const effect = { kind: 'status', status: 422, body } as const;
  await sheet.injectFault({ pathIncludes: '/fields', effect, count: 4 });
  const request = createTemplateRequest('stockPortfolio', sheet.location.sourceRef);
  const location = getLocation(await sheet.source.createTemplateTable(request));
  const setPriceCell = (rowIndex: number, cell: string | number | null) =>
    sheet.control.setCell({ ...location, rowIndex, columnIndex: PRICE_COLUMN_INDEX, cell });
  const fetchFirstRow = async (source = sheet.source) =>
    (await source.fetchRows(location, { keepColumns: ['Value', 'Gain'] })).rows[0];
  return { ...sheet, location, request, setPriceCell, fetchFirstRow };
}

test('computes a refused formula from the current price', async () => {
  const { fetchFirstRow, setPriceCell } = await createPortfolio();

  await setPriceCell(1, 100);

  expect((await fetchFirstRow()).cells).toEqual({ Value: 12_000, Gain: 180 });
});

test('gives an error, not zero, for a missing price', async () => {
  const { fetchFirstRow, setPriceCell } = await createPortfolio();

  await setPriceCell(1, null);

  expect(await fetchFirstRow()).toMatchObject({
    cells: { Value: null },
    displayText: { Value: '#ERROR!' },
  });
});

test('computes a refused formula after its operand was renamed', async () => {
  const { fetchFirstRow, setPriceCell } = await createPortfolio();

  await setPriceCell(0, 'Quote');

  expect((await fetchFirstRow()).cells.Value).toBe(13_488);
});

test('computes a refused formula on another device', async () => {
  const { fetchFirstRow, platform } = await createPortfolio();

  const otherSource = createAirtableProvider({ ...platform, fileStorage: createFakeFileStorage() });

  expect((await fetchFirstRow(otherSource)).cells.Value).toBe(13_488);
});

test('adds no column twice on a retry', async () => {
  const { location, request, source } = await createPortfolio();

  await source.createTemplateTable(request);

  expect((await source.fetchRows(location)).columns).toHaveLength(request.table.columns.length);
});
