import { describeFields } from '@/services/sources/airtable/field-types';
import { createRecordFields } from '@/services/sources/airtable/write-fields';

const OPTIONS = { max: 10, choices: [{ name: 'Home' }, { name: 'Work' }, { name: 'Food, drink' }] };

test.each([
  ['date', '2027-01-09', '2027-01-09'],
  ['dateTime', '2027-01-09', new Date(2027, 0, 9).toISOString()],
  ['rating', 4, 8],
  ['rating', 0, null],
  ['multipleSelects', 'Home, Work', ['Home', 'Work']],
  ['multipleSelects', 'Food, drink', ['Food, drink']],
  ['multipleSelects', 'Home, Food, drink', ['Home', 'Food, drink']],
])('converts a %s field value %p for the API', (type, value, expectedPayload) => {
  const [field] = describeFields([{ id: 'fld1', name: 'Field', type, options: OPTIONS }]);

  expect(createRecordFields([{ field, value }])).toEqual({ fld1: expectedPayload });
});
