import { readGoogleRow } from '@/services/sources/google-sheets/google-cells';
import { createGoogleSheetsProvider } from '@/services/sources/google-sheets/google-sheets-provider';
import {
  createTemplateRequest,
  getLocation,
  setUpProviderServer,
} from '@/test/support/provider-server-sheets';

const { openSheet } = setUpProviderServer();

function createRows(rowCount: number, columnCount: number) {
  const headers = Array.from({ length: columnCount }, (_, index) => `Field ${index}`);
  return [headers, ...Array.from({ length: rowCount }, (_, index) => headers.map(() => index))];
}

test('refreshes 200 rows in one request each time', async () => {
  const { fetchRows, listRequests } = await openSheet('gsheets', createRows(200, 26));

  await fetchRows();
  await fetchRows();

  expect(await listRequests()).toHaveLength(2);
});

test.each([
  ['many columns', createRows(600, 60)],
  ['long texts', [['Notes'], ...Array.from({ length: 600 }, () => ['word '.repeat(300)])]],
])('reads a sheet of %s in pages of about 1 MB once its size is known', async (_, rows) => {
  const { fetchRows, platform } = await openSheet('gsheets', rows);
  await fetchRows();
  const byteCounts: number[] = [];
  platform.http.interceptors.response.use((response) => {
    byteCounts.push(JSON.stringify(response.data).length);
    return response;
  });

  await fetchRows();

  expect(Math.max(...byteCounts)).toBeLessThan(1_100_000);
});

test('starts with the page that a stored sheet size of version 1 allows', async () => {
  const { location, platform } = await openSheet('gsheets', createRows(200, 2));
  const sheetKey = `${location.sourceRef}/${location.sheetId}`;
  const content = `{"version":1,"data":{"${sheetKey}":{"rowCount":200,"byteCount":2000000}}}`;
  await platform.fileStorage.writeFile('google-sheet-sizes.json', content);
  const source = createGoogleSheetsProvider({ ...platform, pageByteCount: 200_000 });
  const onProgress = jest.fn();

  await source.fetchRows(location, { onProgress });

  expect(onProgress).toHaveBeenNthCalledWith(1, 19);
});

test("parses text with the spreadsheet's locale", async () => {
  const { fetchCells } = await openSheet(
    'gsheets',
    [
      ['Item', 'Cost'],
      ['Tea', '7,125'],
    ],
    { locale: 'de-DE' },
  );

  expect((await fetchCells())[0].Cost).toBe(7.125);
});

test('treats the output of an array formula as computed', () => {
  const [cell] = readGoogleRow(
    { values: [{ effectiveValue: { boolValue: true }, formattedValue: 'TRUE' }] },
    3,
  );

  expect(cell?.isFormula).toBe(true);
});

test("creates a template in the phone's locale without its extensions", async () => {
  const { platform } = await openSheet('gsheets', []);
  const source = createGoogleSheetsProvider({ ...platform, locale: 'en-GB-u-hc-h12-x-en-GB' });
  const sendRequest = jest.spyOn(platform.http, 'request');

  await source.createTemplateTable(createTemplateRequest('toDoList'));

  expect(JSON.stringify(sendRequest.mock.calls)).toContain('"locale":"en_GB"');
});

test("creates a template when Sheets does not support the phone's locale", async () => {
  const { platform } = await openSheet('gsheets', []);
  const source = createGoogleSheetsProvider({ ...platform, locale: 'zh-Hans-DE' });

  const created = await source.createTemplateTable(createTemplateRequest('toDoList'));

  expect((await source.fetchRows(getLocation(created))).rows).not.toHaveLength(0);
});

test.each([
  'https://docs.google.com/spreadsheets/u/1/d/ID/edit?usp=sharing',
  'https://drive.google.com/open?id=ID',
])('opens the link %s', async (link) => {
  const { location, source } = await openSheet('gsheets', []);

  const file = await source.getFileByLink?.(link.replace('ID', location.sourceRef));

  expect(file?.name).toBe('Household');
});

test.each([
  ['unsupportedFile', 400, { message: 'This operation is not supported for this document' }],
  ['noAccess', 400, { message: 'You are trying to edit a protected cell or object.' }],
  ['rateLimited', 403, { errors: [{ reason: 'userRateLimitExceeded' }] }],
  ['signInNeeded', 403, { details: [{ reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT' }] }],
  ['unavailable', 403, { details: [{ reason: 'SERVICE_DISABLED' }] }],
])('reports %s for status %i with %j', async (code, status, error) => {
  const { fetchRows, injectFault } = await openSheet('gsheets', []);

  await injectFault({ effect: { kind: 'status', status, body: { error } }, count: 2 });

  await expect(fetchRows()).rejects.toMatchObject({ code });
});

test('reports notFound when the response lacks the requested sheet', async () => {
  const { fetchRows, injectFault, location } = await openSheet('gsheets', []);
  const body = {
    properties: {},
    sheets: [{ properties: { sheetId: Number(location.sheetId) + 1 } }],
  };

  await injectFault({ effect: { kind: 'status', status: 200, body } });

  await expect(fetchRows()).rejects.toMatchObject({ code: 'notFound' });
});
