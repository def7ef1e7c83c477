// The limits of the API's project schema. A queued save beyond them could never be sent.
export const MAX_NAME_LENGTH = 80;
export const MAX_VIEW_NAME_LENGTH = 40;
export const MAX_TEXT_LENGTH = 255;
export const MAX_WIDGET_COUNT = 50;
export const MAX_VIEW_COUNT = 6;
export const MAX_RULE_COUNT = 20;
export const FONT_SIZE_RANGE = { min: 8, max: 32 };
export const LINE_LIMIT_RANGE = { min: 1, max: 10 };

/** Counts code points, as the API does, and so never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
