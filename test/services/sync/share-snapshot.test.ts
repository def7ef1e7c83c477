import { DEFAULT_STYLE } from '@/engine/configuration';
import { fetchSharedSnapshot } from '@/services/api/snapshots';
import { pullProject } from '@/services/projects/pull-projects';
import { syncProjectChange } from '@/services/sync/apply-project-change';
import { createFilter, createMapping, createView } from '@/test/factories/configuration';
import { createSheetTable, createTable } from '@/test/factories/table';
import { dropRequest, forwardRequest } from '@/test/support/project-devices';
import { refuseRoute } from '@/test/support/sharing-devices';
import {
  createRefreshedDevice,
  createSyncDevice,
  joinProject,
  recordApiRequests,
  type SyncDevice,
} from '@/test/support/sync-devices';

const TABLE = createSheetTable([
  ['Task', 'Audience', 'Salary', 'Done'],
  ['Mop', 'Public', 51234, false],
  ['Resign', 'Private', 67890, false],
]);
const PUBLIC_VIEW = createView({ filters: [createFilter('Audience', 'eq', 'Public')] });

/** An owner who has uploaded once, and a collaborator who has not refreshed yet. */
async function createSharedProject(options: Parameters<typeof createSyncDevice>[0] = {}) {
  const owner = await createRefreshedDevice({ table: TABLE, ...options });
  const collaborator = await joinProject(owner, 'editor');
  await owner.refreshInApp();
  return { owner, collaborator };
}

function fetchUpload({ services, projectId }: SyncDevice) {
  return fetchSharedSnapshot(services, projectId, 15_000);
}

async function countUploads(owner: SyncDevice, task: () => Promise<unknown>) {
  const requests = recordApiRequests(owner);
  await task();
  return requests.filter(({ method, path }) => method === 'POST' && path.endsWith('/snapshot'))
    .length;
}

describe("the owner's upload", () => {
  test('does not happen for an unshared project', async () => {
    const owner = await createRefreshedDevice();

    expect(await countUploads(owner, owner.refreshInApp)).toBe(0);
  });

  test('holds only the used columns and the rows that pass the filters, without row hashes', async () => {
    const { owner } = await createSharedProject({ views: [PUBLIC_VIEW] });

    expect(await fetchUpload(owner)).toEqual({
      columns: [
        { name: 'Task', type: 'text' },
        { name: 'Audience', type: 'text' },
      ],
      rows: [{ id: '0', cells: { Task: 'Mop', Audience: 'Public' } }],
      fetchedAt: owner.clock.getNow().toISOString(),
      sourceRef: 'household',
      sheetId: '0',
    });
  });

  test("leaves out a select column's options", async () => {
    const columns = TABLE.columns.map((column) => ({ ...column, options: ['Mop', 'Secret plan'] }));
    const { owner } = await createSharedProject({ table: { ...TABLE, columns } });

    expect((await fetchUpload(owner)).columns).toEqual([{ name: 'Task', type: 'text' }]);
  });

  test('follows the start of sharing without a fetch', async () => {
    const owner = await createRefreshedDevice({ table: TABLE });
    await joinProject(owner);
    await pullProject(owner.services, owner.projectId);

    await syncProjectChange(owner.services, owner.projectId);

    expect((await fetchUpload(owner)).rows).toHaveLength(2);
    expect(owner.fetchRows).not.toHaveBeenCalled();
  });

  test('follows a change of the views', async () => {
    const { owner } = await createSharedProject();
    await owner.saveViewsOffline([PUBLIC_VIEW]);

    await syncProjectChange(owner.services, owner.projectId);

    expect((await fetchUpload(owner)).rows).toHaveLength(1);
  });

  test('follows a change at the source, also in the background', async () => {
    const { owner } = await createSharedProject();
    owner.source.setTable(createTable({ Task: ['Dust'] }));

    await owner.refreshInBackground();

    expect((await fetchUpload(owner)).rows[0].cells).toEqual({ Task: 'Dust' });
  });

  test.each([
    [300, 0],
    [360, 1],
  ])(
    'of an unchanged table after %i minutes happens %i times',
    async (minuteCount, expectedCount) => {
      const { owner } = await createSharedProject();
      owner.advanceMinutes(minuteCount);

      expect(await countUploads(owner, owner.refreshInBackground)).toBe(expectedCount);
    },
  );

  test('is skipped when an editor tightened a filter during the fetch', async () => {
    const { owner, collaborator } = await createSharedProject();
    owner.advanceMinutes(360);
    await collaborator.saveViewsOffline([PUBLIC_VIEW]);
    owner.interruptNextFetch(collaborator.replayQueue);

    expect(await countUploads(owner, owner.refreshInBackground)).toBe(0);
  });

  test('is repeated at the next refresh after it failed', async () => {
    const { owner } = await createSharedProject();
    owner.source.setTable(createTable({ Task: ['Dust'] }));
    owner.network.intercept = dropRequest;
    await owner.refreshInBackground();

    expect(await countUploads(owner, owner.refreshInBackground)).toBe(1);
  });
});

