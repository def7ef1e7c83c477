const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Returns a comparison key that ignores letter case, surrounding spaces and Unicode form. */
export function foldText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Like `foldText`, and also ignores accents. For matching against built-in word lists. */
export function foldAccents(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').trim().toLowerCase();
}
