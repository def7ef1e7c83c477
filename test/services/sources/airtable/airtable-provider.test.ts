import { StaleSchemaError } from '@/services/sources/airtable/airtable-schema';
import { createTemplateRequest, setUpProviderServer } from '@/test/support/provider-server-sheets';

const TASK_ROWS = [
  ['Task', 'Done'],
  ['Mop', false],
];
const WIDGET_FETCH = { keepColumns: ['Task', 'Done'] };
const CREATED_TIME = '2027-01-09T08:00:00.000Z';

const { openSheet, getServer } = setUpProviderServer();

/** A table whose schema is cached, with an empty request log. */
async function openCachedTable() {
  const sheet = await openSheet('airtable', TASK_ROWS);
  const writeDone = await sheet.prepareWrite(0, 'Done');
  await sheet.control.clearRequests(sheet.account);
  return { ...sheet, writeDone };
}

/** A table whose schema has a Task and `fields`, and whose next listings hold `listings`. */
async function openScriptedTable(fields: object[], ...listings: object[][]) {
  const sheet = await openSheet('airtable', TASK_ROWS);
  const task = { id: 'task', name: 'Task', type: 'singleLineText' };
  const tables = [{ id: sheet.location.sheetId, fields: [task, ...fields] }];
  for (const body of [{ tables }, ...listings.map((records) => ({ records }))]) {
    await sheet.injectFault({ effect: { kind: 'status', status: 200, body } });
  }
  return sheet;
}

test('reads a checkbox that no record holds as false', async () => {
  const { fetchCells } = await openSheet('airtable', TASK_ROWS);

  expect(await fetchCells()).toEqual([{ Task: 'Mop', Done: false }]);
});

test('refreshes a widget with one call', async () => {
  const { fetchRows, listRequests } = await openCachedTable();

  await fetchRows(WIDGET_FETCH);

  expect(await listRequests()).toHaveLength(1);
});

test('toggles a checkbox with one call', async () => {
  const { writeDone, listRequests } = await openCachedTable();

  await writeDone(true);

  expect(await listRequests()).toHaveLength(1);
});

test('fetches the schema again after a day', async () => {
  const { fetchRows, listRequests, platform } = await openCachedTable();
  await platform.clock.sleep(24 * 60 * 60 * 1000);

  await fetchRows(WIDGET_FETCH);

  expect((await listRequests())[0].path).toMatch(/\/tables$/);
});

test('notices a renamed field despite the cached schema', async () => {
  const { fetchRows, control, location } = await openCachedTable();
  await control.setCell({ ...location, rowIndex: 0, columnIndex: 1, cell: 'Finished' });

  const { columns } = await fetchRows(WIDGET_FETCH);

  expect(columns.map(({ name }) => name)).toEqual(['Task']);
});

describe('after a field was replaced by another of the same name', () => {
  async function openTableWithReplacedField() {
    const sheet = await openCachedTable();
    getServer().store.findFile('airtable', sheet.location.sourceRef)!.sheets[0].columns[1].id =
      'fldNew';
    return sheet;
  }

  test('reads the new field', async () => {
    const { fetchRows, control, location } = await openTableWithReplacedField();
    await control.setCell({ ...location, rowIndex: 1, columnIndex: 1, cell: true });

    expect((await fetchRows(WIDGET_FETCH)).rows[0].cells.Done).toBe(true);
  });

  test('writes the new field', async () => {
    const { writeDone, readRows } = await openTableWithReplacedField();

    await writeDone(true);

    expect(await readRows()).toEqual([['Mop', true]]);
  });
});

test('fetches rows when the schema cannot be cached', async () => {
  const { fetchCells, platform } = await openSheet('airtable', TASK_ROWS);
  jest.spyOn(platform.fileStorage, 'writeFile').mockRejectedValue(new Error('The disk is full'));

  expect(await fetchCells()).toHaveLength(1);
});

