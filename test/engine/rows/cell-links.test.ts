import { findCellLinks, isSafeUrl } from '@/engine/rows/cell-links';
import type { Column } from '@/engine/table/table';

function findUrls(text: string, column: Column = { name: 'Notes', type: 'text' }) {
  return findCellLinks(text, column).map(({ url }) => url);
}

test.each([
  ['https://example.com/a?b=1', ['https://example.com/a?b=1']],
  ['www.example.com', ['https://www.example.com']],
  ['sam@example.com', ['mailto:sam@example.com']],
  ['020 7946 0018', ['tel:02079460018']],
  ['(202) 555-0142', ['tel:2025550142']],
  ['+44 (0)20 7946 0018', ['tel:+442079460018']],
  [
    'See https://example.com, or call +44 20 7946 0018.',
    ['https://example.com', 'tel:+442079460018'],
  ],
])('finds the links in %p', (text, expectedUrls) => {
  expect(findUrls(text)).toEqual(expectedUrls);
});

test.each([
  'javascript:alert(1)',
  'file:///notes.txt',
  'ftp://example.com',
  'pinrow://sources',
  'tel:*21*1234567#',
  '2027-01-09',
  '12345678',
  'Buy milk',
])('finds no link in %p', (text) => {
  expect(findUrls(text)).toEqual([]);
});

test('reads bare digits as a phone number in a phone column', () => {
  expect(findUrls('2025550142', { name: 'Mobile', type: 'number' })).toEqual(['tel:2025550142']);
});

test.each(['intent://scan', 'sms:123', 'data:text/html,https://example.com'])(
  '%p is not a safe URL',
  (url) => {
    expect(isSafeUrl(url)).toBe(false);
  },
);
