import type { ColumnDefinition } from '@/engine/table/build-column';
import { normalizeRecords } from '@/engine/table/normalize-records';
import { TableTooLargeError } from '@/engine/table/table-limits';
import { repeatValue } from '@/test/factories/pipeline';
import { type CellInput, createGrid } from '@/test/factories/table';

function readField(definition: Omit<ColumnDefinition, 'name'>, values: CellInput[]) {
  const grid = createGrid(values.map((value) => [value]));
  const records = grid.map((cells, index) => ({ id: `rec${index}`, cells }));
  return normalizeRecords([{ name: 'Field', ...definition }], records, { locale: 'de-DE' });
}

test('keeps a blank record under its own id', () => {
  expect(readField({}, [null]).rows).toEqual([{ id: 'rec0', cells: { Field: null } }]);
});

test('reads an omitted checkbox as false', () => {
  expect(readField({ type: 'boolean' }, [null]).rows[0].cells).toEqual({ Field: false });
});

test('parses the text of a field without a type', () => {
  expect(readField({}, ['1.050,40']).rows[0].cells).toEqual({ Field: 1050.4 });
});

test('keeps the text of a field typed as text', () => {
  expect(readField({ type: 'text' }, ['5551234']).rows[0].cells).toEqual({ Field: '5551234' });
});

test('keeps the schema when there are no records', () => {
  const definition = { type: 'text' as const, isComputed: true, options: ['Open'] };

  expect(readField(definition, []).columns).toEqual([{ name: 'Field', ...definition }]);
});

test('refuses more than 10,000 records', () => {
  expect(() => readField({}, repeatValue(1, 10_001))).toThrow(TableTooLargeError);
});
