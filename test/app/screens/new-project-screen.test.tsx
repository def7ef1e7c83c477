import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeConnection } from '@/services/sources/connections';
import { connectSource } from '@/services/sources/oauth/connect-source';
import { SourceError } from '@/services/sources/source-error';
import { createConnection } from '@/test/factories/connection';
import { createTable } from '@/test/factories/table';
import { FAKE_FILE, FAKE_SHEET } from '@/test/fakes/source-provider';
import { saveDraft } from '@/test/support/render-editor';
import { pressButtons, renderNewProject } from '@/test/support/render-new-project';

jest.mock('@/services/sources/oauth/connect-source');

const SECOND_FILE = { sourceRef: 'file-2', name: 'Budget', modifiedAt: null };

beforeEach(() => {
  jest.mocked(connectSource).mockImplementation(async (services, provider) => {
    const connection = createConnection(provider);
    await writeConnection(services, connection);
    return { status: 'connected', accountLabel: connection.accountLabel };
  });
});

describe('provider step', () => {
  test('continues after the sign-in of a provider that was not connected', async () => {
    await renderNewProject({ start: 'myData', connectedProviders: [] });

    await pressButtons('Notion');

    expect(await screen.findByText('Household')).toBeOnTheScreen();
    expect(screen.getByText('Notion is connected.')).toBeOnTheScreen();
  });

  test('stays open after a cancelled sign-in', async () => {
    jest.mocked(connectSource).mockResolvedValue({ status: 'cancelled' });
    await renderNewProject({ start: 'myData', connectedProviders: [] });

    await pressButtons('Notion');

    await screen.findByText(/Sign-in was cancelled/);
    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });
});

