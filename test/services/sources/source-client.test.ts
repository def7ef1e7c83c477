import { createSources } from '@/services/sources/create-sources';
import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const { openSheet } = setUpProviderServer();
const openTasks = () => openSheet('gsheets', [['Task'], ['Mop']]);

test.each([
  { kind: 'status', status: 503 },
  { kind: 'status', status: 429, retryAfterSeconds: 2 },
  { kind: 'status', status: 200, body: '<html>Hotel Wi-Fi</html>' },
  { kind: 'lostResponse' },
] as const)('retries a read after %j', async (effect) => {
  const { fetchCells, injectFault } = await openTasks();

  await injectFault({ effect });

  expect(await fetchCells()).toEqual([{ Task: 'Mop' }]);
});

test('fails a read after three attempts', async () => {
  const { fetchRows, injectFault, listRequests } = await openTasks();
  await injectFault({ effect: { kind: 'status', status: 500 }, count: 10 });

  await expect(fetchRows()).rejects.toMatchObject({ code: 'unavailable' });
  expect(await listRequests()).toHaveLength(3);
});

test('does not retry beyond the deadline', async () => {
  const { fetchRows, injectFault, listRequests, platform } = await openTasks();
  await injectFault({ effect: { kind: 'status', status: 500 }, count: 10 });

  await expect(
    fetchRows({ deadline: platform.clock.getNow().getTime() + 2400 }),
  ).rejects.toMatchObject({ code: 'unavailable' });
  expect(await listRequests()).toHaveLength(2);
});

test.each([
  { remainingMs: 60_000, expectedTimeoutMs: 15_000 },
  { remainingMs: 9000, expectedTimeoutMs: 9000 },
])(
  'sets a timeout of $expectedTimeoutMs ms with $remainingMs ms left',
  async ({ remainingMs, expectedTimeoutMs }) => {
    const { fetchRows, platform } = await openTasks();
    const request = jest.spyOn(platform.http, 'request');

    await fetchRows({ deadline: platform.clock.getNow().getTime() + remainingMs });

    expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: expectedTimeoutMs }));
  },
);

test('reports a timeout as unavailable', async () => {
  const { fetchRows, injectFault, platform } = await openTasks();
  await injectFault({ effect: { kind: 'delay', durationMs: 300 } });

  await expect(
    fetchRows({ deadline: platform.clock.getNow().getTime() + 20 }),
  ).rejects.toMatchObject({ code: 'unavailable' });
});

describe('after a 429 with Retry-After', () => {
  async function receiveRateLimit() {
    const sheet = await openTasks();
    await sheet.injectFault({ effect: { kind: 'status', status: 429, retryAfterSeconds: 120 } });
    await expect(sheet.fetchRows()).rejects.toMatchObject({ code: 'rateLimited' });
    return sheet;
  }

  test('another process sends nothing before the delay has passed', async () => {
    const { listRequests, location, platform } = await receiveRateLimit();
    await platform.clock.sleep(100_000);

    await expect(createSources(platform).gsheets.fetchRows(location)).rejects.toMatchObject({
      code: 'rateLimited',
    });
    expect(await listRequests()).toHaveLength(1);
  });

  test('reads resume once the delay has passed', async () => {
    const { fetchCells, platform } = await receiveRateLimit();

    await platform.clock.sleep(120_000);

    expect(await fetchCells()).toHaveLength(1);
  });
});
