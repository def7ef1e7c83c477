import { randomUUID } from 'node:crypto';

import type { View } from '@/engine/configuration';
import { adaptViewToTable } from '@/engine/views/change-sheet';
import {
  createFilter,
  createMapping,
  createSort,
  createView,
} from '@/test/factories/configuration';
import { getMappedColumns } from '@/test/factories/pipeline';
import { createTable } from '@/test/factories/table';

function adaptView(view: Partial<View>) {
  return adaptViewToTable(
    createView(view),
    createTable({ Item: ['Lamp'], COST: [20] }),
    randomUUID,
  );
}

test('keeps the mappings whose column names still exist', () => {
  const mappings = [createMapping('title', 'Item'), createMapping('value', 'Cost')];

  expect(adaptView({ mappings }).mappings).toEqual(mappings);
});

test('refills only the required slots whose columns are missing', () => {
  const mappings = [createMapping('title', 'Task'), createMapping('value', 'Due')];

  expect(getMappedColumns(adaptView({ mappings }))).toEqual({ title: 'Item' });
});

test('drops rules on missing columns', () => {
  const view = adaptView({
    filters: [createFilter('Due', 'today')],
    sorts: [createSort('Due')],
    group: { column: 'Due' },
    recurrence: { kind: 'yearly', dateColumn: 'Due', intervalColumn: null },
  });

  expect(view).toMatchObject({ filters: [], sorts: [], group: null, recurrence: null });
});

test('keeps a filter that limits the shared rows, although its column is missing', () => {
  const filters = [createFilter('Visibility', 'eq', 'Public')];

  expect(adaptView({ filters }).filters).toEqual(filters);
});
