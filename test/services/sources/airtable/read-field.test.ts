import { getGridCellText } from '@/engine/table/grid-cells';
import type { AirtableValue } from '@/services/sources/airtable/airtable-types';
import { createFieldReader } from '@/services/sources/airtable/read-field';

const ATTACHMENT = {
  id: 'att1',
  url: 'https://example.com/full',
  thumbnails: { large: { url: 'https://example.com/large' } },
};

test.each<[string, AirtableValue, unknown]>([
  ['singleLineText', 'Mop', 'Mop'],
  ['multilineText', 'Ask <airtable:mention id="men1">@Owner</airtable:mention>', 'Ask @Owner'],
  ['richText', '\n', null],
  ['number', 0, 0],
  ['checkbox', true, true],
  ['multipleSelects', ['Home', 'Work'], 'Home, Work'],
  ['date', '2027-01-09', '2027-01-09'],
  ['singleCollaborator', { email: 'owner@example.com' }, 'owner@example.com'],
  ['multipleCollaborators', [{ name: 'Owner' }, { name: 'Editor' }], 'Owner, Editor'],
  [
    'multipleAttachments',
    [ATTACHMENT, { id: 'att2', url: 'https://example.com/2' }],
    'https://example.com/large#attachment=att1',
  ],
  ['multipleLookupValues', [null, 5], 5],
  ['multipleLookupValues', [5, 6], '5, 6'],
  ['barcode', { text: '007' }, '007'],
  ['button', { label: 'Open', url: 'https://example.com' }, 'https://example.com'],
  ['aiText', { value: 'Summary' }, 'Summary'],
  ['manualSort', 'a0', null],
  ['futureType', { name: 'Unknown' }, null],
])('flattens the %s %j to %p', (type, value, expectedValue) => {
  expect(createFieldReader({ type }, 'en-GB')(value)?.value ?? null).toBe(expectedValue);
});

test.each([
  ['number', 2027, { precision: 0 }, '2027'],
  ['number', 1234.5, { precision: 2 }, '1,234.50'],
  ['currency', -6.5, { precision: 2, symbol: '$' }, '-$6.50'],
  ['percent', 0.4, { precision: 0 }, '40%'],
  ['duration', 3590, { durationFormat: 'h:mm' }, '1:00'],
  ['duration', 4985, { durationFormat: 'h:mm:ss' }, '1:23:05'],
  ['formula', 5, { result: { type: 'currency', options: { precision: 0, symbol: '€' } } }, '€5'],
])('displays the %s %d with %j as %s', (type, value, options, expectedText) => {
  expect(getGridCellText(createFieldReader({ type, options }, 'en-GB')(value))).toBe(expectedText);
});

test('scales a rating out of 10 to five stars', () => {
  expect(createFieldReader({ type: 'rating', options: { max: 10 } }, 'en-GB')(8)?.value).toBe(4);
});

test.each([
  [{ specialValue: 'NaN' }, 'NaN'],
  [{ error: '#ERROR!' }, '#ERROR!'],
])('reads %j as an error cell', (value, text) => {
  expect(createFieldReader({ type: 'rollup' }, 'en-GB')(value)).toEqual({
    value: null,
    kind: 'error',
    text,
  });
});
