import type { AirtableValue, FieldType } from '@/services/sources/airtable/airtable-types';
import { createColumnWriter } from '@/services/sources/airtable/column-writer';
import { describeFields } from '@/services/sources/airtable/field-types';
import { createDatabaseTableBuilder } from '@/services/sources/database/database-table';

const PRICE_FIELD = { type: 'currency', options: { precision: 2, symbol: '£' } };

function readValue(field: FieldType, value: AirtableValue) {
  const fields = describeFields([{ id: 'fld1', name: 'Field', ...field }]);
  const builder = createDatabaseTableBuilder(fields, undefined);
  builder.addRecords([{ id: 'rec1' }]);
  createColumnWriter(builder.columns[0], 'en-GB')([{ fld1: value }], 0);
  return builder.build('en-GB');
}

test.each<[string, AirtableValue, unknown]>([
  ['singleLineText', ' Mop ', 'Mop'],
  ['singleLineText', '1,200', 1200],
  ['phoneNumber', '5551234', '5551234'],
  ['number', 0, 0],
  ['date', '2027-01-09', '2027-01-09'],
  ['checkbox', true, true],
])('reads the %s %j as %p', (type, value, expectedValue) => {
  expect(readValue({ type }, value).rows[0].cells.Field).toBe(expectedValue);
});

test('flattens a list in a field that the cached schema still calls a single select', () => {
  expect(readValue({ type: 'singleSelect' }, ['Home', 'Work']).rows[0].cells.Field).toBe(
    'Home, Work',
  );
});

test.each<[string, string, AirtableValue, unknown]>([
  ['multipleLookupValues', 'date', ['2027-01-09'], '2027-01-09'],
  ['formula', 'checkbox', 1, true],
])('reads a %s field of the result type %s', (type, resultType, value, expectedValue) => {
  const field = { type, options: { result: { type: resultType } } };

  expect(readValue(field, value).rows[0].cells.Field).toBe(expectedValue);
});

test("displays an amount in its field's format", () => {
  expect(readValue(PRICE_FIELD, 1200.5).rows[0].displayText).toEqual({ Field: '£1,200.50' });
});

test("gives the column its field's number format", () => {
  expect(readValue(PRICE_FIELD, 5).columns[0].numberFormat).toEqual({
    prefix: '£',
    suffix: '',
    decimalCount: 2,
    isPercent: false,
  });
});

test('marks the column of a multi-select field', () => {
  expect(readValue({ type: 'multipleSelects' }, ['Home']).columns[0].isMultiSelect).toBe(true);
});

test('drops a record that holds only spaces', () => {
  expect(readValue({ type: 'singleLineText' }, '  ').rows).toEqual([]);
});
