import { formatNumber } from '@/engine/scene/number-format';
import type { GridCell } from '@/engine/table/grid';
import { normalizeRecords } from '@/engine/table/normalize-records';
import type { ColumnType, Table } from '@/engine/table/table';
import { getCurrencyAffixes } from '@/engine/templates/currency';
import { evaluateFormula, getColumnFormula } from '@/engine/templates/template-formula';
import type { TemplateColumn, TemplateTable } from '@/engine/templates/template-table';

const COLUMN_TYPES: Record<TemplateColumn['type'], ColumnType> = {
  text: 'text',
  email: 'text',
  phone: 'text',
  select: 'text',
  number: 'number',
  currency: 'number',
  rating: 'number',
  date: 'date',
  checkbox: 'boolean',
};

/** The example rows as a provider would return them, for previews before the table exists. */
export function getTemplatePreviewTable(table: TemplateTable, locale: string): Table {
  const currencyFormat = {
    ...getCurrencyAffixes(table.currency),
    decimalCount: 2,
    isPercent: false,
  };

  function createCell(column: TemplateColumn, cells: TemplateTable['rows'][number]): GridCell {
    const formula = getColumnFormula(column);
    const value = formula ? evaluateFormula(formula, cells) : (cells[column.name] ?? null);
    if (column.type === 'currency' && typeof value === 'number') {
      return { value, text: formatNumber(value, currencyFormat, locale) };
    }
    return column.type === 'date' ? { value, kind: 'date' } : { value };
  }

  const definitions = table.columns.map((column) => ({
    name: column.name,
    type: COLUMN_TYPES[column.type],
    isComputed: getColumnFormula(column) !== null,
    options: column.type === 'select' ? column.options : undefined,
  }));
  const records = table.rows.map((cells, index) => ({
    id: `example-${index + 1}`,
    cells: table.columns.map((column) => createCell(column, cells)),
  }));
  return normalizeRecords(definitions, records, { locale });
}
