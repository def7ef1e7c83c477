import { runPipeline } from '@/engine/pipeline/run-pipeline';
import { createNotionProvider } from '@/services/sources/notion/notion-provider';
import { createFilter, createView } from '@/test/factories/configuration';
import { createTemplateRequest, setUpProviderServer } from '@/test/support/provider-server-sheets';

const TASK_ROWS = [
  ['Task', 'Done', 'Notes'],
  ['Mop', false, 'Kitchen first'],
];

const { openSheet } = setUpProviderServer();

function createTitle(text: string) {
  return { id: 'title', name: 'Task', type: 'title', title: [{ plain_text: text }] };
}

/** A database whose next schema and query responses hold one page with `properties`. */
async function openPage(properties: object, page: object = {}) {
  const sheet = await openSheet('notion', TASK_ROWS);
  const results = [{ id: 'page-1', properties, cover: null, icon: null, ...page }];
  for (const body of [{ properties }, { results, next_cursor: null }]) {
    await sheet.injectFault({
      pathIncludes: sheet.location.sheetId,
      effect: { kind: 'status', status: 200, body },
    });
  }
  return sheet;
}

function openPageWithRelation() {
  const area = { id: 'area', name: 'Area', type: 'relation' };
  return openPage(
    { Task: createTitle('Mop'), Area: { ...area, relation: { data_source_id: 'areas' } } },
    { properties: { Task: createTitle('Mop'), Area: { ...area, relation: [{ id: 'area-1' }] } } },
  );
}

test('lists a database with the data sources Home and Work once, under its own name', async () => {
  const { source, control, account } = await openSheet('notion', TASK_ROWS);
  const sheets = ['Home', 'Work'].map((name) => ({ name, rows: TASK_ROWS }));
  await control.createFile({ ...account, name: 'Planner', sheets });

  const { files } = await source.listFiles({ query: 'Planner', cursor: null });

  expect(files.map(({ name }) => name)).toEqual(['Planner']);
});

test('shows row 225 of 230 when only it is due today', async () => {
  const rows = Array.from({ length: 230 }, (_, index) => [
    `Task ${index + 1}`,
    index === 224 ? '2027-01-09' : '2027-02-01',
  ]);
  const { fetchRows, platform } = await openSheet('notion', [['Task', 'Due'], ...rows]);
  const view = createView({ filters: [createFilter('Due', 'today')] });

  const result = runPipeline(await fetchRows(), view, {
    now: platform.clock.getNow(),
    locale: 'en-GB',
  });

  expect(result.rows.map((row) => row.cells.Task)).toEqual(['Task 225']);
});

test('requests only the properties in keepColumns', async () => {
  const { fetchRows, listRequests } = await openSheet('notion', TASK_ROWS);

  await fetchRows({ keepColumns: ['Task', 'Done'] });

  expect((await listRequests())[1].path).toMatch(
    /\?filter_properties=title&filter_properties=%3A\w+$/,
  );
});

test('refuses a truncated query after its first page', async () => {
  const rows = Array.from({ length: 10_001 }, () => ['Mop']);
  const { fetchRows, listRequests } = await openSheet('notion', [['Task'], ...rows]);

  await expect(fetchRows()).rejects.toMatchObject({ code: 'tooLarge' });

  expect(await listRequests()).toHaveLength(2);
});

test("offers a page's cover as an image column", async () => {
  const cover = { external: { url: 'https://example.com/cover' } };
  const { fetchRows } = await openPage({ Task: createTitle('Mop') }, { cover });

  expect((await fetchRows()).columns).toMatchObject([
    { name: 'Task' },
    { name: 'Page cover', type: 'image' },
  ]);
});

test("shows a relation as the related page's title", async () => {
  const { fetchCells, injectFault } = await openPageWithRelation();
  const body = {
    results: [{ id: 'area-1', properties: { Name: createTitle('Kitchen') } }],
    next_cursor: null,
  };
  await injectFault({
    pathIncludes: '/areas/query',
    effect: { kind: 'status', status: 200, body },
  });

  expect(await fetchCells()).toEqual([{ Task: 'Mop', Area: 'Kitchen' }]);
});

test('leaves a relation to an unshared database blank', async () => {
  const { fetchCells } = await openPageWithRelation();

  expect(await fetchCells()).toEqual([{ Task: 'Mop', Area: null }]);
});

test('reports a data source in the trash as notFound', async () => {
  const { fetchRows, injectFault } = await openSheet('notion', TASK_ROWS);
  await injectFault({ effect: { kind: 'status', status: 200, body: { in_trash: true } } });

  await expect(fetchRows()).rejects.toMatchObject({ code: 'notFound' });
});

test('reports a write to a page in the trash as rowMissing', async () => {
  const { prepareWrite, injectFault } = await openSheet('notion', TASK_ROWS);
  const writeCell = await prepareWrite(0, 'Done');
  const body = { code: 'validation_error', message: "Can't edit block that is archived." };
  await injectFault({ method: 'PATCH', effect: { kind: 'status', status: 400, body } });

  await expect(writeCell(true)).rejects.toMatchObject({ code: 'rowMissing' });
});

test('appends a text that exceeds one rich text item', async () => {
  const { source, location, readRows } = await openSheet('notion', TASK_ROWS);
  const text = `a${'🧹'.repeat(1500)}`;

  await source.appendRow(location, [{ column: 'Task', value: text }]);

  expect((await readRows())[1][0]).toBe(text);
});

test('creates a template while search still lists a deleted database of its name', async () => {
  const { source, injectFault } = await openSheet('notion', TASK_ROWS);
  const deleted = await source.createTemplateTable(createTemplateRequest('toDoList'));
  await injectFault({
    pathIncludes: deleted.file.sourceRef,
    effect: { kind: 'status', status: 200, body: { in_trash: true } },
  });

  const created = await source.createTemplateTable(createTemplateRequest('toDoList'));

  expect(created.file.sourceRef).not.toBe(deleted.file.sourceRef);
});

test('creates no second database after a restart', async () => {
  const { source, platform } = await openSheet('notion', TASK_ROWS);
  const request = createTemplateRequest('toDoList');
  const first = await source.createTemplateTable(request);

  const second = await createNotionProvider(platform).createTemplateTable(request);

  expect(second.sheet).toEqual(first.sheet);
});

test("links to a row's page", async () => {
  const { source, location } = await openSheet('notion', TASK_ROWS);

  expect(await source.getSourceUrl(location, '12ab-34cd')).toBe('https://www.notion.so/12ab34cd');
});
