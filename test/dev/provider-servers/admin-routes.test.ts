import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const { getServer, openSheet } = setUpProviderServer();

function requestPage(
  path: string,
  query: Record<string, string>,
  body?: URLSearchParams | FormData,
) {
  return fetch(`${getServer().url}${path}?${new URLSearchParams(query)}`, {
    method: body ? 'POST' : 'GET',
    body,
  });
}

test("escapes a cell's text", async () => {
  const { location } = await openSheet('gsheets', [['"><script>alert(1)</script>']]);

  const page = await (await requestPage('/file', { sourceRef: location.sourceRef })).text();

  expect(page).toContain('&quot;&gt;&lt;script&gt;');
});

test('edits a cell', async () => {
  const { fetchCells, location } = await openSheet('gsheets', [
    ['Item', 'Cost'],
    ['Lamp', 20],
  ]);
  const form = new URLSearchParams({ rowIndex: '1', columnIndex: '1', text: '35' });

  await requestPage('/file', { sourceRef: location.sourceRef }, form);

  expect(await fetchCells()).toEqual([{ Item: 'Lamp', Cost: 35 }]);
});

test('loads a CSV file as typed cells', async () => {
  const { account, control } = await openSheet('airtable', [['Name']]);
  const form = new FormData();
  form.append('file', new File(['Item;Cost;Paid\nLamp;20;TRUE\n'], 'Shopping.csv'));

  await requestPage('/account/csv', account, form);

  const [file] = (await control.listFiles(account)).filter(({ name }) => name === 'Shopping');
  expect(await control.readCells(file)).toEqual([
    ['Item', 'Cost', 'Paid'],
    ['Lamp', 20, true],
  ]);
});

test("revokes an account's tokens", async () => {
  const { account, fetchRows } = await openSheet('excel', []);

  await requestPage('/account/revoke', account, new URLSearchParams());

  await expect(fetchRows()).rejects.toMatchObject({ code: 'signInNeeded' });
});

test("removes an account's access", async () => {
  const { account, fetchRows, location } = await openSheet('excel', []);
  const form = new URLSearchParams({ email: account.email, access: '' });

  await requestPage('/file/access', { sourceRef: location.sourceRef }, form);

  await expect(fetchRows()).rejects.toMatchObject({ code: 'noAccess' });
});
