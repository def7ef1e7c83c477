import { withLease } from '@/services/storage/lease';
import { createFakePlatformServices } from '@/test/fakes/platform-services';

const DURATION_MS = 2_000;

async function recordTwoTasks(services = createFakePlatformServices()) {
  const events: string[] = [];
  const runTask = () =>
    withLease(services, 'refresh', DURATION_MS, async () => {
      events.push('start');
      await services.clock.sleep(300);
      events.push('end');
    });
  await Promise.all([runTask(), runTask()]);
  return events;
}

test('two tasks under one lease do not overlap', async () => {
  expect(await recordTwoTasks()).toEqual(['start', 'end', 'start', 'end']);
});

test('two tasks that take over from a killed holder do not overlap', async () => {
  const services = createFakePlatformServices();
  void withLease(services, 'refresh', DURATION_MS, () => new Promise(() => undefined));

  expect(await recordTwoTasks(services)).toEqual(['start', 'end', 'start', 'end']);
});

test("a holder that ends after a takeover does not release its successor's lease", async () => {
  const services = createFakePlatformServices();
  const events: string[] = [];
  let reportTakeover = () => {};
  const takeover = new Promise<void>((resolve) => (reportTakeover = resolve));
  const expiredTask = withLease(services, 'refresh', DURATION_MS, () => takeover);
  const successorTask = withLease(services, 'refresh', DURATION_MS, async () => {
    reportTakeover();
    await services.clock.sleep(300);
    events.push('successor');
  });
  await expiredTask;

  await withLease(services, 'refresh', DURATION_MS, async () => events.push('third caller'));
  await successorTask;

  expect(events).toEqual(['successor', 'third caller']);
});

test('a failed task releases its lease', async () => {
  const services = createFakePlatformServices();
  const failTask = () => Promise.reject(new Error('Task failed'));

  await expect(withLease(services, 'refresh', DURATION_MS, failTask)).rejects.toThrow(
    'Task failed',
  );

  expect(await services.fileStorage.listFiles()).toEqual([]);
});
