import { screen } from '@testing-library/react-native';

import { SourceError } from '@/services/sources/source-error';
import { FAKE_FILE } from '@/test/fakes/source-provider';
import { renderApp } from '@/test/support/render-app';
import { saveDraft } from '@/test/support/render-editor';
import { pressButtons, renderNewProject } from '@/test/support/render-new-project';

const TIMEOUT_ERROR = new SourceError('unavailable', 'Timeout');
const BASES = [
  { ...FAKE_FILE, canCreateTable: true },
  { sourceRef: 'base-2', name: 'Read-only base', modifiedAt: null, canCreateTable: false },
];

async function renderGallery({ isPremium = false } = {}) {
  const services = await renderNewProject({ isPremium });
  jest.spyOn(services.source, 'listFiles').mockResolvedValue({ files: BASES, nextCursor: null });
  const createTable = jest.spyOn(services.source, 'createTemplateTable');
  const getIdempotencyKeys = () => createTable.mock.calls.map(([call]) => call.idempotencyKey);
  return { services, createTable, getIdempotencyKeys };
}

function createToDoList() {
  return pressButtons('To Do List', 'Google Sheets', 'Create in Google Sheets');
}

test.each([
  { isPremium: false, viewCount: 1 },
  { isPremium: true, viewCount: 3 },
])('saves viewCount $viewCount for isPremium $isPremium', async ({ isPremium, viewCount }) => {
  const { services } = await renderGallery({ isPremium });
  await createToDoList();

  const { project } = await saveDraft(services);

  expect(project.templateKey).toBe('toDoList');
  expect(project.widgets[0].views).toHaveLength(viewCount);
});

test("creates the table in the chosen Airtable base, in the device's currency", async () => {
  const { createTable } = await renderGallery();

  await pressButtons('Expense Tracker', 'Airtable', 'Household', 'Create in Airtable');

  await screen.findByTestId('editor-preview');
  expect(createTable.mock.lastCall?.[0]).toMatchObject({
    parentRef: FAKE_FILE.sourceRef,
    table: { currency: { code: 'USD', symbol: '$' } },
  });
});

test('disables a base in which the user cannot create a table', async () => {
  await renderGallery();

  await pressButtons('To Do List', 'Airtable');

  expect(await screen.findByRole('button', { name: 'Read-only base' })).toBeDisabled();
});

test('starting again after a failed creation reuses the idempotency key', async () => {
  const { createTable, getIdempotencyKeys } = await renderGallery();
  createTable.mockRejectedValueOnce(TIMEOUT_ERROR);
  await createToDoList();
  await screen.findByText("Couldn't finish your table");
  await pressButtons('Back', 'Back');

  await createToDoList();

  await screen.findByTestId('editor-preview');
  const [firstKey] = getIdempotencyKeys();
  expect(getIdempotencyKeys()).toEqual([firstKey, firstKey]);
});

test('a restart before the project is saved reuses the idempotency key', async () => {
  const { services, getIdempotencyKeys } = await renderGallery();
  await createToDoList();
  await screen.findByTestId('editor-preview');
  screen.unmount();
  await renderApp(services, { name: 'NewProject' });

  await createToDoList();

  await screen.findByTestId('editor-preview');
  const [firstKey] = getIdempotencyKeys();
  expect(getIdempotencyKeys()).toEqual([firstKey, firstKey]);
});

test('an unconfirmed creation asks the user to wait', async () => {
  const { createTable } = await renderGallery();
  createTable.mockRejectedValueOnce(new SourceError('unconfirmed', 'Not indexed'));

  await createToDoList();

  expect(await screen.findByText(/Try again in a few minutes/)).toBeOnTheScreen();
});

test('continuing after a failed fetch reuses the created table', async () => {
  const { services, createTable } = await renderGallery();
  jest.spyOn(services.source, 'fetchRows').mockRejectedValueOnce(TIMEOUT_ERROR);
  await createToDoList();
  await screen.findByText("Can't reach Google Sheets");

  await pressButtons('Back', 'Continue');

  await screen.findByTestId('editor-preview');
  expect(createTable).toHaveBeenCalledTimes(1);
});

test('a second project from the same template gets a new idempotency key', async () => {
  const { services, getIdempotencyKeys } = await renderGallery({ isPremium: true });
  await createToDoList();
  await saveDraft(services);
  await pressButtons('Back', 'New project');

  await createToDoList();

  await screen.findByTestId('editor-preview');
  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});
