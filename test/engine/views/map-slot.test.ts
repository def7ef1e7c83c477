import { randomUUID } from 'node:crypto';

import type { View } from '@/engine/configuration';
import { getSlots } from '@/engine/slots';
import { mapSlot } from '@/engine/views/map-slot';
import { createMapping, createView } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';

const TABLE = createTable({
  Word: ['sol', 'mar'],
  Meaning: ['sun', 'sea'],
  Level: ['Easy', 'Easy'],
  Done: [true, false],
  Amount: [1340, 20],
});

function mapColumn(view: Partial<View>, slotName: string, columnName: string | null) {
  const slot = getSlots(createView(view)).find(({ name }) => name === slotName)!;
  return mapSlot(createView(view), { slot, columnName }, TABLE, randomUUID);
}

test('renders a checkbox column as a checkbox', () => {
  const view = mapColumn({ layout: 'table', mappings: [] }, 'column1', 'Done');

  expect(view.mappings).toMatchObject([{ column: 'Done', render: 'checkbox' }]);
});

test('keeps speech and its language when the slot moves to another text column', () => {
  const mapping = { ...createMapping('title', 'Word', 'speech'), speechLanguage: 'es-ES' };

  const view = mapColumn({ mappings: [mapping] }, 'title', 'Meaning');

  expect(view.mappings).toEqual([{ ...mapping, column: 'Meaning' }]);
});

test('sums a number column that is chosen for a counting chart', () => {
  const view = mapColumn(
    {
      layout: 'chart',
      chartType: 'bar',
      mappings: [createMapping('x', 'Word'), createMapping('y', 'Meaning')],
      aggregation: { function: 'count', dateBucket: null, invertSign: false },
    },
    'y',
    'Amount',
  );

  expect(view.aggregation?.function).toBe('sum');
});

test("sums a chart's values when the chosen labels repeat", () => {
  const mappings = [createMapping('x', 'Word'), createMapping('y', 'Amount')];

  const view = mapColumn({ layout: 'chart', chartType: 'pie', mappings }, 'x', 'Level');

  expect(view.aggregation?.function).toBe('sum');
});

test("suggests a fixed maximum when a gauge's maximum column is removed", () => {
  const mappings = [createMapping('value', 'Amount'), createMapping('max', 'Amount')];

  const view = mapColumn({ layout: 'gauge', mappings }, 'max', null);

  expect(view).toMatchObject({ gaugeMax: 2000, mappings: [mappings[0]] });
});
