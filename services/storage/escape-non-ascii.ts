/**
 * Returns equivalent JSON or JavaScript in ASCII. JavaScriptCore stores a whole string at two bytes
 * per character if one character needs them, and copies it twice on the way into the iOS script.
 */
export function escapeNonAscii(source: string): string {
  return source.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
