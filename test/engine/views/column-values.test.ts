import { getDistinctValues, getSampleTexts } from '@/engine/views/column-values';
import { createTable } from '@/test/factories/table';

test('lists distinct filled values, the most frequent first', () => {
  const table = createTable({ Status: ['Open', 'Late', null, 'late'] });

  expect(getDistinctValues(table, 'status')).toEqual([
    { value: 'Late', label: 'Late', rowCount: 2 },
    { value: 'Open', label: 'Open', rowCount: 1 },
  ]);
});

test('samples the first distinct display texts', () => {
  const table = createTable({ Cost: [null, '$5', '$5', '$7', '$9'] });

  expect(getSampleTexts(table, 'Cost', 2)).toEqual(['$5', '$7']);
});
