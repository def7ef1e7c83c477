import { find as findLinks } from 'linkifyjs';

import type { Column } from '@/engine/table/table';
import { getTextType } from '@/engine/table/text-types';
import { hasRole } from '@/engine/views/column-roles';

export interface CellLink {
  readonly kind: 'web' | 'email' | 'phone';
  /** The part of the cell's text that spells the link. */
  readonly text: string;
  readonly url: string;
}

const MAX_LINK_COUNT = 10;
const SAFE_URL = /^(?:https?:\/\/|mailto:|tel:)/i;
/** 7 to 15 digits. It excludes `*` and `#`, which a dialler would run as a service code. */
const PHONE_NUMBER = /^(?:tel:)?\(?\+?(?:[ ().-]{0,3}\d){7,15}$/i;
const INTERNATIONAL_PHONE_NUMBERS = /\B\+(?:[ ().-]{0,2}\d){8,15}\b/g;

/** A cell can name any scheme, and others can start an app's action or run a script. */
export function isSafeUrl(url: string): boolean {
  return SAFE_URL.test(url);
}

function createPhoneLink(text: string): CellLink {
  // "(0)" is the trunk prefix, which an international call omits.
  return {
    kind: 'phone',
    text,
    url: `tel:${text.replace(/(\d) ?\(0\)/, '$1').replace(/[^+\d]/g, '')}`,
  };
}

function isPhoneNumber(text: string, column: Column): boolean {
  return (
    PHONE_NUMBER.test(text) &&
    (hasRole(column.name, 'phone') || (column.type === 'text' && getTextType(text) === 'text'))
  );
}

/** Finds the web addresses, email addresses and phone numbers in a cell of `column`. */
export function findCellLinks(cellText: string, column: Column): CellLink[] {
  const text = cellText.trim();
  if (isPhoneNumber(text, column)) {
    return [createPhoneLink(text)];
  }
  const links = findLinks(text, { defaultProtocol: 'https' })
    .filter(({ href }) => isSafeUrl(href))
    .map(({ href, value }): CellLink => ({
      kind: /^mailto:/i.test(href) ? 'email' : 'web',
      text: value,
      url: href,
    }));
  const phoneNumbers =
    column.type === 'text' ? (text.match(INTERNATIONAL_PHONE_NUMBERS) ?? []) : [];
  const phoneLinks = phoneNumbers
    .map(createPhoneLink)
    .filter((phoneLink) => !links.some((link) => link.text.includes(phoneLink.text)));
  return [...links, ...phoneLinks].slice(0, MAX_LINK_COUNT);
}
