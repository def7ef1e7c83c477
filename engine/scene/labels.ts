import type englishLabels from '@/locales/en/widget.json';

/** The widget's strings. They have `{{name}}` placeholders and no plural forms. */
export type WidgetLabels = typeof englishLabels;

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

export function fillLabel(label: string, values: Record<string, string | number>): string {
  return label.replace(PLACEHOLDER_PATTERN, (_, name: string) => String(values[name]));
}
