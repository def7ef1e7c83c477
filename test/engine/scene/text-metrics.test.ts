import { countLines, measureText } from '@/engine/scene/text-metrics';

const FONT = { fontFamily: 'inter', fontWeight: 'regular', fontSize: 10 } as const;

// The widths are sums of the advances in the font files, in ems.
test.each([
  ['inter', 'medium', 13.19],
  ['nunito', 'medium', 12.68],
  ['lora', 'bold', 13.45],
  ['jetBrainsMono', 'regular', 18],
] as const)('overestimates %s %s by less than 5%%', (fontFamily, fontWeight, actualWidth) => {
  const width = measureText('Pay the electricity bill today', {
    fontFamily,
    fontWeight,
    fontSize: 1,
  });

  expect(width / actualWidth).toBeGreaterThan(1);
  expect(width / actualWidth).toBeLessThan(1.05);
});

test.each([
  ['a short text', 1, 'Mop'],
  ['words that wrap', 2, 'Pay the electricity bill today'],
  ['CJK text without spaces', 3, '買'.repeat(25)],
  ['a text beyond the limit', 4, 'word '.repeat(100)],
])('counts the lines of %s as %d', (_, expected, text) => {
  expect(countLines(text, FONT, 100, 4)).toBe(expected);
});
