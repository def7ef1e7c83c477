import { resources } from '@/config/i18n';
import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_VIEW_NAME_LENGTH,
} from '@/engine/configuration-limits';
import { TEMPLATE_KEYS } from '@/engine/templates/build-template';
import { LANGUAGES } from '@/locales/languages';
import { createTemplate } from '@/test/factories/template';

const EXCEL_SHEET_NAME_PATTERN = /^[^\\/?*:[\]]{1,31}$/;

function getMaxNameLength(items: readonly { name: string }[]) {
  return Math.max(...items.map(({ name }) => name.length));
}

describe.each(LANGUAGES)('%s', (language) => {
  const labels = resources[language].templates;

  describe.each(TEMPLATE_KEYS)('%s', (key) => {
    const template = createTemplate(key, { labels });
    const { table, widgets } = template;
    const views = widgets.flatMap((widget) => widget.views);
    const columnNames = table.columns.map(({ name }) => name);

    test('uses only columns of its table', () => {
      const rules = views.flatMap((view) => [
        ...view.mappings,
        ...view.filters,
        ...view.sorts,
        ...view.formats,
        ...(view.group ? [view.group] : []),
      ]);

      expect(columnNames).toEqual(expect.arrayContaining(rules.map(({ column }) => column)));
    });

    test('has unique column names', () => {
      expect(columnNames).toEqual([...new Set(columnNames)]);
    });

    test("has names within the API's length limits", () => {
      expect(getMaxNameLength([template, ...widgets])).toBeLessThanOrEqual(MAX_NAME_LENGTH);
      expect(getMaxNameLength(views)).toBeLessThanOrEqual(MAX_VIEW_NAME_LENGTH);
      expect(getMaxNameLength(table.columns)).toBeLessThanOrEqual(MAX_TEXT_LENGTH);
    });

    test('has a sheet name that Excel accepts', () => {
      expect(table.sheetName).toMatch(EXCEL_SHEET_NAME_PATTERN);
    });
  });

  test.each(['flashCard', 'vocabularyList'] as const)(
    "%s has a speechLanguage other than the app's",
    (key) => {
      expect(labels[key].speechLanguage.split('-')[0]).not.toBe(language);
    },
  );
});
