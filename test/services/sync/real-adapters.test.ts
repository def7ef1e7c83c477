import { WIDGET_SIZES } from '@/engine/scene/scene';
import { requestApi } from '@/services/api/request-api';
import { readConnection } from '@/services/sources/connections';
import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import { loadWidgetScene } from '@/services/sync/load-widget-scene';
import { refreshProject } from '@/services/sync/refresh-project';
import { loadRefreshStatus } from '@/services/sync/refresh-status';
import type { SyncMode } from '@/services/sync/sync-run';
import { createMapping, createView } from '@/test/factories/configuration';
import { createWidgetFixture, type WidgetFixture } from '@/test/support/widget-fixture';

const PROVIDERS = ['gsheets', 'excel', 'notion', 'airtable'] as const;
const TASK_VIEW = createView({
  mappings: [createMapping('title', 'Task'), createMapping('checkbox', 'Done', 'checkbox')],
});
const RECURRING_VIEW = createView({
  recurrence: { kind: 'interval', dateColumn: 'Last', intervalColumn: 'Every' },
});

function loadScene({ services, widget }: WidgetFixture) {
  return loadWidgetScene(services, widget, { size: WIDGET_SIZES.large, colorScheme: 'light' });
}

function refreshInBackground({ services, widget }: WidgetFixture) {
  return refreshProject(services, widget.projectId, { mode: 'background' });
}

async function tapButton(fixture: WidgetFixture, label: string, mode: SyncMode = 'background') {
  const { nodes } = await loadScene(fixture);
  const [{ action }] = nodes
    .filter((node) => node.type === 'tapTarget')
    .filter((node) => node.accessibilityLabel === label);
  await handleWidgetAction(fixture.services, fixture.widget, action, {
    mode,
    redraw: async () => undefined,
  });
}

/** Resolves to whether each data row's last cell is checked at the source. */
async function readCheckedStates({ controlSource, sheet }: WidgetFixture) {
  const rows = await controlSource('readCells', sheet);
  return rows.slice(1).map((cells) => cells.at(-1) === true);
}

describe.each(PROVIDERS)('%s', (provider) => {
  test('a toggle finds its row after an earlier one was deleted at the source', async () => {
    const rows = [
      ['Task', 'Done'],
      ['Milk', false],
      ['Eggs', false],
      ['Rice', false],
    ];
    const fixture = await createWidgetFixture({ provider, rows, views: [TASK_VIEW] });
    await fixture.controlSource('deleteRow', { ...fixture.sheet, rowIndex: 1 });

    await tapButton(fixture, 'Tick Eggs');

    expect(await readCheckedStates(fixture)).toEqual([true, false]);
  });

  test('a toggle distinguishes two rows by a column that the widget does not use', async () => {
    const rows = [
      ['Task', 'Month', 'Done'],
      ['Rent', 'January', false],
      ['Rent', 'February', false],
    ];
    const fixture = await createWidgetFixture({ provider, rows, views: [TASK_VIEW] });
    await refreshInBackground(fixture);

    await tapButton(fixture, 'Tick Rent');

    expect(await readCheckedStates(fixture)).toEqual([true, false]);
  });

  test("the undo of a recurring task restores the source's date", async () => {
    const rows = [
      ['Task', 'Every', 'Last'],
      ['Water', 3, '2027-01-05'],
    ];
    const fixture = await createWidgetFixture({ provider, rows, views: [RECURRING_VIEW] });
    const readDate = async () => (await fixture.controlSource('readCells', fixture.sheet))[1][2];
    await tapButton(fixture, 'Tick Water');
    const completedDate = await readDate();
    fixture.advanceMinutes(1);
    await refreshInBackground(fixture);

    await tapButton(fixture, 'Untick Water');

    expect([completedDate, await readDate()]).toEqual(['2027-01-09', '2027-01-05']);
  });

  test('neither an unused column nor a source token reaches the API', async () => {
    const rows = [
      ['Task', 'Diagnosis', 'Done'],
      ['Milk', 'Confidential', false],
    ];
    const fixture = await createWidgetFixture({ provider, rows, views: [TASK_VIEW] });
    const { services, widget } = fixture;
    await requestApi(services, {
      method: 'POST',
      url: `/projects/${widget.projectId}/invites`,
      data: { role: 'viewer' },
    });
    let apiTraffic = '';
    services.http.interceptors.request.use((request) => {
      if (request.baseURL === services.endpoints.apiUrl) {
        apiTraffic += JSON.stringify([request.url, request.headers, request.data]);
      }
      return request;
    });

    await refreshProject(services, widget.projectId, { mode: 'app' });

    const connection = await readConnection(services, provider);
    const secrets = [
      'Diagnosis',
      'Confidential',
      connection?.accessToken,
      connection?.refreshToken,
    ];
    expect(apiTraffic).toContain('Milk');
    expect(secrets.filter((secret) => secret && apiTraffic.includes(secret))).toEqual([]);
  });
});

