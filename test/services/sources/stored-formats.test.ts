import { deleteConnections, readConnection } from '@/services/sources/connections';
import { getRateLimitDelayMs } from '@/services/sources/rate-limit';
import { createFakeClock, createFakePlatformServices } from '@/test/fakes/platform-services';

const CONNECTION_VERSION_1 =
  '{"version":1,"data":{"id":"c1","provider":"excel","accountLabel":"alex@example.com","accessToken":"a","refreshToken":"r","expiresAt":1799487660000,"isExpired":false}}';
const RATE_LIMIT_VERSION_1 = '{"version":1,"data":{"startsAt":1000,"endsAt":31000}}';

async function storeConnection(content: string) {
  const platform = createFakePlatformServices();
  await platform.secureStorage.setItem('source-connection.excel', content);
  return platform;
}

test('opens a connection of version 1', async () => {
  const platform = await storeConnection(CONNECTION_VERSION_1);

  expect(await readConnection(platform, 'excel')).toMatchObject({
    accessToken: 'a',
    refreshToken: 'r',
  });
});

test.each(['{"version":1,"da', 'null', '{"version":99,"data":{}}'])(
  'reads the item %s as not connected',
  async (content) => {
    expect(await readConnection(await storeConnection(content), 'excel')).toBeNull();
  },
);

test('deleteConnections removes the tokens', async () => {
  const platform = await storeConnection(CONNECTION_VERSION_1);

  await deleteConnections(platform);

  expect(await platform.secureStorage.getItem('source-connection.excel')).toBeNull();
});

test.each([
  ['during it', 11_000, 20_000],
  ['after it', 31_000, 0],
  ['after the clock was set back', 0, 0],
])('opens a rate limit of version 1 %s', async (_, nowMs, expectedDelayMs) => {
  const platform = createFakePlatformServices({ clock: createFakeClock(new Date(nowMs)) });
  await platform.fileStorage.writeFile('rate-limit.excel.json', RATE_LIMIT_VERSION_1);

  expect(await getRateLimitDelayMs(platform, 'excel')).toBe(expectedDelayMs);
});
