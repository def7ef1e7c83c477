import { readDriveItem } from '@/services/sources/excel/excel-files';
import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const { openSheet } = setUpProviderServer();

test.each([
  ['noAccess', 401, { code: 'FileOpenUserUnauthorized' }],
  ['unsupportedFile', 501, { code: 'NotImplemented', innerError: { code: 'unsupportedWorkbook' } }],
  ['unavailable', 423, { code: 'notAllowed', innererror: { code: 'resourceLocked' } }],
])('reports %s for status %i with %j', async (code, status, error) => {
  const { fetchRows, injectFault } = await openSheet('excel', []);

  await injectFault({ effect: { kind: 'status', status, body: { error } } });

  await expect(fetchRows()).rejects.toMatchObject({ code });
});

test('refuses a far too large used range without reading a cell', async () => {
  const { control, fetchRows, listRequests, location } = await openSheet('excel', [['Item']]);
  await control.setCell({ ...location, rowIndex: 40_000, columnIndex: 0, cell: 'Lamp' });

  await expect(fetchRows()).rejects.toMatchObject({ code: 'tooLarge' });
  expect(await listRequests()).toHaveLength(1);
});

test("refers to a shared file by its owner's drive", () => {
  const remoteItem = { id: 'B!7', parentReference: { driveId: 'B' } };

  const file = readDriveItem({
    id: 'A!1',
    parentReference: { driveId: 'A' },
    name: 'Plan.xlsx',
    remoteItem,
  });

  expect(file.sourceRef).toBe('B/B!7');
});

test('finds a workbook by a search text that contains a slash', async () => {
  const { account, control, source } = await openSheet('excel', []);
  await control.createFile({ ...account, name: 'Budget 26 27', sheets: [] });

  const { files } = await source.listFiles({ query: '26/27', cursor: null });

  expect(files).toMatchObject([{ name: 'Budget 26 27' }]);
});

test('lists the root directory when the search finds nothing', async () => {
  const { injectFault, source } = await openSheet('excel', []);
  const effect = { kind: 'status', status: 200, body: { value: [] } } as const;
  await injectFault({ pathIncludes: '/search', effect });

  const { files } = await source.listFiles({ query: '', cursor: null });

  expect(files).toMatchObject([{ name: 'Household' }]);
});

describe('when someone else writes to the row of an append', () => {
  async function prepareConflict(requestPattern: RegExp) {
    const sheet = await openSheet('excel', [['Item'], ['Lamp']]);
    const { control, location, source } = sheet;
    sheet.runAfterResponse(requestPattern, () =>
      control.setCell({ ...location, rowIndex: 2, columnIndex: 0, cell: 'Desk' }),
    );
    const appendRug = () => source.appendRow(location, [{ column: 'Item', value: 'Rug' }]);
    return { ...sheet, appendRug };
  }

  test('keeps both rows if their write comes first', async () => {
    const { appendRug, readRows } = await prepareConflict(/\/insert$/);

    await appendRug();

    expect((await readRows()).flat()).toEqual(['Lamp', 'Rug', 'Desk']);
  });

  test('reports unconfirmed if their write comes second', async () => {
    const { appendRug } = await prepareConflict(/^PATCH/);

    await expect(appendRug()).rejects.toMatchObject({ code: 'unconfirmed' });
  });
});

test.each([/\/insert$/, /^PATCH/])(
  'keeps both rows when another device appends after the request %p',
  async (requestPattern) => {
    const { location, readRows, runAfterResponse, source } = await openSheet('excel', [
      ['Item'],
      ['Lamp'],
    ]);
    const appendItem = (value: string) => source.appendRow(location, [{ column: 'Item', value }]);
    runAfterResponse(requestPattern, () => appendItem('Desk'));

    await appendItem('Rug');

    expect((await readRows()).flat().filter(Boolean)).toEqual(['Lamp', 'Rug', 'Desk']);
  },
);