describe('file step', () => {
  test('shows a notice while offline', async () => {
    await renderNewProject({ start: 'myData' });
    await pressButtons('Google Sheets');

    act(() => onlineManager.setOnline(false));

    expect(await screen.findByText(/Go online to start a project/)).toBeOnTheScreen();
  });

  test('names the connected account', async () => {
    await renderNewProject({ start: 'myData' });

    await pressButtons('Google Sheets');

    await screen.findByText('Household');
    expect(screen.getByText('alex@provider.test')).toBeOnTheScreen();
  });

  test('searches once for text that is typed without a pause', async () => {
    const { source } = await renderNewProject({ start: 'myData' });
    await pressButtons('Google Sheets');
    const listFiles = jest.spyOn(source, 'listFiles');
    listFiles.mockResolvedValue({ files: [SECOND_FILE], nextCursor: null });
    const searchField = screen.getByLabelText('Search or paste a link');

    fireEvent.changeText(searchField, 'b');
    fireEvent.changeText(searchField, 'bud');

    await screen.findByText('Budget');
    expect(listFiles.mock.calls).toEqual([[{ query: 'bud', cursor: null }]]);
  });

  test('keeps its files when the next page fails, and appends that page on a retry', async () => {
    const { source } = await renderNewProject({ start: 'myData' });
    jest
      .spyOn(source, 'listFiles')
      .mockResolvedValueOnce({ files: [FAKE_FILE], nextCursor: 'page-2' })
      .mockRejectedValueOnce(new SourceError('unavailable', 'Timeout'))
      .mockResolvedValueOnce({ files: [SECOND_FILE], nextCursor: null });
    await pressButtons('Google Sheets', 'Show more');
    await screen.findByText(/Can't reach the source/);

    await pressButtons('Show more');

    expect(await screen.findByText('Budget')).toBeOnTheScreen();
    expect(screen.getByText('Household')).toBeOnTheScreen();
  });

  test('explains how to share a Notion database when there is none', async () => {
    const { source } = await renderNewProject({ start: 'myData' });
    jest.spyOn(source, 'listFiles').mockResolvedValue({ files: [], nextCursor: null });

    await pressButtons('Notion');

    expect(await screen.findByText(/then Connections, and add Pinrow/)).toBeOnTheScreen();
  });

  test.each([
    ['notFound', /No file at that link/],
    ['noAccess', /Ask the owner to share it/],
    ['unsupportedFile', /Office file stored in Google Drive/],
  ] as const)('explains a link that fails with %s', async (code, message) => {
    const { source } = await renderNewProject({ start: 'myData' });
    await pressButtons('Google Sheets');
    source.failWith(code);

    fireEvent.changeText(screen.getByLabelText('Search or paste a link'), 'https://source.test/1');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('sheet step', () => {
  test('is skipped for a database with one data source', async () => {
    await renderNewProject({ start: 'myData' });

    await pressButtons('Notion', 'Household');

    expect(await screen.findByTestId('editor-preview')).toBeOnTheScreen();
  });

  test('returns to the files from a file without sheets', async () => {
    const { source } = await renderNewProject({ start: 'myData' });
    jest.spyOn(source, 'listSheets').mockResolvedValue([]);
    await pressButtons('Google Sheets', 'Household');

    await pressButtons('Choose another');

    expect(await screen.findByText('Choose a spreadsheet')).toBeOnTheScreen();
  });

  test('offers each data source of a database that has several', async () => {
    const { source } = await renderNewProject({ start: 'myData' });
    const sheets = [FAKE_SHEET, { sheetId: '1', name: 'Work' }];
    jest.spyOn(source, 'listSheets').mockResolvedValue(sheets);

    await pressButtons('Notion', 'Household');

    expect(await screen.findAllByRole('button', { name: /Tasks|Work/ })).toHaveLength(2);
  });
});

describe('fetch step', () => {
  test('fetches once for the editor and the saved project', async () => {
    const services = await renderNewProject({ start: 'myData' });
    // A mapped checkbox changes a spreadsheet's row ids, which takes another fetch after the save.
    services.source.setTable(createTable({ Task: ['Buy milk'] }));
    const fetchRows = jest.spyOn(services.source, 'fetchRows');
    await pressButtons('Google Sheets', 'Household', 'Tasks');

    await saveDraft(services);

    expect(fetchRows).toHaveBeenCalledTimes(1);
  });

  test('gives the project of an untitled database a name', async () => {
    const services = await renderNewProject({ start: 'myData' });
    const files = [{ ...FAKE_FILE, name: '' }];
    jest.spyOn(services.source, 'listFiles').mockResolvedValue({ files, nextCursor: null });
    await pressButtons('Notion', 'Untitled');

    const { project } = await saveDraft(services);

    expect(project.name).toBe('Untitled');
  });

  test('Cancel aborts a fetch in progress and returns to the sheets', async () => {
    const { source } = await renderNewProject({ start: 'myData' });
    const fetchRows = jest.spyOn(source, 'fetchRows').mockImplementation((_location, options) => {
      options?.onProgress?.(1200);
      return new Promise(() => undefined);
    });
    await pressButtons('Google Sheets', 'Household', 'Tasks');
    await screen.findByText('1,200 rows so far');

    await pressButtons('Cancel');

    await waitFor(() => expect(fetchRows.mock.lastCall?.[1]?.signal?.aborted).toBe(true));
    expect(screen.getByText('Choose a sheet')).toBeOnTheScreen();
  });

  test.each([
    ['tooLarge', /up to 10,000 rows and 100 columns/],
    ['rateLimited', /Google Sheets is limiting requests/],
    ['notFound', /moved or deleted in Google Sheets/],
  ] as const)('explains a fetch that fails with %s', async (code, message) => {
    const { source } = await renderNewProject({ start: 'myData' });
    jest.spyOn(source, 'fetchRows').mockRejectedValue(new SourceError(code, 'Fetch failed'));

    await pressButtons('Google Sheets', 'Household', 'Tasks');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('offers another sheet instead of a retry when the table is too large', async () => {
    const { source } = await renderNewProject({ start: 'myData' });
    jest.spyOn(source, 'fetchRows').mockRejectedValue(new SourceError('tooLarge', 'Fetch failed'));

    await pressButtons('Google Sheets', 'Household', 'Tasks');

    expect(await screen.findByRole('button', { name: 'Choose another' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });

  test.each([
    ['unavailable', 'Try again'],
    ['signInNeeded', 'Sign in to Google Sheets'],
  ] as const)('after %s, "%s" opens the editor', async (code, buttonName) => {
    const { source } = await renderNewProject({ start: 'myData' });
    jest.spyOn(source, 'fetchRows').mockRejectedValueOnce(new SourceError(code, 'Fetch failed'));
    await pressButtons('Google Sheets', 'Household', 'Tasks');

    await pressButtons(buttonName);

    expect(await screen.findByTestId('editor-preview')).toBeOnTheScreen();
  });
});
