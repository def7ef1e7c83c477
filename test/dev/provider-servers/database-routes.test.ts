import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const HOUR_MS = 60 * 60 * 1000;

const { openSheet, getServer } = setUpProviderServer();

afterEach(() => jest.restoreAllMocks());

async function queryNotion(headers: Record<string, string>, data: object = {}) {
  const { account, control, location, platform } = await openSheet('notion', [
    ['Task', 'Done'],
    ['Mop', true],
  ]);
  const { accessToken } = await control.issueTokens(account);
  const url = `${platform.endpoints.notion.apiUrl}/data_sources/${location.sheetId}/query`;
  const response = await platform.http.post(url, data, {
    headers: { ...headers, Authorization: `Bearer ${accessToken}` },
    validateStatus: null,
  });
  return response.data;
}

test('Notion refuses a request without its version header', async () => {
  expect(await queryNotion({})).toMatchObject({ status: 400, code: 'missing_version' });
});

test('Notion refuses a page size above 100', async () => {
  const body = await queryNotion({ 'Notion-Version': '2026-12-01' }, { page_size: 101 });

  expect(body).toMatchObject({ status: 400, code: 'validation_error' });
});

test('Notion returns only the title without filter_properties', async () => {
  const { results } = await queryNotion({ 'Notion-Version': '2026-12-01' });

  expect(Object.keys(results[0].properties)).toEqual(['Task']);
});

test.each([
  { provider: 'notion', hourCount: 0.9, expectedStatus: 302 },
  { provider: 'notion', hourCount: 1.1, expectedStatus: 403 },
  { provider: 'airtable', hourCount: 1.9, expectedStatus: 302 },
  { provider: 'airtable', hourCount: 2.1, expectedStatus: 403 },
] as const)(
  'a file URL from $provider gives $expectedStatus after $hourCount hours',
  async ({ provider, hourCount, expectedStatus }) => {
    const rows = [
      ['Name', 'Photo'],
      ['Lake', `${getServer().url}/images/lake.png`],
    ];
    const { fetchCells } = await openSheet(provider, rows, {
      formats: { Photo: { type: 'image' } },
    });
    const [{ Photo: url }] = await fetchCells();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + hourCount * HOUR_MS);

    const response = await fetch(String(url), { redirect: 'manual' });

    expect(response.status).toBe(expectedStatus);
  },
);
