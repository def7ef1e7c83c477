/** Separates the options in a multi-select cell's text. */
const OPTION_SEPARATOR = ', ';

function splitSegments(text: string): string[] {
  return text.split(',').map((segment) => segment.trim());
}

/** Returns the longest of `options` that `segments` start with. */
function findLeadingOption(
  segments: readonly string[],
  options: readonly string[],
): string | undefined {
  return options
    .filter((option) => splitSegments(option).every((part, index) => part === segments[index]))
    .sort((first, second) => splitSegments(second).length - splitSegments(first).length)
    .at(0);
}

/** Lists the options in `text`. A name in `options` keeps its commas and its outer spaces. */
export function splitOptions(text: string, options: readonly string[]): string[] {
  const segments = splitSegments(text);
  const names: string[] = [];
  while (segments.length > 0) {
    const name = findLeadingOption(segments, options) ?? segments[0];
    names.push(name);
    segments.splice(0, splitSegments(name).length);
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
