import { PROVIDERS } from '@/constants/providers';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/engine/table/table';
import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const { getServer, openSheet } = setUpProviderServer();

const TASKS = [
  ['Task', 'Due', 'Done', 'Amount'],
  ['Mop', '2027-01-09', false, 12.5],
  ['Cook', null, true, 0],
];

function createNumberedRows(rowCount: number, columnCount = 2) {
  const createRow = (label: string) =>
    Array.from({ length: columnCount }, (_, index) => `${label} part ${index}`);
  return [
    createRow('Header'),
    ...Array.from({ length: rowCount }, (_, index) => createRow(`Row ${index}`)),
  ];
}

describe.each(PROVIDERS)('%s', (provider) => {
  const isSpreadsheet = provider === 'gsheets' || provider === 'excel';
  const multiPageRows = isSpreadsheet ? createNumberedRows(3000, 10) : createNumberedRows(230);

  test('finds a file by a name that contains quotes', async () => {
    const { account, control, source } = await openSheet(provider, TASKS);
    await control.createFile({
      ...account,
      name: "Kid's jobs",
      sheets: [{ name: "Kid's jobs", rows: TASKS }],
    });

    const { files } = await source.listFiles({ query: "Kid's", cursor: null });

    expect(files.map((file) => file.name)).toEqual(["Kid's jobs"]);
  });

  test('lists every file across pages', async () => {
    const { account, control, source } = await openSheet(provider, TASKS);
    const sheets = [{ name: 'Tasks', rows: TASKS }];
    await Promise.all(
      Array.from({ length: 110 }, (_, index) =>
        control.createFile({ ...account, name: `File ${index}`, sheets }),
      ),
    );

    const sourceRefs = [];
    let cursor: string | null = null;
    do {
      const page = await source.listFiles({ query: '', cursor });
      sourceRefs.push(...page.files.map((file) => file.sourceRef));
      cursor = page.nextCursor;
    } while (cursor !== null);

    expect(new Set(sourceRefs).size).toBe(111);
  });

  test('offers every sheet of a file', async () => {
    const { account, control, source } = await openSheet(provider, TASKS);
    const sheets = ['Home', 'Work'].map((name) => ({ name, rows: TASKS }));
    const file = await control.createFile({ ...account, name: 'Plans', sheets });

    expect(await source.listSheets(file.sourceRef)).toEqual(file.sheets);
  });

  test('reads typed cells', async () => {
    const { fetchCells } = await openSheet(provider, TASKS);

    expect(await fetchCells()).toEqual([
      { Task: 'Mop', Due: '2027-01-09', Done: false, Amount: 12.5 },
      { Task: 'Cook', Due: null, Done: true, Amount: 0 },
    ]);
  });

  test('keeps the displayed text of an amount', async () => {
    const currency = { code: 'GBP', symbol: '£' };
    const formats = { Amount: { type: 'currency', decimalCount: 2, currency } } as const;
    const { fetchRows } = await openSheet(provider, TASKS, { formats });

    expect((await fetchRows()).rows[0].displayText?.Amount).toBe('£12.50');
  });

  test('keeps a checkbox column in which nothing is checked', async () => {
    const { fetchCells } = await openSheet(provider, [
      ['Task', 'Done'],
      ['Mop', false],
    ]);

    expect(await fetchCells()).toEqual([{ Task: 'Mop', Done: false }]);
  });

  test('reads an image as a URL that serves it', async () => {
    const rows = [
      ['Name', 'Photo'],
      ['Cat', `${getServer().url}/images/kyoto.png`],
    ];
    const { fetchRows } = await openSheet(provider, rows, {
      formats: { Photo: { type: 'image' } },
    });

    const table = await fetchRows();

    const response = await fetch(String(table.rows[0].cells.Photo));
    expect((await response.blob()).type).toBe('image/png');
  });

  test('keeps the columns of a sheet without rows', async () => {
    const { fetchRows } = await openSheet(provider, [['Task', 'Due']]);

    expect(await fetchRows()).toMatchObject({
      columns: [{ name: 'Task' }, { name: 'Due' }],
      rows: [],
    });
  });

  test('reads columns that are named like object properties', async () => {
    const { fetchCells } = await openSheet(provider, [
      ['constructor', '__proto__'],
      ['Mop', 'Hall'],
    ]);

    expect(Object.entries((await fetchCells())[0])).toEqual([
      ['constructor', 'Mop'],
      ['__proto__', 'Hall'],
    ]);
  });

  test('retains only keepColumns, whatever their letter case', async () => {
    const { fetchRows } = await openSheet(provider, TASKS);

    const table = await fetchRows({ keepColumns: ['AMOUNT'] });

    expect(table.rows.map((row) => row.cells)).toEqual([{ Amount: 12.5 }, { Amount: 0 }]);
  });

  test.each(['Q1', "Kid's jobs"])('reads the same rows after a rename to %s', async (name) => {
    const { control, location, fetchRows } = await openSheet(provider, TASKS);
    const expectedTable = await fetchRows();

    await control.renameSheet({ ...location, name });

    expect(await fetchRows()).toEqual(expectedTable);
  });

  test('reads every page in order', async () => {
    const { fetchCells } = await openSheet(provider, multiPageRows);

    expect((await fetchCells()).map(Object.values)).toEqual(multiPageRows.slice(1));
  });

  test('reports progress after each page', async () => {
    const { fetchRows } = await openSheet(provider, multiPageRows);
    const onProgress = jest.fn();

    await fetchRows({ onProgress });

    expect(onProgress.mock.calls.length).toBeGreaterThanOrEqual(3);
    expect(onProgress).toHaveBeenLastCalledWith(multiPageRows.length - 1);
  });

  test('fails as a whole when a later page fails', async () => {
    const { fetchRows, injectFault } = await openSheet(provider, multiPageRows);
    await injectFault({ effect: { kind: 'status', status: 503 }, skipCount: 3, count: 10 });

    await expect(fetchRows()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('reads no further page after a cancellation', async () => {
    const { fetchRows } = await openSheet(provider, multiPageRows);
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = fetchRows({ signal: controller.signal, onProgress });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('refuses a source beyond maxCellCount after its first page', async () => {
    const { fetchRows, listRequests } = await openSheet(provider, multiPageRows);

    await expect(fetchRows({ maxCellCount: 50 })).rejects.toMatchObject({ code: 'tooLarge' });
    expect((await listRequests()).length).toBeLessThanOrEqual(2);
  });

  test.each([
    ['rows', createNumberedRows(MAX_ROW_COUNT + 1, 1)],
    ['columns', createNumberedRows(1, MAX_COLUMN_COUNT + 1)],
  ])('refuses a source with too many %s', async (_, rows) => {
    const { fetchRows } = await openSheet(provider, rows);

    await expect(fetchRows()).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('reports a file that is not shared with the account as noAccess', async () => {
    const { account, control, location, fetchRows } = await openSheet(provider, TASKS);

    await control.setAccess({ ...location, email: account.email, access: null });

    await expect(fetchRows()).rejects.toMatchObject({ code: 'noAccess' });
  });

  test('refreshes an expired token silently', async () => {
    const { account, control, fetchCells } = await openSheet(provider, TASKS);

    await control.expireTokens(account);

    expect(await fetchCells()).toHaveLength(2);
  });

  test('reports a revoked grant as signInNeeded', async () => {
    const { account, control, fetchRows } = await openSheet(provider, TASKS);

    await control.revokeTokens(account);

    await expect(fetchRows()).rejects.toMatchObject({ code: 'signInNeeded' });
  });

  test('sends no further request during the delay of a 429', async () => {
    const { fetchRows, injectFault, listRequests } = await openSheet(provider, TASKS);
    await injectFault({ effect: { kind: 'status', status: 429, retryAfterSeconds: 30 } });

    await expect(fetchRows()).rejects.toMatchObject({ code: 'rateLimited' });
    await expect(fetchRows()).rejects.toMatchObject({ code: 'rateLimited' });

    expect(await listRequests()).toHaveLength(1);
  });
});
