import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { DEFAULT_STYLE } from '@/engine/configuration';
import { createMapping } from '@/test/factories/configuration';
import { pressButton } from '@/test/support/interactions';
import { openEditor, pressControl, saveDraft } from '@/test/support/render-editor';

test.each([
  ['Card', 'Rows: 3, columns: 2', { layout: 'card', cardArrangement: '3x2' }],
  ['Chart', 'Pie', { layout: 'chart', chartType: 'pie' }],
])('saves the layout %s with the option "%s"', async (layoutName, optionName, expected) => {
  const { services } = await openEditor('Layout');
  await pressControl('radio', layoutName);
  await pressControl('radio', optionName);

  const { view } = await saveDraft(services);

  expect(view).toMatchObject(expected);
});

test('saves a group rule', async () => {
  const { services } = await openEditor('Data');
  await pressButton(/^Group by/);
  await pressControl('radio', /^Done/);

  const { view } = await saveDraft(services);

  expect(view.group).toEqual({ column: 'Done' });
});

test("saves a Table column's render type", async () => {
  const { services } = await openEditor('Data', {
    view: { layout: 'table', mappings: [createMapping('column1', 'Task')] },
  });
  await pressButton(/^Column 1/);
  await pressControl('radio', 'Rating');

  const { view } = await saveDraft(services);

  expect(view.mappings).toMatchObject([{ slot: 'column1', render: 'rating' }]);
});

test.each([
  ['Text size', { fontSize: DEFAULT_STYLE.fontSize + 1 }],
  ['Lines per item', { lineLimit: DEFAULT_STYLE.lineLimit + 1 }],
])('saves an increase of "%s"', async (label, expectedStyle) => {
  const { services } = await openEditor('Style');
  await pressButton(new RegExp(`^Increase.*${label}`));

  const { view } = await saveDraft(services);

  expect(view.style).toMatchObject(expectedStyle);
});

test('saves an alignment', async () => {
  const { services } = await openEditor('Style');
  await pressControl('radio', 'Right');

  const { view } = await saveDraft(services);

  expect(view.style.align).toBe('right');
});

test('the quick menu scrolls to the chosen section', async () => {
  await openEditor('Style');
  for (const [title, height] of Object.entries({ Colours: 200, 'Background image': 80 })) {
    fireEvent(screen.getByText(title), 'layout', { nativeEvent: { layout: { height } } });
  }
  await pressButton('Jump to a section');

  await pressControl('menuitem', 'Font');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ y: 280 }),
  );
});
