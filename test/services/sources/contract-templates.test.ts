import { PROVIDERS } from '@/constants/providers';
import { TEMPLATE_KEYS, type TemplateKey } from '@/engine/templates/build-template';
import {
  createTemplateRequest,
  getLocation,
  setUpProviderServer,
} from '@/test/support/provider-server-sheets';

const { openSheet } = setUpProviderServer();

const CREATE_REQUESTS = {
  gsheets: { method: 'POST' },
  excel: { method: 'PUT' },
  notion: { method: 'POST', pathIncludes: '/databases' },
  airtable: { method: 'POST', pathIncludes: '/tables' },
};

describe.each(PROVIDERS)('%s', (provider) => {
  async function prepareTemplate(key: TemplateKey) {
    const sheet = await openSheet(provider, [['Name']]);
    const request = createTemplateRequest(
      key,
      provider === 'airtable' ? sheet.location.sourceRef : null,
    );
    const countNewTables = async () =>
      (await sheet.control.listFiles(sheet.account)).flatMap((file) => file.sheets).length - 1;
    return { ...sheet, request, countNewTables };
  }

  test.each(TEMPLATE_KEYS)('reads back the columns and rows of %s', async (key) => {
    const { request, source } = await prepareTemplate(key);

    const table = await source.fetchRows(getLocation(await source.createTemplateTable(request)));

    expect(table.columns.map(({ name }) => name).sort()).toEqual(
      request.table.columns.map(({ name }) => name).sort(),
    );
    expect(table.rows.map((row) => row.cells)).toMatchObject([...request.table.rows]);
  });

  test.each([
    { price: 7, expectedResults: [21, 6] },
    { price: null, expectedResults: [null, null] },
  ])(
    'computes the formulas of an appended holding with price $price',
    async ({ price, expectedResults }) => {
      const { request, source } = await prepareTemplate('stockPortfolio');
      const location = getLocation(await source.createTemplateTable(request));
      const names = request.table.columns.map(({ name }) => name);

      await source.appendRow(
        location,
        ['Acme', 3, 5, price].map((value, index) => ({ column: names[index], value })),
      );

      const { cells } = (await source.fetchRows(location)).rows[request.table.rows.length];
      expect(names.slice(4).map((name) => cells[name])).toEqual(expectedResults);
    },
  );

  test('creates no second table when a lost response is retried', async () => {
    const { countNewTables, injectFault, request, source } = await prepareTemplate('toDoList');
    await injectFault({ ...CREATE_REQUESTS[provider], effect: { kind: 'lostResponse' } });
    await expect(source.createTemplateTable(request)).rejects.toMatchObject({
      code: 'unavailable',
    });

    const created = await source.createTemplateTable(request);

    expect(await countNewTables()).toBe(1);
    expect((await source.fetchRows(getLocation(created))).rows).toHaveLength(
      request.table.rows.length,
    );
  });

  test('leaves an earlier table of the same name unchanged', async () => {
    const { control, countNewTables, request, source } = await prepareTemplate('toDoList');
    const earlier = getLocation(await source.createTemplateTable(request));
    await control.setCell({ ...earlier, rowIndex: 1, columnIndex: 0, cell: 'My own task' });

    await source.createTemplateTable({ ...request, idempotencyKey: crypto.randomUUID() });

    expect(await countNewTables()).toBe(2);
    expect((await control.readCells(earlier))[1][0]).toBe('My own task');
  });
});
