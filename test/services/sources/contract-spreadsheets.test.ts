import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const { openSheet } = setUpProviderServer();

const ITEMS = [
  ['Item', 'Cost'],
  ['Lamp', 20],
];
const NEW_ITEM = [{ column: 'Item', value: 'Rug' }];

describe.each(['gsheets', 'excel'] as const)('%s', (provider) => {
  test('opens a file from its link', async () => {
    const { location, source } = await openSheet(provider, ITEMS);
    const link = await source.getSourceUrl(location, null);

    expect(await source.getFileByLink?.(` ${link} `)).toMatchObject({
      sourceRef: location.sourceRef,
      name: 'Household',
    });
  });

  test('reports a link to something else as notFound', async () => {
    const { source } = await openSheet(provider, ITEMS);

    await expect(source.getFileByLink?.('https://example.com/ünrelated')).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test.each(['deleteSheet', 'deleteFile'] as const)(
    'reports notFound after %s',
    async (command) => {
      const { control, fetchRows, location } = await openSheet(provider, ITEMS);

      await control[command](location);

      await expect(fetchRows()).rejects.toMatchObject({ code: 'notFound' });
    },
  );

  test('reads an empty sheet as a table without columns', async () => {
    const { fetchRows } = await openSheet(provider, []);

    expect(await fetchRows()).toMatchObject({ columns: [], rows: [] });
  });

  test('reads an error cell as null with its text', async () => {
    const { fetchRows } = await openSheet(provider, [
      ...ITEMS,
      ['Rug', { value: null, error: '#N/A' }],
    ]);

    expect((await fetchRows()).rows[1]).toMatchObject({
      cells: { Cost: null },
      displayText: { Cost: '#N/A' },
    });
  });

  test('reads a date and time as a wall-clock time', async () => {
    const { fetchCells } = await openSheet(provider, [
      ['Event', 'Start'],
      ['Call', '2027-01-09T23:30:00'],
    ]);

    expect((await fetchCells())[0].Start).toBe('2027-01-09T23:30:00');
  });

  test('reads the URL of an IMAGE() that names a cell', async () => {
    const rows = [
      ['Address', 'Photo'],
      ['https://example.com/42', { value: null, formula: '=IMAGE(A2; 1)' }],
    ];
    const { fetchCells } = await openSheet(provider, rows);

    expect((await fetchCells())[0].Photo).toBe('https://example.com/42');
  });

  test('writes to a table that starts below and to the right of A1', async () => {
    const rows = [[], [], [null, 'Item', 'Done'], [null, 'Milk', false], [null, 'Eggs', false]];
    const { prepareWrite, readRows } = await openSheet(provider, rows);
    const writeMilk = await prepareWrite(0, 'Done');

    await writeMilk(true);

    expect((await readRows()).slice(2)).toEqual([
      [null, 'Milk', true],
      [null, 'Eggs', false],
    ]);
  });

  test('writes to a row on a later page, after a run of empty rows', async () => {
    const emptyRows = Array.from({ length: 8000 }, () => []);
    const rows = [['Item', 'Done'], ['Milk', false], ...emptyRows, ['Eggs', false]];
    const { prepareWrite, readRows } = await openSheet(provider, rows);
    const writeEggs = await prepareWrite(1, 'Done');

    await writeEggs(true);

    expect((await readRows()).flat()).toEqual(['Milk', false, 'Eggs', true]);
  });

  test('writes nothing when an identical row was added', async () => {
    const { control, location, prepareWrite, readRows } = await openSheet(provider, [
      ['Item', 'Done'],
      ['Milk', false],
    ]);
    const writeMilk = await prepareWrite(0, 'Done');
    await control.insertRow({ ...location, rowIndex: 1, cells: ['Milk', false] });

    await expect(writeMilk(true)).rejects.toMatchObject({ code: 'rowAmbiguous' });
    expect((await readRows()).flat()).not.toContain(true);
  });

  test.each([
    ['yes', 'no'],
    ['x', null],
    [1, 0],
  ])("writes the column's own %p and %p", async (checked, unchecked) => {
    const rows = [
      ['Item', 'Done'],
      ['Milk', unchecked],
      ['Eggs', checked],
      ['Rice', unchecked],
    ];
    const { prepareWrite, readRows } = await openSheet(provider, rows);
    const [writeMilk, writeEggs] = [await prepareWrite(0, 'Done'), await prepareWrite(1, 'Done')];

    await writeMilk(true);
    await writeEggs(false);

    expect((await readRows()).map((row) => row[1])).toEqual([checked, unchecked, unchecked]);
  });

  test.each([
    ['a Total row', ['Total', { value: 20, formula: '=SUM(B:B)' }]],
    ['unused checkboxes', [null, null, false]],
  ])('appends above %s', async (_, lastRow) => {
    const { location, readRows, source } = await openSheet(provider, [...ITEMS, lastRow]);

    await source.appendRow(location, NEW_ITEM);

    expect((await readRows()).map(([item]) => item)).toEqual(['Lamp', 'Rug', lastRow[0]]);
  });

  describe('with a Total row that sums a fixed range', () => {
    const rows = [...ITEMS, ['Desk', 80], ['Total', { value: 100, formula: '=SUM(B2:B3)' }]];

    test('appends after the last data row', async () => {
      const { location, readRows, source } = await openSheet(provider, rows);

      await source.appendRow(location, NEW_ITEM);

      expect((await readRows()).map(([item]) => item)).toEqual(['Lamp', 'Desk', 'Rug', 'Total']);
    });

    test('extends the range to the appended row', async () => {
      const { control, location, source } = await openSheet(provider, rows);

      await source.appendRow(location, NEW_ITEM);

      expect((await control.readStoredCells(location))[4][1].formula).toBe('=SUM(B2:B4)');
    });
  });

  test('keeps a row that someone else adds after the sheet was read', async () => {
    const { control, location, readRows, runAfterResponse, source } = await openSheet(
      provider,
      ITEMS,
    );
    runAfterResponse(/getByDataFilter|\/range/, () =>
      control.insertRow({ ...location, rowIndex: 2, cells: ['Desk', 80] }),
    );

    await source.appendRow(location, NEW_ITEM);

    expect((await readRows()).map(([item]) => item)).toEqual(['Lamp', 'Rug', 'Desk']);
  });

  test('appends a date to a sheet that has only its header', async () => {
    const { fetchCells, location, source } = await openSheet(provider, [['Item', 'Due']]);

    await source.appendRow(location, [
      ...NEW_ITEM,
      { column: 'Due', value: '2027-01-09', isDate: true },
    ]);

    expect(await fetchCells()).toEqual([{ Item: 'Rug', Due: '2027-01-09' }]);
  });

  test('does not copy a typed sum into an appended row', async () => {
    const { fetchCells, location, source } = await openSheet(provider, [
      ...ITEMS,
      ['Bulbs', { value: 7, formula: '=3+4' }],
    ]);

    await source.appendRow(location, NEW_ITEM);

    expect((await fetchCells())[2]).toEqual({ Item: 'Rug', Cost: null });
  });

  test('appends nothing when a value is given for a formula column', async () => {
    const rows = [
      ['Item', 'Cost', 'Tax'],
      ['Lamp', 20, { value: 4, formula: '=B2/5' }],
    ];
    const { location, readRows, source } = await openSheet(provider, rows);

    await expect(source.appendRow(location, [{ column: 'Tax', value: 1 }])).rejects.toMatchObject({
      code: 'cellComputed',
    });
    expect(await readRows()).toHaveLength(1);
  });
});
