import { PROVIDERS } from '@/constants/providers';
import type { FaultEffect } from '@/dev/provider-servers/traffic';
import type { Provider } from '@/engine/configuration';
import { TEMPLATE_KEYS, type TemplateKey } from '@/engine/templates/build-template';
import { createSources } from '@/services/sources/create-sources';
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

async function prepareTemplate(provider: Provider, key: TemplateKey) {
  const sheet = await openSheet(provider, [['Name']]);
  const request = createTemplateRequest(
    key,
    provider === 'airtable' ? sheet.location.sourceRef : null,
  );
  const countNewTables = async () =>
    (await sheet.control.listFiles(sheet.account)).flatMap((file) => file.sheets).length - 1;
  return { ...sheet, request, countNewTables };
}

describe.each(PROVIDERS)('%s', (provider) => {
  test.each(TEMPLATE_KEYS)('reads back the columns and rows of %s', async (key) => {
    const { request, source } = await prepareTemplate(provider, key);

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
      const { request, source } = await prepareTemplate(provider, 'stockPortfolio');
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
    const { countNewTables, injectFault, request, source } = await prepareTemplate(
      provider,
      'toDoList',
    );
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
    const { control, countNewTables, request, source } = await prepareTemplate(
      provider,
      'toDoList',
    );
    const earlier = getLocation(await source.createTemplateTable(request));
    await control.setCell({ ...earlier, rowIndex: 1, columnIndex: 0, cell: 'My own task' });

    await source.createTemplateTable({ ...request, idempotencyKey: crypto.randomUUID() });

    expect(await countNewTables()).toBe(2);
    expect((await control.readCells(earlier))[1][0]).toBe('My own task');
  });
});

describe.each([
  { provider: 'gsheets', searchPath: '/files', body: { files: [] } },
  { provider: 'notion', searchPath: '/search', body: { results: [], next_cursor: null } },
] as const)('$provider, while its search finds nothing', ({ provider, searchPath, body }) => {
  async function prepareRetry(createEffect: FaultEffect) {
    const template = await prepareTemplate(provider, 'toDoList');
    const emptySearch = { kind: 'status', status: 200, body } as const;
    await template.injectFault({ pathIncludes: searchPath, effect: emptySearch, count: 2 });
    await template.injectFault({ ...CREATE_REQUESTS[provider], effect: createEffect });
    const createTable = () => template.source.createTemplateTable(template.request);
    await Promise.allSettled([createTable()]);
    return { ...template, createTable };
  }

  test('reuses the table of a confirmed request', async () => {
    const { countNewTables, createTable } = await prepareRetry({ kind: 'delay', durationMs: 0 });

    await createTable();

    expect(await countNewTables()).toBe(1);
  });

  test('refuses to create again after a lost response', async () => {
    const { countNewTables, createTable } = await prepareRetry({ kind: 'lostResponse' });

    await expect(createTable()).rejects.toMatchObject({ code: 'unconfirmed' });
    expect(await countNewTables()).toBe(1);
  });

  test('refuses to create again after a lost response and a restart', async () => {
    const { platform, request } = await prepareRetry({ kind: 'lostResponse' });

    const retry = createSources(platform)[provider].createTemplateTable(request);

    await expect(retry).rejects.toMatchObject({ code: 'unconfirmed' });
  });

  test('creates again at once after a refusal', async () => {
    const { countNewTables, createTable } = await prepareRetry({ kind: 'status', status: 403 });

    await createTable();

    expect(await countNewTables()).toBe(1);
  });

  test('creates again five minutes after a server error', async () => {
    const { countNewTables, createTable, platform } = await prepareRetry({
      kind: 'status',
      status: 503,
    });
    await platform.clock.sleep(5 * 60_000);

    await createTable();

    expect(await countNewTables()).toBe(1);
  });

  test('creates again at once after a refused request', async () => {
    const { countNewTables, createTable } = await prepareRetry({ kind: 'status', status: 403 });

    await createTable();

    expect(await countNewTables()).toBe(1);
  });
});

test.each(['notion', 'airtable'] as const)(
  '%s gives a select column its options',
  async (provider) => {
    const { request, source } = await prepareTemplate(provider, 'expenseTracker');

    const table = await source.fetchRows(getLocation(await source.createTemplateTable(request)));

    expect(table.columns.find(({ name }) => name === 'Category')?.options).toContain('Leisure');
  },
);