describe('a collaborator', () => {
  test('with source access fetches the source and makes no snapshot request', async () => {
    const { collaborator } = await createSharedProject();
    const requests = recordApiRequests(collaborator);

    await collaborator.refreshInBackground();

    expect(requests.map(({ path }) => path)).toEqual([`/projects/${collaborator.projectId}`]);
  });

  test.each([
    ['signInNeeded', 'Sign in to source'],
    ['noAccess', 'Ask owner for source access'],
    ['notFound', 'Ask owner for source access'],
  ] as const)('whose fetch fails with %s sees the upload and "%s"', async (code, warning) => {
    const { collaborator } = await createSharedProject({ views: [PUBLIC_VIEW] });
    collaborator.source.failWith(code);

    await collaborator.refreshInBackground();

    expect(await collaborator.loadSummary()).toBe(`Home to-do. ${warning}. Mop. Updated 09:42`);
  });

  test('whose sign-in expires keeps their own rows when those are newer', async () => {
    const { collaborator } = await createSharedProject();
    collaborator.advanceMinutes(30);
    collaborator.source.setTable(createTable({ Task: ['Dust'] }));
    await collaborator.refreshInBackground();
    collaborator.source.failWith(401);

    await collaborator.refreshInBackground();

    expect(await collaborator.loadSummary()).toContain('Dust');
  });

  test('takes a new upload whose rows were fetched before those of the last one', async () => {
    const { owner, collaborator } = await createSharedProject();
    collaborator.source.failWith('noAccess');
    [owner, collaborator].forEach((device) => device.advanceMinutes(360));
    await owner.refreshInBackground();
    await collaborator.refreshInBackground();
    // The new filter's column then comes from the owner's older full snapshot.
    owner.source.failWith('timeout');
    await owner.saveViewsOffline([PUBLIC_VIEW]);
    await owner.replayQueue();
    await syncProjectChange(owner.services, owner.projectId);

    await collaborator.refreshInBackground();

    expect(await collaborator.loadSummary()).not.toContain('Resign');
  });

  test.each(['signInNeeded', 'noAccess'] as const)(
    'who toggles a row of the upload is told %s',
    async (code) => {
      const view = createView({
        mappings: [createMapping('title', 'Task'), createMapping('checkbox', 'Done', 'checkbox')],
      });
      const { collaborator } = await createSharedProject({ views: [view] });
      collaborator.source.failWith(code);
      await collaborator.refreshInBackground();

      await collaborator.tapWidget({
        type: 'toggleCell',
        viewId: view.id,
        rowId: '0',
        slot: 'checkbox',
      });

      expect((await collaborator.loadStatus()).writeRefusal).toBe(code);
      expect(collaborator.updateCell).not.toHaveBeenCalled();
    },
  );

  test("gets the owner's new style at the next background refresh", async () => {
    const { owner, collaborator } = await createSharedProject();
    await owner.saveViewsOffline([createView({ style: { ...DEFAULT_STYLE, bgColor: '#123456' } })]);
    await owner.replayQueue();

    await collaborator.refreshInBackground();

    expect((await collaborator.loadScene()).backgroundColor).toBe('#123456');
  });
});

describe('a new configuration that needs another column', () => {
  test('gets it in the same refresh', async () => {
    const { owner, collaborator } = await createSharedProject();
    await collaborator.refreshInBackground();
    await owner.saveViewsOffline([PUBLIC_VIEW]);
    await owner.replayQueue();

    await collaborator.refreshInBackground();

    expect(await collaborator.loadSummary()).toBe('Home to-do. Mop. Updated 09:42');
  });

  test('leaves the previous views on the widget when the fetch fails', async () => {
    const { owner, collaborator } = await createSharedProject();
    await collaborator.refreshInBackground();
    await owner.saveViewsOffline([PUBLIC_VIEW]);
    await owner.replayQueue();
    collaborator.source.failWith('timeout');

    await collaborator.refreshInBackground();

    expect(await collaborator.loadSummary()).toContain("Couldn't update. Mop, Resign");
  });

  test('leaves the previous views on the widget until the owner has uploaded it', async () => {
    const { owner, collaborator } = await createSharedProject();
    // The in-memory API stamps the edit with the real time, which the upload has to precede.
    owner.clock.setNow(new Date(2020, 0, 1));
    owner.source.setTable({ ...TABLE, rows: TABLE.rows.slice(1) });
    await owner.refreshInApp();
    collaborator.source.failWith('noAccess');
    await collaborator.refreshInBackground();
    await collaborator.saveViewsOffline([PUBLIC_VIEW]);
    await collaborator.replayQueue();

    await collaborator.refreshInBackground();

    expect(await collaborator.loadSummary()).toContain('Ask owner for source access. Resign');
  });
});

describe('an upload that the server refuses as too large', () => {
  async function createRefusedUpload() {
    const owner = await createRefreshedDevice({ table: TABLE });
    await joinProject(owner);
    refuseRoute(owner, /^POST .*snapshot$/, 413, 'payload_too_large');
    await owner.refreshInApp();
    owner.network.intercept = forwardRequest;
    return owner;
  }

  test('is reported without failing the refresh', async () => {
    const owner = await createRefusedUpload();

    expect(await owner.loadStatus()).toMatchObject({ status: 'ok', isUploadTooLarge: true });
  });

  test('is not sent again while it is unchanged', async () => {
    const owner = await createRefusedUpload();
    owner.advanceMinutes(360);

    expect(await countUploads(owner, owner.refreshInApp)).toBe(0);
  });

  test('is no longer reported once a smaller one is accepted', async () => {
    const owner = await createRefusedUpload();
    owner.source.setTable(createTable({ Task: ['Dust'] }));

    expect(await owner.refreshInApp()).toMatchObject({ isUploadTooLarge: false });
  });
});
