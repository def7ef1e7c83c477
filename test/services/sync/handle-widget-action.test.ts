import { createMapping, createView } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { createRefreshedDevice, recordApiRequests } from '@/test/support/sync-devices';

const CARD_NUMBERS = Array.from({ length: 500 }, (_, index) => index + 1);
const DECK = createTable({
  Front: CARD_NUMBERS.map((number) => `Question ${number}`),
  Back: CARD_NUMBERS.map((number) => `Answer ${number}`),
});
const CARD_VIEW = createView({
  name: 'Cards',
  layout: 'flipCard',
  mappings: [createMapping('front', 'Front'), createMapping('back', 'Back')],
});
const LIST_VIEW = createView({ name: 'Answers', mappings: [createMapping('title', 'Back')] });

function createDeckDevice() {
  return createRefreshedDevice({ table: DECK, views: [CARD_VIEW, LIST_VIEW] });
}

describe.each([
  [{ type: 'selectView', viewId: LIST_VIEW.id }, 'Answer 1, Answer 2'],
  [{ type: 'selectPage', pageIndex: 200 }, 'Question 201'],
  [{ type: 'flip' }, 'Answer 1'],
] as const)('%j', (action, expectedText) => {
  test(`shows "${expectedText}" at its only redraw`, async () => {
    const device = await createDeckDevice();
    const summaries: string[] = [];

    await device.tapWidget(action, async () => void summaries.push(await device.loadSummary()));

    expect(summaries).toEqual([expect.stringContaining(expectedText)]);
  });

  test('makes no request, even when the project is due', async () => {
    const device = await createDeckDevice();
    const apiRequests = recordApiRequests(device);
    device.advanceMinutes(60);

    await device.tapWidget(action);

    expect([apiRequests, device.fetchRows.mock.calls]).toEqual([[], []]);
  });

  test('is kept by a reload', async () => {
    const device = await createDeckDevice();
    await device.tapWidget(action);

    await device.refreshInBackground();

    expect(await device.loadSummary()).toContain(expectedText);
  });
});

test('a refresh tap redraws before and after the fetch', async () => {
  const device = await createRefreshedDevice();
  const fetchCounts: number[] = [];

  await device.tapWidget(
    { type: 'refresh' },
    async () => void fetchCounts.push(device.fetchRows.mock.calls.length),
  );

  expect(fetchCounts).toEqual([0, 1]);
});

test('a tap on a removed project redraws the widget', async () => {
  const device = await createRefreshedDevice();
  await device.saveOffline({ type: 'deleteProject' });
  const redraw = jest.fn();

  await device.tapWidget({ type: 'flip' }, redraw);

  expect(redraw).toHaveBeenCalledTimes(1);
});
