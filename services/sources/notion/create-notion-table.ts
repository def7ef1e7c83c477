import { formatFormula, getFormulaColumns } from '@/engine/templates/template-formula';
import type {
  TemplateColumn,
  TemplateFormula,
  TemplateTable,
} from '@/engine/templates/template-table';
import { getExampleValues } from '@/services/sources/database/field-values';
import { type NotionApi, TITLE_PROPERTY_ID } from '@/services/sources/notion/notion-api';
import { MISSING_OPERAND_TEXT, readProperties } from '@/services/sources/notion/notion-schema';
import type { NotionDatabase } from '@/services/sources/notion/notion-types';
import { getCurrencyFormatName } from '@/services/sources/notion/number-formats';
import { getPlainText } from '@/services/sources/notion/read-property';
import { createPageProperties, createRichText } from '@/services/sources/notion/write-properties';
import { hasSourceErrorCode } from '@/services/sources/source-error';
import type { TemplateTableRequest } from '@/services/sources/source-provider';

function formatReference(column: string): string {
  return `prop(${JSON.stringify(column)})`;
}

function createExpression(formula: TemplateFormula): string {
  // `empty()` is also true for 0, which is a valid price.
  const blankTests = getFormulaColumns(formula).map(
    (column) => `format(${formatReference(column)}) == ""`,
  );
  const roundedResult = `round((${formatFormula(formula, formatReference)}) * 100) / 100`;
  return `if(${blankTests.join(' or ')}, "${MISSING_OPERAND_TEXT}", ${roundedResult})`;
}

function createPropertySchema(column: TemplateColumn, table: TemplateTable): object {
  switch (column.type) {
    case 'text':
      return column === table.columns[0] ? { title: {} } : { rich_text: {} };
    case 'phone':
      return { phone_number: {} };
    case 'select':
      return { select: { options: column.options.map((name) => ({ name })) } };
    case 'number':
    case 'rating':
      return { number: { format: 'number' } };
    case 'currency':
      return column.formula
        ? { formula: { expression: createExpression(column.formula) } }
        : { number: { format: getCurrencyFormatName(table.currency.code) } };
    case 'checkbox':
    case 'date':
    case 'email':
      return { [column.type]: {} };
  }
}

function getDescription({ idempotencyKey }: TemplateTableRequest): string {
  return `Pinrow ${idempotencyKey}`;
}

/** Search can still list a database that was deleted or is no longer shared. */
function ignoreUnreadableDatabase(error: unknown): null {
  if (hasSourceErrorCode(error, 'notFound') || hasSourceErrorCode(error, 'noAccess')) {
    return null;
  }
  throw error;
}

export async function findTemplateDatabase(
  api: NotionApi,
  request: TemplateTableRequest,
): Promise<NotionDatabase | null> {
  const { items } = await api.searchDataSources(request.table.title, null);
  const candidates = items.filter(({ title }) => getPlainText(title) === request.table.title);
  for (const { parent } of candidates) {
    const database = await api.getDatabase(parent.database_id).catch(ignoreUnreadableDatabase);
    if (database && getPlainText(database.description) === getDescription(request)) {
      return database;
    }
  }
  return null;
}

/** The new database appears among the user's private pages. */
export function createTemplateDatabase(
  api: NotionApi,
  request: TemplateTableRequest,
): Promise<NotionDatabase> {
  const { table } = request;
  const properties = table.columns.map((column) => [
    column.name,
    createPropertySchema(column, table),
  ]);
  return api.createDatabase({
    parent: { type: 'workspace', workspace: true },
    title: createRichText(table.title),
    description: createRichText(getDescription(request)),
    initial_data_source: { properties: Object.fromEntries(properties) },
  });
}

/** Adds one row at a time and in order, so that a retry continues after the rows that exist. */
export async function addExampleRows(
  api: NotionApi,
  dataSourceId: string,
  table: TemplateTable,
): Promise<void> {
  const [dataSource, existingPages] = await Promise.all([
    api.getDataSource(dataSourceId),
    api.queryPages({ dataSourceId, propertyIds: [TITLE_PROPERTY_ID] }),
  ]);
  const properties = readProperties(dataSource);
  for (const cells of table.rows.slice(existingPages.items.length)) {
    await api.createPage(dataSourceId, createPageProperties(getExampleValues(properties, cells)));
  }
}
