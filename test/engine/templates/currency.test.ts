import { createCurrency, getCurrencyAffixes } from '@/engine/templates/currency';
import { getTemplatePreviewTable } from '@/engine/templates/template-preview-table';
import { getNumberPattern } from '@/services/sources/spreadsheet/template-cells';
import { createTemplate } from '@/test/factories/template';

const { table: FRENCH_TABLE } = createTemplate('expenseTracker', {
  currency: createCurrency('EUR', '€', 'fr-FR'),
});

test.each([
  ['en-IE', { prefix: '€', suffix: '' }],
  ['fr-FR', { prefix: '', suffix: ' €' }],
  ['es-ES', { prefix: '', suffix: ' €' }],
  ['it-IT', { prefix: '', suffix: ' €' }],
])('positions the symbol as %s does', (locale, expectedAffixes) => {
  expect(getCurrencyAffixes(createCurrency('EUR', '€', locale))).toEqual(expectedAffixes);
});

test("a template's preview shows a suffix symbol after the amount", () => {
  const { columns } = getTemplatePreviewTable(FRENCH_TABLE, 'fr-FR');

  expect(columns.find(({ name }) => name === 'Amount')?.numberFormat).toMatchObject({
    prefix: '',
    suffix: ' €',
  });
});

test("a template's spreadsheet shows a suffix symbol after the amount", () => {
  expect(getNumberPattern(FRENCH_TABLE, { name: 'Amount', type: 'currency' })).toBe('#,##0.00 "€"');
});
