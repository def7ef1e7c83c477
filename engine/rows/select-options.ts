/** Separates the options in a multi-select cell's text. */
const OPTION_SEPARATOR = ', ';

/** Lists the options in `text`. A name in `options` stays whole even if it contains a comma. */
export function splitOptions(text: string, options: readonly string[]): string[] {
  const segments = text.split(',');
  const names: string[] = [];
  const joinSegments = (count: number): string => segments.slice(0, count).join(',').trim();
  while (segments.length > 0) {
    let segmentCount = segments.length;
    while (segmentCount > 1 && !options.includes(joinSegments(segmentCount))) {
      segmentCount--;
    }
    names.push(joinSegments(segmentCount));
    segments.splice(0, segmentCount);
  }
  return names.filter(Boolean);
}

/** Adds `option` to `text`, or removes it. The result follows the order of `options`. */
export function toggleOption(text: string, option: string, options: readonly string[]): string {
  const selectedNames = new Set(splitOptions(text, options));
  if (!selectedNames.delete(option)) {
    selectedNames.add(option);
  }
  return options.filter((name) => selectedNames.has(name)).join(OPTION_SEPARATOR);
}
