import { getGridCellText } from '@/engine/table/grid-cells';
import { createNumberReader } from '@/services/sources/database/database-cells';
import type { NotionProperty } from '@/services/sources/notion/notion-schema';
import type { PropertyValue } from '@/services/sources/notion/notion-types';
import { getNumberStyle } from '@/services/sources/notion/number-formats';
import { readProperty } from '@/services/sources/notion/read-property';

const TIMESTAMP = '2027-01-09T08:30:00.000+01:00';

function readCell(type: string, payload: unknown, property: Partial<NotionProperty> = {}) {
  const value = { type, [type]: payload } as PropertyValue;
  return readProperty(value, {
    property,
    relatedTitles: new Map([['page-1', 'Garden']]),
    readNumber: createNumberReader(property.numberStyle, 'en-GB'),
  });
}

test.each([
  ['title', [{ plain_text: 'Buy ' }, { plain_text: 'milk' }], 'Buy milk'],
  ['rich_text', [], null],
  ['number', 0, 0],
  ['number', null, null],
  ['checkbox', false, false],
  ['select', null, null],
  ['status', { name: 'Done' }, 'Done'],
  ['multi_select', [{ name: 'Home' }, { name: 'Work' }], 'Home, Work'],
  ['date', { start: '2027-01-09', end: '2027-01-11' }, '2027-01-09'],
  ['created_time', TIMESTAMP, TIMESTAMP],
  ['last_edited_time', TIMESTAMP, TIMESTAMP],
  ['url', 'https://example.com', 'https://example.com'],
  ['email', 'owner@example.com', 'owner@example.com'],
  ['phone_number', '+49 30 1234', '+49 30 1234'],
  [
    'people',
    [{ name: 'Owner' }, { name: null, person: { email: 'a@example.com' } }, {}],
    'Owner, a@example.com',
  ],
  ['created_by', { id: 'user-1' }, null],
  ['last_edited_by', { name: 'Owner' }, 'Owner'],
  [
    'files',
    [{ file: { url: 'https://example.com/1' } }, { external: { url: 'https://example.com/2' } }],
    'https://example.com/1',
  ],
  ['relation', [{ id: 'page-1' }, { id: 'unshared' }], 'Garden'],
  ['formula', { type: 'string', string: 'Late' }, 'Late'],
  ['formula', { type: 'boolean', boolean: true }, true],
  ['formula', { type: 'date', date: { start: TIMESTAMP } }, TIMESTAMP],
  ['formula', { type: 'unsupported', unsupported: {} }, null],
  ['rollup', { type: 'number', number: 3 }, 3],
  ['rollup', { type: 'array', array: [{ type: 'number', number: 3 }] }, 3],
  [
    'rollup',
    { type: 'array', array: [3, 4].map((number) => ({ type: 'number', number })) },
    '3, 4',
  ],
  ['unique_id', { prefix: 'BUG', number: 7 }, 'BUG-7'],
  ['unique_id', { prefix: null, number: 7 }, 7],
  ['place', { lat: 52.5, lon: 13.4, name: 'Berlin' }, 'Berlin'],
  ['place', { lat: 52.5, lon: 13.4 }, '52.5, 13.4'],
  ['verification', { state: 'verified' }, 'verified'],
  ['button', {}, null],
  ['future_type', { name: 'Unknown' }, null],
])('flattens the %s %j to %p', (type, payload, expectedValue) => {
  expect(readCell(type, payload)?.value ?? null).toBe(expectedValue);
});

test.each([
  ['number', 2027, '2027'],
  ['number', 0.1 + 0.2, '0.3'],
  ['number_with_commas', 1234.5, '1,234.5'],
  ['percent', 0.07, '7%'],
  ['euro', -12.5, '-€12.50'],
  ['yen', 1200, '¥1,200'],
  ['future_currency', 12.5, '12.5'],
])('displays the %s %d as %s', (formatName, value, expectedText) => {
  const cell = readCell('number', value, { numberStyle: getNumberStyle(formatName) });

  expect(getGridCellText(cell)).toBe(expectedText);
});

test.each([
  ['1234.5', { value: 1234.5 }],
  ['#N/A', { value: null, kind: 'error' }],
])("reads a number formula's text %s as %j", (text, expectedCell) => {
  expect(readCell('formula', { type: 'string', string: text }, { type: 'number' })).toMatchObject(
    expectedCell,
  );
});
