// When Airtable refuses to create a template's formula field, the device computes that column.
// The formula is a line of the table's description, so every collaborator's device finds it.

import { findColumn } from '@/engine/table/columns';
import {
  evaluateFormula,
  formatFormula,
  getFormulaColumns,
  parseFormula,
} from '@/engine/templates/template-formula';
import type { TemplateFormula } from '@/engine/templates/template-table';
import type {
  AirtableValue,
  FieldSchema,
  RecordFields,
  TableSchema,
} from '@/services/sources/airtable/airtable-types';

const FORMULA_LINE_PATTERN = /^Pinrow: (.+) = (\S+)$/gm;
const FIELD_REFERENCE_PATTERN = /\{(\w+)\}/;

/** Refers to the operands by field id, so that renaming one breaks nothing. */
export function formatFormulaLine(
  name: string,
  formula: TemplateFormula,
  fields: readonly FieldSchema[],
): string {
  const expression = formatFormula(formula, (column) => `{${findColumn(fields, column)?.id}}`);
  return `Pinrow: ${name} = ${expression}`;
}

/** The table's fields, then its local formulas. A real field replaces the formula of its name. */
export function getAllFields({ fields, description = '' }: TableSchema): FieldSchema[] {
  const localFields = [...description.matchAll(FORMULA_LINE_PATTERN)].flatMap(
    ([, name, expression]) => {
      const localFormula = parseFormula(expression, FIELD_REFERENCE_PATTERN);
      const operandIds = getFormulaColumns(localFormula);
      const operands = fields.filter(({ id }) => operandIds.includes(id));
      if (operands.length < operandIds.length || findColumn(fields, name)) {
        return [];
      }
      const result = operands.find(({ type }) => type === 'currency') ?? { type: 'number' };
      return { id: name, name, type: 'formula', options: { result }, localFormula };
    },
  );
  return [...fields, ...localFields];
}

/** The ids of the fields that a listing must include to give a value of `field`. */
export function getRequiredFieldIds({ id, localFormula }: FieldSchema): string[] {
  return localFormula ? getFormulaColumns(localFormula) : [id];
}

export function computeLocalValue(formula: TemplateFormula, fields: RecordFields): AirtableValue {
  return evaluateFormula(formula, fields) ?? { error: '#ERROR!' };
}
