import type { RenderType } from '@/engine/configuration';
import {
  createScene,
  findAction,
  getNodes,
  getTexts,
  IMAGE_URL,
  LOCAL_IMAGE,
} from '@/test/factories/scene';
import { type CellInput, createTable, ERROR_CELL } from '@/test/factories/table';

describe.each([
  ['table', 'column'],
  ['form', 'field'],
  ['card', 'cell'],
] as const)('in a %s', (layout, slotPrefix) => {
  const slot = `${slotPrefix}2`;

  function createCellScene(render: RenderType, value: CellInput) {
    return createScene({
      layout,
      cells: { Task: ['Mop'], Value: [value] },
      slots: { [`${slotPrefix}1`]: 'Task', [slot]: ['Value', render] },
    });
  }

  test('a checkbox toggles its own cell', () => {
    expect(findAction(createCellScene('checkbox', 'x'), 'Untick Mop')).toEqual({
      type: 'toggleCell',
      viewId: 'view-1',
      rowId: 'row-1',
      slot,
    });
  });

  test('a computed checkbox cannot be toggled', () => {
    const table = createTable({ Done: [true] });
    table.columns[0].isComputed = true;

    const scene = createScene({
      layout,
      table,
      slots: { [`${slotPrefix}1`]: ['Done', 'checkbox'] },
    });

    expect(getNodes(scene, 'tapTarget').map((node) => node.action.type)).toEqual(['refresh']);
  });

  test('a speech cell opens the app to speak', () => {
    expect(findAction(createCellScene('speech', 'hola'), 'Read aloud: hola')).toEqual({
      type: 'openLink',
      url: expect.stringContaining(`speakRowId=row-1&speakSlot=${slot}`),
    });
  });

  test('a rating fills its rounded number of stars', () => {
    const stars = getNodes(createCellScene('rating', 3.6), 'path').filter(
      (node) => !node.strokeWidth,
    );

    expect(stars.map((star) => star.opacity === 1)).toEqual([true, true, true, true, false]);
  });

  test('an error in a rating column shows its text', () => {
    expect(getTexts(createCellScene('rating', ERROR_CELL))).toContain('#N/A');
  });

  test('an image cell shows the local copy', () => {
    expect(getNodes(createCellScene('image', IMAGE_URL), 'image')).toMatchObject([
      { image: LOCAL_IMAGE },
    ]);
  });

  test('an image that was not downloaded shows a placeholder icon', () => {
    const iconCount = getNodes(createCellScene('image', IMAGE_URL), 'path').length;

    expect(
      getNodes(createCellScene('image', 'https://example.com/missing.jpg'), 'path'),
    ).toHaveLength(iconCount + 1);
  });
});
