import {
  getDrawnText,
  listDrawnNodes,
  nativeWidgetModule,
  sendEvent,
  setPlacement,
  tapNode,
} from '@/test/fakes/android-launcher';

import { registerWidgetTaskHandler, type WidgetInfo } from 'react-native-android-widget';

import { createView } from '@/test/factories/configuration';
import { createWidgetFixture, type WidgetFixture } from '@/test/support/widget-fixture';
import { testHomeScreenBehaviour } from '@/test/widgets/home-screen-behaviour';
import { handleWidgetTask } from '@/widgets/android/handle-widget-task';
import { createAndroidHomeScreen } from '@/widgets/android/home-screen';
import { readPlacedWidget, writePlacedWidget } from '@/widgets/android/placements';

/** Adds a widget from the launcher's own picker. */
async function addFromLauncher({ services }: WidgetFixture, overrides?: Partial<WidgetInfo>) {
  registerWidgetTaskHandler((task) => handleWidgetTask(services, task));
  const placement = setPlacement(overrides);
  await sendEvent(placement, 'WIDGET_ADDED');
  return placement;
}

function requestPlacement({ services, widget }: WidgetFixture) {
  return createAndroidHomeScreen(services).requestPlacement(widget, 'medium');
}

async function addFromApp(fixture: WidgetFixture, overrides?: Partial<WidgetInfo>) {
  await requestPlacement(fixture);
  return addFromLauncher(fixture, overrides);
}

/** Converts an opaque `#AARRGGBB` to `#RRGGBB`. */
function removeAlpha(color: unknown) {
  return String(color).replace(/^#ff/, '#');
}

testHomeScreenBehaviour(async (fixture) => {
  const placement = await addFromApp(fixture);
  return {
    update: () => sendEvent(placement, 'WIDGET_UPDATE'),
    tap: (label) => tapNode(placement, label),
    getText: () => getDrawnText(placement),
    getLinks: () =>
      listDrawnNodes(placement).flatMap(({ props }) => props.clickActionData?.uri ?? []),
    getColors: (colorScheme) => {
      const nodes = listDrawnNodes(placement, colorScheme);
      return {
        background: removeAlpha(nodes[0].props.backgroundColor),
        text: removeAlpha(nodes.find(({ props }) => props.text === 'Buy milk')?.props.color),
      };
    },
  };
});

test('"Add to home" places the chosen widget at its size', async () => {
  const placement = await addFromApp(await createWidgetFixture());

  expect(nativeWidgetModule.requestPinWidget).toHaveBeenLastCalledWith('MediumWidget');
  expect(getDrawnText(placement)).toContain('Buy milk');
});

test('asks for a choice when it is added without one', async () => {
  const placement = await addFromLauncher(await createWidgetFixture());

  expect(getDrawnText(placement)).toContain('Choose a widget');
});

test('ignores an "Add to home" request that was cancelled long before', async () => {
  const fixture = await createWidgetFixture();
  await requestPlacement(fixture);
  fixture.advanceMinutes(10);

  const placement = await addFromLauncher(fixture);

  expect(getDrawnText(placement)).toContain('Choose a widget');
});

test('prefers the choice on the configuration screen to an "Add to home" request', async () => {
  const fixture = await createWidgetFixture();
  const { widget } = await fixture.addProject({
    rows: [['Task'], ['Pack']],
    views: [createView()],
  });
  await requestPlacement(fixture);
  const placement = setPlacement();
  await writePlacedWidget(fixture.services, placement, widget);

  await addFromLauncher(fixture, placement);

  expect(getDrawnText(placement)).toContain('Pack');
});

test('draws the cache before its first request', async () => {
  const fixture = await createWidgetFixture();
  const placement = setPlacement();
  const textsAtRequest: string[] = [];
  fixture.network.beforeRequest = async () => void textsAtRequest.push(getDrawnText(placement));
  fixture.advanceMinutes(30);

  await addFromApp(fixture, placement);

  expect(textsAtRequest[0]).toContain('Buy milk');
});

test("redraws the project's other placements after a refresh", async () => {
  const fixture = await createWidgetFixture();
  const placement = await addFromApp(fixture);
  const otherPlacement = await addFromApp(fixture);
  fixture.advanceMinutes(30);

  await sendEvent(placement, 'WIDGET_UPDATE');

  expect(getDrawnText(otherPlacement)).toContain('Updated 10:11');
});

test('uses the default size when the launcher reports 0 × 0', async () => {
  const placement = await addFromApp(await createWidgetFixture(), { width: 0, height: 0 });

  expect(listDrawnNodes(placement)[0].props).toMatchObject({ width: 338, height: 158 });
});

test('counts the rows that no longer fit after a resize to 300 × 110', async () => {
  const taskRows = Array.from({ length: 9 }, (_, index) => [`Chore ${index}`, '', false]);
  const fixture = await createWidgetFixture({ rows: [['Task', 'Due', 'Done'], ...taskRows] });
  const placement = setPlacement({ ...(await addFromApp(fixture)), width: 300, height: 110 });

  await sendEvent(placement, 'WIDGET_RESIZED');

  const visibleRowCount = getDrawnText(placement).split('Chore').length - 1;
  expect(listDrawnNodes(placement)[0].props).toMatchObject({ width: 300, height: 110 });
  expect(getDrawnText(placement)).toContain(`+${9 - visibleRowCount} more`);
});

test('deletes the record of a removed placement', async () => {
  const fixture = await createWidgetFixture();
  const placement = await addFromApp(fixture);

  await sendEvent(placement, 'WIDGET_DELETED');

  expect(await readPlacedWidget(fixture.services, placement)).toBeNull();
});
