import { LAYOUT_SAMPLES } from '@/dev/gallery/layout-samples';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import { bundleWidgetScript } from '@/plugins/bundle-widget-script';
import { writeRedrawRequest } from '@/services/storage/extension-files';
import { loadWidgetScene } from '@/services/sync/load-widget-scene';
import { loadRefreshStatus } from '@/services/sync/refresh-status';
import { createFilter, createView } from '@/test/factories/configuration';
import { createFakePlatformServices } from '@/test/fakes/platform-services';
import { shareSettings, startExtensionProcess } from '@/test/support/extension-process';
import { createWidgetFixture, type WidgetFixture } from '@/test/support/widget-fixture';
import { testHomeScreenBehaviour } from '@/test/widgets/home-screen-behaviour';
import type { ActionOutcome } from '@/widgets/ios/actions';
import { EXTENSION_LIMITS } from '@/widgets/ios/refresh-limits';
import type { SceneTimeline } from '@/widgets/ios/timeline';

let script: string;

beforeAll(async () => {
  script = await bundleWidgetScript();
});

/** Calls the script in the order in which the Swift provider and intent do. */
async function placeWidget({ services, widget }: WidgetFixture) {
  await shareSettings(services);
  let extension = startExtensionProcess(script, services);
  let timeline = await loadTimeline();

  function loadTimeline() {
    const request = { widget, size: WIDGET_SIZES.medium, allowsRefresh: true };
    return extension.callScript<SceneTimeline>('loadTimeline', request);
  }

  const getScene = (colorScheme: 'light' | 'dark' = 'light') => timeline.entries[0][colorScheme];
  const getTapTargets = () => getScene().nodes.filter((node) => node.type === 'tapTarget');

  async function performIntent(label: RegExp) {
    const target = getTapTargets().find((node) => label.test(node.accessibilityLabel));
    const request = { widget, actionJson: JSON.stringify(target?.action) };
    await extension.callScript('startAction', request);
    timeline = await loadTimeline();
  }

  return {
    performIntent,
    getScene,
    getTimeline: () => timeline,
    update: async () => {
      extension = startExtensionProcess(script, services);
      timeline = await loadTimeline();
    },
    tap: async (label: RegExp) => {
      await performIntent(label);
      if ((await extension.callScript<ActionOutcome>('finishActions')).needsRedraw) {
        timeline = await loadTimeline();
      }
    },
    getText: (entryIndex = 0) =>
      timeline.entries[entryIndex].light.nodes
        .flatMap((node) => (node.type === 'text' ? node.text : []))
        .join('\n'),
    getLabels: () => getTapTargets().map((node) => node.accessibilityLabel),
    getLinks: () => [
      getScene().link,
      ...getTapTargets().flatMap(({ action }) => (action.type === 'openLink' ? action.url : [])),
    ],
    getColors: (colorScheme: 'light' | 'dark') => ({
      background: getScene(colorScheme).backgroundColor,
      text: getScene(colorScheme)
        .nodes.filter((node) => node.type === 'text')
        .filter((node) => node.text === 'Buy milk')[0].color,
    }),
  };
}

/** Leaves every request unanswered, and resolves when the first one is sent. */
function stallNetwork({ network }: WidgetFixture) {
  return new Promise<void>((resolve) => {
    network.beforeRequest = () => new Promise(() => resolve());
  });
}

testHomeScreenBehaviour(placeWidget);

test.each(['excel', 'notion', 'airtable'] as const)('refreshes from %s', async (provider) => {
  const fixture = await createWidgetFixture({ provider });
  const cell = { ...fixture.sheet, rowIndex: 1, columnIndex: 0, cell: 'Buy oat milk' };
  await fixture.controlSource('setCell', cell);
  fixture.advanceMinutes(30);

  const driver = await placeWidget(fixture);

  expect(driver.getText()).toContain('Buy oat milk');
});

test.each(['excel', 'notion', 'airtable'] as const)('writes a toggle to %s', async (provider) => {
  const fixture = await createWidgetFixture({ provider });
  const driver = await placeWidget(fixture);

  await driver.tap(/^Tick Buy milk/);

  expect((await fixture.controlSource('readCells', fixture.sheet))[1][2]).toBe(true);
});

test('shows a toggle before the source has answered', async () => {
  const fixture = await createWidgetFixture();
  const driver = await placeWidget(fixture);
  void stallNetwork(fixture);

  await driver.performIntent(/^Tick Buy milk/);

  expect(driver.getLabels()).toContain('Untick Buy milk');
});

test('sends a toggle at a later update when the extension was stopped first', async () => {
  const fixture = await createWidgetFixture({ reloadMinutes: 1440 });
  const driver = await placeWidget(fixture);
  await Promise.all([stallNetwork(fixture), driver.performIntent(/^Tick Buy milk/)]);
  fixture.network.beforeRequest = () => Promise.resolve();
  fixture.advanceMinutes(60);

  await driver.update();

  expect((await fixture.controlSource('readCells', fixture.sheet))[1][2]).toBe(true);
});