test.each(['gsheets', 'excel'] as const)(
  '%s: the undo of a recurring task restores text that is not a date',
  async (provider) => {
    const rows = [
      ['Task', 'Every', 'Last'],
      ['Water', 3, 'never'],
      ['Dust', 7, '2027-01-05'],
      ['Mop', 7, '2027-01-06'],
    ];
    const fixture = await createWidgetFixture({ provider, rows, views: [RECURRING_VIEW] });
    await tapButton(fixture, 'Tick Water');

    await tapButton(fixture, 'Untick Water');

    expect(await fixture.controlSource('readCells', fixture.sheet)).toEqual(rows);
  },
);

test('an app that was suspended after it located a row does not write to that position', async () => {
  const rows = [
    ['Task', 'Done'],
    ['Milk', false],
    ['Eggs', false],
    ['Rice', false],
  ];
  const fixture = await createWidgetFixture({ rows, views: [TASK_VIEW] });
  const { response: interceptors } = fixture.services.http.interceptors;
  const interceptorId = interceptors.use(async (response) => {
    interceptors.eject(interceptorId);
    fixture.advanceMinutes(10);
    await fixture.controlSource('deleteRow', { ...fixture.sheet, rowIndex: 1 });
    return response;
  });

  await tapButton(fixture, 'Tick Eggs', 'app');

  expect(await readCheckedStates(fixture)).toEqual([false, false]);
});

test('an unchanged sheet of 200 rows costs one 304, one provider request and no image', async () => {
  const taskRows = Array.from({ length: 200 }, (_, index) => [
    `Task ${index}`,
    `https://images.test/${index}.png`,
  ]);
  const views = [
    createView({
      mappings: [createMapping('title', 'Task'), createMapping('image', 'Photo', 'image')],
    }),
  ];
  const fixture = await createWidgetFixture({ rows: [['Task', 'Photo'], ...taskRows], views });
  const saveImage = jest.spyOn(fixture.services.imageCache, 'saveImage');
  const statuses: number[] = [];
  fixture.services.http.interceptors.response.use((response) => {
    statuses.push(response.status);
    return response;
  });

  await refreshInBackground(fixture);

  expect(fixture.network.requestUrls.map((url) => new URL(url).host)).toEqual([
    'api.test',
    'providers.test',
  ]);
  expect(statuses).toEqual([304, 200]);
  expect(saveImage).not.toHaveBeenCalled();
});

test("no request follows a 429 before the provider's delay", async () => {
  const fixture = await createWidgetFixture();
  await fixture.controlSource('injectFault', {
    effect: { kind: 'status', status: 429, retryAfterSeconds: 600 },
  });
  await refreshInBackground(fixture);
  fixture.advanceMinutes(9);

  await refreshInBackground(fixture);

  expect(fixture.network.requestUrls.filter((url) => url.includes('providers.test'))).toHaveLength(
    1,
  );
});

test('an expired token is refreshed silently', async () => {
  const fixture = await createWidgetFixture();
  await fixture.controlSource('expireTokens', fixture.sourceAccount);

  expect((await refreshInBackground(fixture)).status).toBe('ok');
});

test('a revoked token sets authNeeded', async () => {
  const fixture = await createWidgetFixture();
  await fixture.controlSource('revokeTokens', fixture.sourceAccount);

  expect((await refreshInBackground(fixture)).status).toBe('authNeeded');
});

test('a locked Keychain keeps the data and does not ask for a sign-in', async () => {
  const fixture = await createWidgetFixture();
  jest
    .spyOn(fixture.services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('The Keychain is locked'));

  await refreshInBackground(fixture);

  expect((await loadScene(fixture)).accessibilitySummary).toContain("Couldn't update. Buy milk");
});

test("a project's status reads no snapshot", async () => {
  const { services, widget } = await createWidgetFixture();
  const readFile = jest.spyOn(services.fileStorage, 'readFile');

  await loadRefreshStatus(services, widget.projectId);

  expect(readFile).not.toHaveBeenCalledWith(expect.stringContaining('-snapshot.json'));
});
