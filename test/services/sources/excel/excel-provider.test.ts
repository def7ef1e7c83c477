import { readDriveItem } from '@/services/sources/excel/excel-files';
import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const { openSheet } = setUpProviderServer();

test.each([
  ['noAccess', 401, { code: 'FileOpenUserUnauthorized' }],
  ['unsupportedFile', 501, { code: 'NotImplemented', innerError: { code: 'unsupportedWorkbook' } }],
  ['unavailable', 423, { code: 'notAllowed', innererror: { code: 'resourceLocked' } }],
])('reports %s for status %i with %j', async (code, status, error) => {
  const { fetchRows, injectFault } = await openSheet('excel', []);

  await injectFault({ effect: { kind: 'status', status, body: { error } } });

  await expect(fetchRows()).rejects.toMatchObject({ code });
});

test('refuses a far too large used range without reading a cell', async () => {
  const { control, fetchRows, listRequests, location } = await openSheet('excel', [['Item']]);
  await control.setCell({ ...location, rowIndex: 40_000, columnIndex: 0, cell: 'Lamp' });

  await expect(fetchRows()).rejects.toMatchObject({ code: 'tooLarge' });
  expect(await listRequests()).toHaveLength(1);
});

test("refers to a shared file by its owner's drive", () => {
  const remoteItem = { id: 'B!7', parentReference: { driveId: 'B' } };

  const file = readDriveItem({
    id: 'A!1',
    parentReference: { driveId: 'A' },
    name: 'Plan.xlsx',
    remoteItem,
  });

  expect(file.sourceRef).toBe('B/B!7');
});
