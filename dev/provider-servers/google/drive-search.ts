import { createGoogleError } from '@/dev/provider-servers/google/google-errors';
import type { StoredFile } from '@/dev/provider-servers/store';

const TERM_PATTERN =
  /(?:(name =|name contains|mimeType =) '((?:[^'\\]|\\['\\])*)'|trashed = false|'me' in owners)(?: and |$)/gy;

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function matchesTerm(
  file: StoredFile,
  email: string,
  [term, operator, quoted = '']: string[],
): boolean {
  const text = quoted.replace(/\\(.)/g, '$1');
  if (operator === 'name contains') {
    // Drive matches the beginnings of words only.
    const nameWords = splitWords(file.name);
    return splitWords(text).every((word) =>
      nameWords.some((nameWord) => nameWord.startsWith(word)),
    );
  }
  if (operator === 'name =') {
    return file.name === text;
  }
  return !term.startsWith("'me'") || file.ownerEmail === email;
}

/** Applies the terms of Drive's query language that the adapter uses, and rejects any other text. */
export function searchDriveFiles(files: StoredFile[], email: string, query: string): StoredFile[] {
  const terms = [...query.matchAll(TERM_PATTERN)];
  if (terms.map(([term]) => term).join('') !== query) {
    throw createGoogleError(400, 'Invalid Value');
  }
  return files.filter((file) => terms.every((term) => matchesTerm(file, email, term)));
}
