import { Utf8Encoder } from '@/widgets/ios/text-encoder';

test.each([
  ['an empty text', ''],
  ['ASCII', 'Rent 100%41 +\0'],
  ['accents', 'café'],
  ['Japanese', '食費'],
  ['an emoji', '🥛'],
  ['a lone surrogate', 'a\ud83db'],
])('encodes %s like the built-in TextEncoder', (_, text) => {
  expect([...new Utf8Encoder().encode(text)]).toEqual([...new TextEncoder().encode(text)]);
});
