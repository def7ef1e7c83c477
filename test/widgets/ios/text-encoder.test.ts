import { Utf8Encoder } from '@/widgets/ios/text-encoder';

function encodeWith(encoder: Pick<TextEncoder, 'encodeInto'>, text: string) {
  const bytes = new Uint8Array(32);
  const { read, written } = encoder.encodeInto(text, bytes);
  return { read, written, bytes };
}

test.each([
  ['an empty text', ''],
  ['ASCII', 'Rent 100%41 +\0'],
  ['accents', 'café'],
  ['Japanese', '食費'],
  ['an emoji', '🥛'],
  ['a lone surrogate', 'a\ud83db'],
])('encodes %s like the built-in TextEncoder', (_, text) => {
  expect(encodeWith(new Utf8Encoder(), text)).toEqual(encodeWith(new TextEncoder(), text));
});
