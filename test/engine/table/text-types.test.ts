import { startsWithOrdinaryWord } from '@/engine/table/text-types';

test.each(['Dinner for 2', 'Fruit 2', 'café', 'Обед', '毎週 市場'])(
  '%s starts with an ordinary word',
  (text) => {
    expect(startsWithOrdinaryWord(text)).toBe(true);
  },
);

test.each([
  '3 kg',
  'Euros 5',
  'US$5',
  'NZ$5',
  'NT＄500',
  'Rs. 40',
  'Kč 120',
  'January 4th',
  'Févr. 4, 2027',
  'Sat, 9 Jan 2027',
  'le 4 janvier',
  'Sí',
  'FALSCH',
  'unknown',
  'https://example.com/photo.png',
])('%s does not start with an ordinary word', (text) => {
  expect(startsWithOrdinaryWord(text)).toBe(false);
});