test('draws the cache without a request after the system killed a refresh', async () => {
  const fixture = await createWidgetFixture();
  const driver = await placeWidget(fixture);
  fixture.advanceMinutes(30);
  await Promise.race([stallNetwork(fixture), driver.update()]);
  fixture.network.requestUrls = [];
  fixture.advanceMinutes(1);

  await driver.update();

  expect(driver.getText()).toContain('Buy milk');
  expect(fixture.network.requestUrls).toEqual([]);
});

test('refreshes a Google Sheet of 200 rows and 12 columns with one request', async () => {
  const rows = Array.from({ length: 201 }, (_, rowIndex) =>
    Array.from({ length: 12 }, (_, columnIndex) => `Row ${rowIndex}, column ${columnIndex}`),
  );
  const fixture = await createWidgetFixture({ rows, views: [createView()] });
  fixture.advanceMinutes(30);

  await placeWidget(fixture);

  expect(fixture.network.requestUrls.filter((url) => url.includes('/google/'))).toHaveLength(1);
});

test('leaves a source past its row limit to the app, and still draws it', async () => {
  const length = EXTENSION_LIMITS.maxRowCount + 1;
  const rows = [['Task'], ...Array.from({ length }, (_, index) => [`Chore ${index}`])];
  const fixture = await createWidgetFixture({ rows, views: [createView()] });
  fixture.advanceMinutes(30);

  const driver = await placeWidget(fixture);

  const status = await loadRefreshStatus(fixture.services, fixture.widget.projectId);
  expect(status.reloadsOnlyInApp).toBe(true);
  expect(driver.getText()).toContain('Chore 0');
});

test.each(LAYOUT_SAMPLES)('builds the same scene as the app for $name', async ({ table, view }) => {
  const names = table?.columns.map(({ name }) => name) ?? [];
  const dataRows = table?.rows.map(({ cells }) => names.map((name) => cells[name])) ?? [];
  const fixture = await createWidgetFixture({ rows: [names, ...dataRows], views: [view] });
  const options = { size: WIDGET_SIZES.medium, colorScheme: 'light' } as const;
  const expectedScene = await loadWidgetScene(fixture.services, fixture.widget, options);

  const driver = await placeWidget(fixture);

  expect(JSON.stringify(driver.getScene())).toBe(JSON.stringify(expectedScene));
});

test('does not wait for the network when the app asked for the redraw', async () => {
  const fixture = await createWidgetFixture();
  fixture.advanceMinutes(45);
  await writeRedrawRequest(fixture.services);

  await placeWidget(fixture);

  expect(fixture.network.requestUrls).toEqual([]);
});

test("asks for a reload at the project's interval", async () => {
  const driver = await placeWidget(await createWidgetFixture({ reloadMinutes: 60 }));

  expect(new Date(driver.getTimeline().reloadTime)).toEqual(new Date(2027, 0, 9, 10, 41));
});

test("has an entry at local midnight with the next day's rows", async () => {
  const views = [createView({ filters: [createFilter('Due', 'today')] })];

  const driver = await placeWidget(await createWidgetFixture({ views }));

  expect(new Date(driver.getTimeline().entries[1].time)).toEqual(new Date(2027, 0, 10));
  expect(driver.getText(1)).toContain('Water plants');
});

test("makes the active tab's fill translucent in tinted mode", async () => {
  const { nodes } = (await placeWidget(await createWidgetFixture())).getScene();

  const labelIndex = nodes.findIndex((node) => node.type === 'text' && node.text === 'List');
  const fill = nodes.slice(0, labelIndex).findLast((node) => node.type === 'rect');

  expect(fill?.tintedOpacity ?? fill?.opacity).toBeLessThan(0.5);
});

test("lists the user's widgets for the system's picker", async () => {
  const { services, widget } = await createWidgetFixture();
  await shareSettings(services);

  const choices = await startExtensionProcess(script, services).callScript('listChoices');

  expect(choices).toMatchObject([{ ...widget, projectName: 'Home', widgetName: 'Home to-do' }]);
});

test('reports an error to Swift before the app has run', async () => {
  const extension = startExtensionProcess(script, createFakePlatformServices());

  await expect(extension.callScript('listChoices')).rejects.toThrow('the app has not run yet');
});

test("shows the time in the device's hour cycle", async () => {
  const { services, widget } = await createWidgetFixture();
  await shareSettings(services);
  const localeSettings = { languageTag: 'en-GB', uses24hourClock: false };
  const extension = startExtensionProcess(script, services, localeSettings);

  const request = { widget, size: WIDGET_SIZES.medium, allowsRefresh: false };
  const { entries } = await extension.callScript<SceneTimeline>('loadTimeline', request);

  expect(entries[0].light.accessibilitySummary).toMatch(/Updated \d+:\d\d\s[ap]m/);
});

test.each([
  ['creates workbooks', 'xl/workbook.xml'],
  ['resolves sharing links', 'redeemSharingLink'],
])('the script omits the code that %s, which imports fflate', (_, marker) => {
  expect(script).not.toContain(marker);
});
