import type { NumberStyle } from '@/services/sources/database/database-cells';
import type { DatabaseField, FieldTraits } from '@/services/sources/database/database-field';
import type { NotionDataSource, PropertySchema } from '@/services/sources/notion/notion-types';
import { getNumberStyle } from '@/services/sources/notion/number-formats';

/** Notion's formulas have no error value, so a template's formula gives this text instead. */
export const MISSING_OPERAND_TEXT = '#N/A';

export interface NotionProperty extends DatabaseField {
  readonly schema: PropertySchema;
  readonly numberStyle?: NumberStyle;
}

/** An unlisted property is read-only, and its cells decide its column type. */
const TRAITS_BY_TYPE: Partial<Record<string, FieldTraits>> = {
  title: { inputType: 'text' },
  rich_text: { inputType: 'text' },
  url: { inputType: 'text' },
  email: { type: 'text', inputType: 'text' },
  phone_number: { type: 'text', inputType: 'text' },
  select: { inputType: 'select' },
  status: { inputType: 'select' },
  multi_select: { type: 'text', inputType: 'select', isMultiSelect: true },
  number: { type: 'number', inputType: 'number' },
  checkbox: { type: 'boolean', inputType: 'checkbox' },
  date: { type: 'date', inputType: 'date' },
  created_time: { type: 'date' },
  last_edited_time: { type: 'date' },
  files: { type: 'image' },
};

function isTemplateFormula({ formula }: PropertySchema): boolean {
  return formula?.expression.includes(`"${MISSING_OPERAND_TEXT}", round(`) ?? false;
}

/** The title comes first, as in Notion's own table. */
export function readProperties(dataSource: NotionDataSource): NotionProperty[] {
  const schemas = Object.values(dataSource.properties).sort(
    (first, second) => Number(second.type === 'title') - Number(first.type === 'title'),
  );
  const properties = schemas.map((schema): NotionProperty => ({
    ...TRAITS_BY_TYPE[schema.type],
    // Notion allows a title property without a name.
    name: schema.name || 'Name',
    options: (schema.select ?? schema.status ?? schema.multi_select)?.options.map(
      ({ name }) => name,
    ),
    numberStyle: getNumberStyle(schema.number?.format),
    schema,
  }));
  // The API neither sets nor reports a formula's format, and the templates' formulas are amounts.
  const currencyStyle = properties.find(({ numberStyle }) => numberStyle?.symbol)?.numberStyle;
  return properties.map((property) =>
    isTemplateFormula(property.schema)
      ? { ...property, type: 'number', numberStyle: currencyStyle }
      : property,
  );
}
