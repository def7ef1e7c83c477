import { PROVIDERS } from '@/constants/providers';
import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const { openSheet } = setUpProviderServer();

const GROCERIES = [
  ['Item', 'Done'],
  ['Milk', false],
  ['Eggs', false],
  ['Rice', false],
];

const APPEND_REQUESTS = {
  gsheets: { pathIncludes: ':batchUpdate' },
  excel: { method: 'PATCH' },
  notion: { pathIncludes: '/pages' },
  airtable: { method: 'POST' },
};

describe.each(PROVIDERS)('%s', (provider) => {
  async function openGroceries() {
    const sheet = await openSheet(provider, GROCERIES);
    const readCheckedItems = async () =>
      (await sheet.readRows()).flatMap(([item, done]) => (done ? item : []));
    return { ...sheet, readCheckedItems, writeRice: await sheet.prepareWrite(2, 'Done') };
  }

  test('writes only the toggled cell after a row was deleted', async () => {
    const { control, location, prepareWrite, readRows } = await openSheet(provider, GROCERIES);
    const writeEggs = await prepareWrite(1, 'Done');
    await control.deleteRow({ ...location, rowIndex: 1 });

    await writeEggs(true);

    expect(await readRows()).toEqual([
      ['Eggs', true],
      ['Rice', false],
    ]);
  });

  test('writes only the toggled cell after a row was inserted', async () => {
    const { control, location, readCheckedItems, writeRice } = await openGroceries();
    await control.insertRow({ ...location, rowIndex: 1, cells: ['Tea', false] });

    await writeRice(true);

    expect(await readCheckedItems()).toEqual(['Rice']);
  });

  test('writes only the toggled cell after the rows were sorted', async () => {
    const { control, location, readCheckedItems, writeRice } = await openGroceries();
    await control.sortRows({ ...location, columnIndex: 0, direction: 'desc' });

    await writeRice(true);

    expect(await readCheckedItems()).toEqual(['Rice']);
  });

  test('distinguishes rows by a column that the widget does not use', async () => {
    const rows = [
      ['Bill', 'Month', 'Paid'],
      ['Rent', 'January', false],
      ['Rent', 'February', false],
    ];
    const { prepareWrite, readRows } = await openSheet(provider, rows);
    const writeJanuary = await prepareWrite(0, 'Paid', ['Bill', 'Paid']);

    await writeJanuary(true);

    expect((await readRows()).map((row) => row[2])).toEqual([true, false]);
  });

  test('undoes a toggle with the same row id', async () => {
    const { readRows, writeRice } = await openGroceries();
    await writeRice(true);

    await writeRice(false);

    expect(await readRows()).toEqual(GROCERIES.slice(1));
  });

  test.each(['2027-01-05', null])('writes a date, and then %s again', async (previousDate) => {
    const rows = [
      ['Task', 'Last done'],
      ['Water', previousDate],
      ['Dust', '2027-01-01'],
    ];
    const { fetchCells, prepareWrite } = await openSheet(provider, rows);
    const writeDate = await prepareWrite(0, 'Last done');

    await writeDate('2027-01-09');
    expect((await fetchCells())[0]['Last done']).toBe('2027-01-09');

    await writeDate(previousDate);
    expect((await fetchCells())[0]['Last done']).toBe(previousDate);
  });

  test('writes nothing when the row was deleted', async () => {
    const { control, location, readCheckedItems, writeRice } = await openGroceries();
    await control.deleteRow({ ...location, rowIndex: 3 });

    await expect(writeRice(true)).rejects.toMatchObject({ code: 'rowMissing' });
    expect(await readCheckedItems()).toEqual([]);
  });

  test('writes nothing to a formula cell', async () => {
    const rows = [
      ['Item', 'Stock', 'Done'],
      ['Milk', 0, { value: false, formula: '=B2>0' }],
    ];
    const { prepareWrite, readRows } = await openSheet(provider, rows);
    const writeMilk = await prepareWrite(0, 'Done');

    await expect(writeMilk(true)).rejects.toMatchObject({ code: 'cellComputed' });
    expect(await readRows()).toEqual([['Milk', 0, false]]);
  });

  test('reports a write by a read-only user as noAccess', async () => {
    const { account, control, location, writeRice } = await openGroceries();

    await control.setAccess({ ...location, email: account.email, access: 'read' });

    await expect(writeRice(true)).rejects.toMatchObject({ code: 'noAccess' });
  });

  test('appends a row of typed cells', async () => {
    const rows = [
      ['Item', 'Date', 'Amount', 'Paid'],
      ['Tea', '2027-01-08', 3, false],
    ];
    const { fetchCells, location, source } = await openSheet(provider, rows);

    await source.appendRow(location, [
      { column: 'Amount', value: 12.5 },
      { column: 'Item', value: 'Lunch' },
      { column: 'Date', value: '2027-01-09', isDate: true },
      { column: 'Paid', value: true },
    ]);

    expect((await fetchCells())[1]).toEqual({
      Item: 'Lunch',
      Date: '2027-01-09',
      Amount: 12.5,
      Paid: true,
    });
  });

  test.each(['=1+1', '+49 30 1234', '007', "'quoted"])('appends %s as text', async (text) => {
    const { location, readRows, source } = await openSheet(provider, GROCERIES);

    await source.appendRow(location, [{ column: 'Item', value: text }]);

    expect((await readRows())[3][0]).toBe(text);
  });

  test('does not repeat an append whose response was lost', async () => {
    const { injectFault, location, readRows, source } = await openSheet(provider, GROCERIES);
    await injectFault({ ...APPEND_REQUESTS[provider], effect: { kind: 'lostResponse' } });

    const result = source.appendRow(location, [{ column: 'Item', value: 'Tea' }]);

    await expect(result).rejects.toMatchObject({ code: 'unconfirmed' });
    expect((await readRows()).map(([item]) => item)).toEqual(['Milk', 'Eggs', 'Rice', 'Tea']);
  });

  test('appends nothing when a column no longer exists', async () => {
    const { location, readRows, source } = await openSheet(provider, GROCERIES);

    const result = source.appendRow(location, [
      { column: 'Item', value: 'Tea' },
      { column: 'Shop', value: 'Market' },
    ]);

    await expect(result).rejects.toMatchObject({ code: 'valueRejected' });
    expect(await readRows()).toHaveLength(3);
  });
});
