import { getCalendarDay } from '@/engine/table/cell-values';
import type { FieldValue } from '@/services/sources/database/field-values';
import type { NotionProperty } from '@/services/sources/notion/notion-schema';

/** An item holds at most 2,000 UTF-16 code units, and a code point takes up to two. */
const TEXT_ITEM_PATTERN = /[^]{1,1000}/gu;

export function createRichText(text: string): object[] {
  return (text.match(TEXT_ITEM_PATTERN) ?? []).map((content) => ({ text: { content } }));
}

/** Notion reads a time without an offset as UTC, so a time is sent as a timestamp. */
function formatDate(isoDate: string): string {
  return getCalendarDay(isoDate) === isoDate ? isoDate : new Date(isoDate).toISOString();
}

function createPayload({ field, value }: FieldValue<NotionProperty>): unknown {
  switch (field.schema.type) {
    case 'title':
    case 'rich_text':
      return createRichText(String(value ?? ''));
    case 'select':
    case 'status':
      return value === null ? null : { name: value };
    case 'multi_select':
      // An option's name cannot hold a comma.
      return value === null
        ? []
        : String(value)
            .split(',')
            .map((name) => ({ name: name.trim() }));
    case 'date':
      return value === null ? null : { start: formatDate(String(value)) };
    default:
      return value;
  }
}

/** The `properties` of a request that creates or updates a page. */
export function createPageProperties(values: readonly FieldValue<NotionProperty>[]): object {
  return Object.fromEntries(
    values.map((fieldValue) => {
      const { id, type } = fieldValue.field.schema;
      return [id, { [type]: createPayload(fieldValue) }];
    }),
  );
}
