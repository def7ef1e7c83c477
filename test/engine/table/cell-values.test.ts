import {
  getCalendarDay,
  getCell,
  getImageUrl,
  getNumber,
  getRating,
  isChecked,
  replaceCell,
} from '@/engine/table/cell-values';

test.each([true, 1, 'true', 'TRUE', 'yes', ' Yes ', '1', 'x', 'X', 'sí', 'oui', 'sì', 'ja', '✓'])(
  'counts %j as checked',
  (value) => {
    expect(isChecked(value)).toBe(true);
  },
);

test.each([false, 0, 2, null, '', 'no', 'maybe'])('counts %j as unchecked', (value) => {
  expect(isChecked(value)).toBe(false);
});

test.each([
  [3.4, 3],
  [3.5, 4],
  [9, 5],
  [-1, 0],
  ['4', 4],
  ['good', null],
  [null, null],
])('reads %j as the rating %j', (value, expected) => {
  expect(getRating(value)).toBe(expected);
});

test.each([true, null, '', '007', 'n/a'])('finds no number in %j', (value) => {
  expect(getNumber(value)).toBeNull();
});

test.each(['2027-02-30', '2027-13-01', '2027-01-09 or later', 46396, null])(
  'finds no day in %j',
  (value) => {
    expect(getCalendarDay(value)).toBeNull();
  },
);

test.each([
  [' https://example.com/a.png ', 'https://example.com/a.png'],
  ['file:///photo.png', null],
  ['data:image/png;base64,AA', null],
  ['photo.png', null],
])('reads the image URL of %j as %j', (value, expected) => {
  expect(getImageUrl(value)).toBe(expected);
});

test('does not read an inherited property as a cell', () => {
  expect(getCell({ id: 'a', cells: {} }, 'constructor')).toBeNull();
});

test('drops only the display text of a replaced cell', () => {
  const row = { id: 'a', cells: { Done: false, Cost: 5 }, displayText: { Done: 'no', Cost: '$5' } };

  expect(replaceCell(row, 'Done', true)).toEqual({
    id: 'a',
    cells: { Done: true, Cost: 5 },
    displayText: { Cost: '$5' },
  });
});