test('rejects a page in which only a later record holds a replaced field', async () => {
  const { fetchCells } = await openScriptedTable(
    [{ id: 'fldOld', name: 'Done', type: 'checkbox' }],
    [
      { id: 'rec1', createdTime: CREATED_TIME, fields: { task: 'Mop' } },
      { id: 'rec2', createdTime: CREATED_TIME, fields: { task: 'Dust', fldNew: true } },
    ],
  );

  await expect(fetchCells()).rejects.toThrow(StaleSchemaError);
});

test('marks mixed currencies in a field that has its own number format', async () => {
  const { fetchRows } = await openScriptedTable(
    [
      { id: 'cost', name: 'Cost', type: 'number', options: { precision: 2 } },
      { id: 'currency', name: 'Currency', type: 'singleLineText' },
    ],
    [
      { id: 'rec1', createdTime: CREATED_TIME, fields: { cost: 20, currency: 'EUR' } },
      { id: 'rec2', createdTime: CREATED_TIME, fields: { cost: 30, currency: 'USD' } },
    ],
  );

  const { columns } = await fetchRows();

  expect(columns).toContainEqual({ name: 'Cost', type: 'number', hasMixedCurrencies: true });
});

test('orders records by their creation time', async () => {
  const { fetchCells } = await openScriptedTable(
    [],
    [
      { id: 'rec1', createdTime: '2027-01-09T09:00:00.000Z', fields: { task: 'Second' } },
      { id: 'rec2', createdTime: CREATED_TIME, fields: { task: 'First' } },
    ],
  );

  expect(await fetchCells()).toEqual([{ Task: 'First' }, { Task: 'Second' }]);
});

test('shows linked records by name', async () => {
  const { fetchCells } = await openScriptedTable(
    [{ id: 'area', name: 'Area', type: 'multipleRecordLinks' }],
    [{ id: 'rec1', createdTime: CREATED_TIME, fields: { task: 'Mop', area: ['recA', 'recB'] } }],
    [{ id: 'rec1', createdTime: CREATED_TIME, fields: { area: 'Kitchen, "Hall, upstairs"' } }],
  );

  expect(await fetchCells()).toEqual([{ Task: 'Mop', Area: 'Kitchen, Hall, upstairs' }]);
});

test('reports a deleted table as notFound', async () => {
  const { fetchRows, control, location } = await openCachedTable();
  await control.deleteSheet(location);

  await expect(fetchRows(WIDGET_FETCH)).rejects.toMatchObject({ code: 'notFound' });
});

test.each([
  { error: 'RATE_LIMIT_REACHED', elapsedMs: 20_000 },
  { error: 'PUBLIC_API_BILLING_LIMIT_EXCEEDED', elapsedMs: 9 * 60_000 },
])('sends nothing $elapsedMs ms after $error', async ({ error, elapsedMs }) => {
  const { fetchRows, injectFault, listRequests, platform } = await openCachedTable();
  await injectFault({ effect: { kind: 'status', status: 429, body: { errors: [{ error }] } } });
  await Promise.allSettled([fetchRows()]);
  await platform.clock.sleep(elapsedMs);

  await expect(fetchRows()).rejects.toMatchObject({ code: 'rateLimited' });

  expect(await listRequests()).toHaveLength(1);
});

test('numbers a template table whose name the base already has', async () => {
  const { source, location } = await openSheet('airtable', TASK_ROWS);

  const { sheet } = await source.createTemplateTable(
    createTemplateRequest('toDoList', location.sourceRef),
  );

  expect(sheet.name).toBe('Tasks (2)');
});

test('marks a read-only base as unable to take a template', async () => {
  const { source, control, location, account } = await openSheet('airtable', TASK_ROWS);
  await control.setAccess({ ...location, ...account, access: 'read' });

  const { files } = await source.listFiles({ query: '', cursor: null });

  expect(files).toMatchObject([{ name: 'Household', canCreateTable: false }]);
});
