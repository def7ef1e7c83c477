import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readAccount } from '@/services/account/session';
import { loadProjects } from '@/services/projects/load-projects';
import { createAirtableApi } from '@/services/sources/airtable/airtable-api';
import { runWithFields } from '@/services/sources/airtable/airtable-schema';
import { deduplicateFileCreation } from '@/services/sources/template-attempts';
import { readImageMetadata, readUsedImageKeys } from '@/services/storage/cached-images';
import { isRedrawRequested, readExtensionSettings } from '@/services/storage/extension-files';
import { readPendingBackground } from '@/services/storage/pending-backgrounds';
import { readSnapshotUpload } from '@/services/storage/snapshot-uploads';
import { readFullSnapshot } from '@/services/storage/snapshots';
import { acquireIdempotencyKey } from '@/services/storage/template-creations';
import { readWidgetLanguage } from '@/services/storage/widget-language';
import { sendCellWrites } from '@/services/sync/send-cell-writes';
import { startRun } from '@/services/sync/sync-run';
import { loadWidgetData } from '@/services/sync/widget-data';
import type { PlatformServices } from '@/services/widget-services';
import {
  createMapping,
  createProject,
  createView,
  createWidget,
} from '@/test/factories/configuration';
import { createTemplate } from '@/test/factories/template';
import { createFakeClock, createFakePlatformServices } from '@/test/fakes/platform-services';
import { createFakeSourceProvider } from '@/test/fakes/source-provider';
import { applyPlacementRequest, readPlacedWidget } from '@/widgets/android/placements';

// Installed apps hold these files. Never edit one: add a version, a migration and a new fixture.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/stored-formats/v1');
const STORED_AT = Date.parse('2027-01-09T09:41:00Z');
const IMAGE_KEY = '0a1b2c3d4e5f-128';
const IDEMPOTENCY_KEY = '55555555-5555-4555-8555-555555555555';
const WIDGET = createWidget({ id: '22222222-2222-4222-8222-222222222222' });
const PROJECT = createProject({ id: '11111111-1111-4111-8111-111111111111', widgets: [WIDGET] });

async function createServicesWithFixtures() {
  const services = createFakePlatformServices({
    clock: createFakeClock(new Date(STORED_AT + 60_000)),
  });
  for (const fileName of readdirSync(FIXTURE_DIRECTORY)) {
    await services.fileStorage.writeFile(
      fileName,
      readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'),
    );
  }
  return services;
}

const loadData = (services: PlatformServices) => loadWidgetData(services, PROJECT, WIDGET);

async function placeRequestedWidget(services: PlatformServices) {
  const placement = { widgetName: 'Medium', widgetId: 8 };
  await applyPlacementRequest(services, placement);
  return readPlacedWidget(services, placement);
}

function loadAirtableFields(services: PlatformServices) {
  const location = { sourceRef: 'appHome', sheetId: 'tblTasks' };
  const request = { location, columnNames: ['Task'] };
  return runWithFields(services, createAirtableApi(services), request, async (fields) => fields);
}

test.each<[string, (services: PlatformServices) => Promise<unknown>, object]>([
  [
    'the full snapshot',
    (services) => readFullSnapshot(services, PROJECT),
    { table: { rows: [{ cells: { Cost: 1.2 }, displayText: { Cost: '£1.20' } }] } },
  ],
  [
    'the widget snapshot with a pending toggle',
    loadData,
    {
      fetchedAt: '2027-01-09T09:41:00.000Z',
      table: { rows: [{ cells: { Task: 'Milk', Done: true } }] },
    },
  ],
  [
    "the widget snapshot's previous widgets",
    (services) =>
      loadWidgetData(services, PROJECT, {
        ...WIDGET,
        views: [createView({ mappings: [createMapping('title', 'Cost')] })],
      }),
    { widget: { name: 'Shopping' } },
  ],
  ['the snapshot summary', loadData, { status: { fetchedAt: STORED_AT, rowCount: 1 } }],
  ['a refresh attempt', loadData, { status: { status: 'authNeeded' } }],
  ['an overrun', loadData, { status: { reloadsOnlyInApp: true } }],
  ['a refused toggle', loadData, { status: { writeRefusal: 'noAccess' } }],
  ['a widget state', loadData, { state: { pageIndex: 2, isFlipped: true } }],
  [
    'a snapshot upload',
    (services) => readSnapshotUpload(services, PROJECT.id),
    { fetchedAt: STORED_AT },
  ],
  ['the used image keys', (services) => readUsedImageKeys(services, PROJECT.id), [IMAGE_KEY]],
  [
    "an image's metadata",
    (services) => readImageMetadata(services, IMAGE_KEY),
    { width: 128, height: 96 },
  ],
  [
    'a pending background image',
    (services) => readPendingBackground(services, '44444444-4444-4444-8444-444444444444'),
    { base64: 'SlBFRw==' },
  ],
  ['the account', readAccount, { user: { email: 'owner@example.com' } }],
  ['a cached project', loadProjects, [{ name: 'Home', widgets: [{ name: 'Shopping' }] }]],
  ['a queued save', loadProjects, [{ reloadMinutes: 60 }]],
  [
    "the extension's settings",
    ({ fileStorage }) => readExtensionSettings(fileStorage),
    { fontScale: 1.5 },
  ],
  [
    'a placement',
    (services) => readPlacedWidget(services, { widgetName: 'Medium', widgetId: 7 }),
    { widgetId: WIDGET.id },
  ],
  ['a placement request', placeRequestedWidget, { widgetId: WIDGET.id }],
  ['an Airtable schema', loadAirtableFields, [{ name: 'Task' }]],
])('opens version 1 of %s', async (_name, readData, expected) => {
  const services = await createServicesWithFixtures();

  expect(await readData(services)).toMatchObject(expected);
});

test('opens version 1 of the widget language', async () => {
  expect(await readWidgetLanguage(await createServicesWithFixtures())).toBe('fr');
});

test('opens version 1 of a redraw request', async () => {
  expect(await isRedrawRequested(await createServicesWithFixtures())).toBe(true);
});

test('opens version 1 of a template key', async () => {
  const services = await createServicesWithFixtures();
  const target = { provider: 'gsheets', templateKey: 'toDoList' } as const;

  expect(await acquireIdempotencyKey(services, target, () => 'new-key')).toBe(IDEMPOTENCY_KEY);
});

test('opens version 1 of an unconfirmed template attempt', async () => {
  const api = { findFile: async () => null, createFile: async () => 'second-file' };
  const createFile = deduplicateFileCreation(await createServicesWithFixtures(), api);
  const { table } = createTemplate('toDoList');

  const creation = createFile({ table, parentRef: null, idempotencyKey: IDEMPOTENCY_KEY });

  await expect(creation).rejects.toMatchObject({ code: 'unconfirmed' });
});

test('sends version 1 of a pending toggle', async () => {
  const source = createFakeSourceProvider();
  const sources = { gsheets: source, excel: source, notion: source, airtable: source };
  const services = { ...(await createServicesWithFixtures()), sources };

  await sendCellWrites(services, PROJECT, startRun(services, { mode: 'app' }));

  expect(source.getTable().rows[0].cells.Done).toBe(true);
});
