import { MAX_RATING } from '@/engine/table/cell-values';
import { getUniqueName } from '@/engine/table/column-names';
import { findColumn } from '@/engine/table/columns';
import {
  formatFormula,
  getColumnFormula,
  getFormulaColumns,
} from '@/engine/templates/template-formula';
import type {
  TemplateColumn,
  TemplateFormula,
  TemplateTable,
} from '@/engine/templates/template-table';
import type { AirtableApi, TableLocation } from '@/services/sources/airtable/airtable-api';
import type { TableSchema } from '@/services/sources/airtable/airtable-types';
import { describeFields } from '@/services/sources/airtable/field-types';
import { formatFormulaLine, getAllFields } from '@/services/sources/airtable/local-formulas';
import { createRecordFields } from '@/services/sources/airtable/write-fields';
import { getExampleValues } from '@/services/sources/database/field-values';
import { SourceResponseError } from '@/services/sources/source-error';
import type { SourceSheet, TemplateTableRequest } from '@/services/sources/source-provider';

const MAX_BATCH_SIZE = 10;

function createExpression(formula: TemplateFormula): string {
  // A comparison with BLANK() is also true for 0, which is a valid price.
  const blankTests = getFormulaColumns(formula).map((column) => `{${column}} & "" = ""`);
  return `IF(OR(${blankTests.join(', ')}), ERROR(), ${formatFormula(formula, (column) => `{${column}}`)})`;
}

function createFieldSchema(column: TemplateColumn, { currency }: TemplateTable): object {
  const { name } = column;
  switch (column.type) {
    case 'text':
      return { name, type: 'singleLineText' };
    case 'email':
      return { name, type: 'email' };
    case 'phone':
      return { name, type: 'phoneNumber' };
    case 'date':
      return { name, type: 'date', options: { dateFormat: { name: 'local' } } };
    case 'checkbox':
      return { name, type: 'checkbox', options: { icon: 'check', color: 'greenBright' } };
    case 'rating':
      return {
        name,
        type: 'rating',
        options: { icon: 'star', color: 'yellowBright', max: MAX_RATING },
      };
    case 'select':
      return {
        name,
        type: 'singleSelect',
        options: { choices: column.options.map((option) => ({ name: option })) },
      };
    case 'number':
      return { name, type: 'number', options: { precision: column.decimalCount } };
    case 'currency':
      return { name, type: 'currency', options: { precision: 2, symbol: currency.symbol } };
  }
}

/** Resolves to false when Airtable refuses the field. */
async function createFormulaField(
  api: AirtableApi,
  location: TableLocation,
  name: string,
  formula: TemplateFormula,
): Promise<boolean> {
  try {
    const options = { formula: createExpression(formula) };
    await api.createField(location, { name, type: 'formula', options });
    return true;
  } catch (error) {
    if (error instanceof SourceResponseError && error.status === 422) {
      return false;
    }
    throw error;
  }
}

async function addFormulas(
  api: AirtableApi,
  location: TableLocation,
  schema: TableSchema,
  columns: TemplateTable['columns'],
): Promise<void> {
  const fields = getAllFields(schema);
  const formulaLines: string[] = [];
  for (const column of columns.filter(({ name }) => !findColumn(fields, name))) {
    const formula = getColumnFormula(column);
    if (formula && !(await createFormulaField(api, location, column.name, formula))) {
      formulaLines.push(formatFormulaLine(column.name, formula, fields));
    }
  }
  if (formulaLines.length > 0) {
    await api.updateDescription(location, [schema.description, ...formulaLines].join('\n'));
  }
}

async function addExampleRows(
  api: AirtableApi,
  location: TableLocation,
  schema: TableSchema,
  rows: TemplateTable['rows'],
): Promise<void> {
  const fields = describeFields(schema.fields);
  const records = rows.map((cells) => createRecordFields(getExampleValues(fields, cells)));
  for (let index = 0; index < records.length; index += MAX_BATCH_SIZE) {
    await api.createRecords(location, records.slice(index, index + MAX_BATCH_SIZE));
  }
}

/** The table's description holds the idempotency key, so a retry does only the remaining steps. */
export async function createAirtableTable(
  api: AirtableApi,
  baseId: string,
  { table, idempotencyKey }: TemplateTableRequest,
): Promise<SourceSheet> {
  const description = `Pinrow ${idempotencyKey}`;
  const tables = await api.listTables(baseId);
  const existingSchema = tables.find((schema) => schema.description?.startsWith(description));
  // Airtable accepts a formula only as a field that is added to an existing table.
  const plainColumns = table.columns.filter((column) => getColumnFormula(column) === null);
  const schema =
    existingSchema ??
    (await api.createTable(baseId, {
      name: getUniqueName(
        table.sheetName,
        tables.map(({ name }) => name),
      ),
      description,
      fields: plainColumns.map((column) => createFieldSchema(column, table)),
    }));

  const location = { sourceRef: baseId, sheetId: schema.id };
  await addFormulas(api, location, schema, table.columns);
  const existingPage =
    existingSchema && (await api.listRecords(location, { fields: [schema.fields[0].id] }));
  await addExampleRows(api, location, schema, table.rows.slice(existingPage?.records.length));
  return { sheetId: schema.id, name: schema.name };
}
