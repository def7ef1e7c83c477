import { findInviteCode, getInviteLink } from '@/engine/links';

const CODE = 'aB3_-aB3_-aB3_-aB3_-aB';

test.each([
  ['a link', getInviteLink(CODE)],
  ['a whole message', `Join “Home” in Pinrow: ${getInviteLink(CODE)}\n\nIf the link…`],
  ['a link before a full stop', `${getInviteLink(CODE)}.`],
  ['a link with a capitalised scheme', `Pinrow://join/${CODE}`],
])('finds the invite code in %s', (_description, text) => {
  expect(findInviteCode(text)).toBe(CODE);
});

test.each([
  ['a web address', `https://example.com/join/${CODE}`],
  ['another Pinrow link', `pinrow://projects/${CODE}`],
  ['a truncated link', getInviteLink(CODE.slice(1))],
  ['a link with a longer code', getInviteLink(`${CODE}x`)],
  ['a link with a path as its code', getInviteLink('../me')],
  ['empty text', ''],
])('finds no invite code in %s', (_description, text) => {
  expect(findInviteCode(text)).toBeNull();
});
