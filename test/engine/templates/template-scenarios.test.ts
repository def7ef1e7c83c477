import { randomUUID } from 'node:crypto';

import { PROVIDERS } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import type { TemplateKey } from '@/engine/templates/build-template';
import { RULE_COLORS } from '@/engine/templates/rule-colors';
import { createProject as createRemoteProject } from '@/services/api/projects';
import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import { loadWidgetScene } from '@/services/sync/load-widget-scene';
import { refreshProject } from '@/services/sync/refresh-project';
import { createProject, FREE_LIMITS } from '@/test/factories/configuration';
import { createTemplate } from '@/test/factories/template';
import { getLocation } from '@/test/support/provider-server-sheets';
import { createWidgetFixture } from '@/test/support/widget-fixture';

const MINUTES_PER_DAY = 24 * 60;
const FIRST_PRICE_CELL = { rowIndex: 1, columnIndex: 3 };

/** A free account's project from the template `key`, freshly fetched. */
async function openTemplate(provider: Provider, key: TemplateKey, widgetIndex = 0) {
  const { services, sheet, advanceMinutes, controlSource } = await createWidgetFixture({
    provider,
  });
  const source = services.sources[provider];
  const { table, widgets } = createTemplate(key, { limits: FREE_LIMITS });
  const parentRef = provider === 'airtable' ? sheet.sourceRef : null;
  const location = getLocation(
    await source.createTemplateTable({ table, parentRef, idempotencyKey: randomUUID() }),
  );
  const project = createProject({ ...location, provider, widgets });
  await createRemoteProject(services, project.id, project);
  await refreshProject(services, project.id, { mode: 'app' });
  const reference = { projectId: project.id, widgetId: widgets[widgetIndex].id };

  async function loadNodes() {
    const size = WIDGET_SIZES[widgets[widgetIndex].size];
    return (await loadWidgetScene(services, reference, { size, colorScheme: 'light' })).nodes;
  }

  async function loadTextNodes() {
    return (await loadNodes()).filter((node) => node.type === 'text');
  }

  async function findAction(label: string) {
    const targets = (await loadNodes()).filter((node) => node.type === 'tapTarget');
    return targets.find((target) => target.accessibilityLabel === label)!.action;
  }

  return {
    source,
    location,
    controlSource,
    findAction,
    loadTextNodes,
    loadTexts: async () => (await loadTextNodes()).map((node) => node.text),
    tapButton: async (label: string) =>
      handleWidgetAction(services, reference, await findAction(label), {
        mode: 'app',
        redraw: async () => {},
      }),
    refreshAfterMinutes: async (minuteCount: number) => {
      advanceMinutes(minuteCount);
      await refreshProject(services, project.id, { mode: 'background' });
    },
  };
}

describe.each(PROVIDERS)('%s', (provider) => {
  test('a checked task leaves the to-do list', async () => {
    const { tapButton, refreshAfterMinutes, loadTexts } = await openTemplate(provider, 'toDoList');

    await tapButton('Tick Pay the electricity bill');
    await refreshAfterMinutes(30);

    expect((await loadTexts()).slice(0, 2)).toEqual(['To-do', 'Book the dentist']);
  });

  test("a new expense changes its slice and this month's total", async () => {
    const { source, location, refreshAfterMinutes, loadTexts } = await openTemplate(
      provider,
      'expenseTracker',
    );

    await source.appendRow(location, [
      { column: 'Item', value: 'Taxi' },
      { column: 'Amount', value: 18 },
      { column: 'Category', value: 'Transport' },
      { column: 'Date', value: '2027-01-09', isDate: true },
    ]);
    await refreshAfterMinutes(30);

    expect(await loadTexts()).toEqual(expect.arrayContaining(['£60.00', '£418.00']));
  });

  test.each([
    { price: 100, expectedTexts: ['£22,831.50'] },
    { price: 0, expectedTexts: ['£10,831.50', '-£11,800.50'] },
    { price: null, expectedTexts: [expect.stringContaining('not counted')] },
  ])('the portfolio total follows a price edited to $price', async ({ price, expectedTexts }) => {
    const { controlSource, location, refreshAfterMinutes, loadTexts } = await openTemplate(
      provider,
      'stockPortfolio',
      1,
    );

    await controlSource('setCell', { ...location, ...FIRST_PRICE_CELL, cell: price });
    await refreshAfterMinutes(30);

    expect(await loadTexts()).toEqual(expect.arrayContaining(expectedTexts));
  });

  test.each([
    { dayCount: 2, expectedText: 'Tomorrow' },
    { dayCount: 3, expectedText: 'Today' },
  ])(
    '$dayCount days after completion, a 3-day task is due $expectedText',
    async ({ dayCount, expectedText }) => {
      const { tapButton, refreshAfterMinutes, loadTexts } = await openTemplate(
        provider,
        'regularTasks',
        1,
      );

      await tapButton('Tick Water the herbs');
      await refreshAfterMinutes(dayCount * MINUTES_PER_DAY);

      expect((await loadTexts()).join(', ')).toContain(`Water the herbs, ${expectedText}`);
    },
  );
});

test.each([
  { text: '£1,668.00', color: RULE_COLORS.greenOnDark },
  { text: '-£703.50', color: RULE_COLORS.redOnDark },
])('the portfolio shows the gain $text in $color', async (expectedNode) => {
  const { loadTextNodes } = await openTemplate('notion', 'stockPortfolio');

  expect(await loadTextNodes()).toContainEqual(expect.objectContaining(expectedNode));
});

test('the next birthdays show in order, with a countdown', async () => {
  const { loadTexts } = await openTemplate('notion', 'birthdayReminders');

  expect((await loadTexts()).slice(1, 7).join(', ')).toBe(
    'Grandma, In 3 days, Best friend, In 6 days, Dad, In 19 days',
  );
});

test.each([
  ['Tap to flip', 'to get up early'],
  ['Next', 'la merienda'],
])('"%s" on the first flash card shows "%s"', async (label, expectedText) => {
  const { tapButton, loadTexts } = await openTemplate('airtable', 'flashCard');

  await tapButton(label);

  expect(await loadTexts()).toContain(expectedText);
});

test('a flash card links to its speech', async () => {
  const { findAction } = await openTemplate('airtable', 'flashCard');

  expect(await findAction('Read aloud: madrugar')).toMatchObject({
    url: expect.stringContaining('speakSlot=front'),
  });
});

test.each(['flashCard', 'vocabularyList'] as const)('%s speaks Spanish', (key) => {
  const [mapping] = createTemplate(key).widgets[0].views[0].mappings;

  expect(mapping).toMatchObject({ render: 'speech', speechLanguage: 'es-ES' });
});
