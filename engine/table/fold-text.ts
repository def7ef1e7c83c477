const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_ASCII = /[^ -~]/;
/** The spaces that NFKC does not turn into a plain one. */
const OTHER_SPACE = /[\t-\r\u1680\u200b\u2028\u2029\ufeff]/;

/** Replaces each run of spaces with one. */
export function collapseSpaces(text: string): string {
  return text.includes('  ') ? text.replace(/ {2,}/g, ' ') : text;
}

/** Lowercasing turns a word's last Σ into ς, so `ΚΟΣ` would not be found in `ΚΟΣΜΟΣ`. */
export function foldFinalSigma(lowercaseText: string): string {
  return lowercaseText.replaceAll('ς', 'σ');
}

/** Returns a comparison key that ignores letter case, stray spaces and Unicode form. */
export function foldText(text: string): string {
  let foldedText = text.normalize('NFKC');
  if (OTHER_SPACE.test(foldedText)) {
    foldedText = foldedText.split(OTHER_SPACE).join(' ');
  }
  return collapseSpaces(foldedText).trim().toLowerCase();
}

/** Like `foldText`, and also ignores accents. For matching against built-in word lists. */
export function foldAccents(text: string): string {
  const baseText = NON_ASCII.test(text)
    ? text.normalize('NFKD').replace(COMBINING_ACCENTS, '')
    : text;
  return baseText.trim().toLowerCase();
}
