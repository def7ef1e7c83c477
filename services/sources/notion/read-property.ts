import { getNumber } from '@/engine/table/cell-values';
import type { GridCell } from '@/engine/table/grid';
import {
  createErrorCell,
  createTextCell,
  joinCells,
  type NumberReader,
} from '@/services/sources/database/database-cells';
import type { NotionProperty } from '@/services/sources/notion/notion-schema';
import type {
  NotionFile,
  NotionPlace,
  NotionUser,
  PropertyValue,
  RichText,
} from '@/services/sources/notion/notion-types';

export interface ReadContext {
  readonly property: Pick<NotionProperty, 'type'>;
  /** The titles of related pages, by page id. */
  readonly relatedTitles: ReadonlyMap<string, string>;
  readonly readNumber: NumberReader;
}

export function getPlainText(richText: RichText): string {
  return richText.map((item) => item.plain_text).join('');
}

export function readFile(file: NotionFile | null): GridCell | null {
  const source = file?.file ?? file?.external ?? file?.custom_emoji;
  return source
    ? { value: source.url, kind: 'image', text: file?.name }
    : createTextCell(file?.emoji);
}

function readDate(isoDate: string | undefined): GridCell | null {
  return isoDate ? { value: isoDate, kind: 'date' } : null;
}

function readUser({ name, person }: NotionUser): GridCell | null {
  return createTextCell(name ?? person?.email);
}

function readPlace(place: NotionPlace | null): GridCell | null {
  return place && createTextCell(place.name || place.address || `${place.lat}, ${place.lon}`);
}

function readNumber(value: number | null, context: ReadContext): GridCell | null {
  return value === null ? null : context.readNumber(value);
}

/** A number formula that has a text branch may report each of its results as text. */
function readFormulaText(text: string | null, context: ReadContext): GridCell | null {
  if (!text || context.property.type !== 'number') {
    return createTextCell(text);
  }
  return readNumber(getNumber(text), context) ?? createErrorCell(text);
}

/** Flattens a property value. A date range gives its start, and an unknown type is blank. */
export function readProperty(value: PropertyValue, context: ReadContext): GridCell | null {
  switch (value.type) {
    case 'title':
      return createTextCell(getPlainText(value.title));
    case 'rich_text':
      return createTextCell(getPlainText(value.rich_text));
    case 'url':
      return createTextCell(value.url);
    case 'email':
      return createTextCell(value.email);
    case 'phone_number':
      return createTextCell(value.phone_number);
    case 'select':
      return createTextCell(value.select?.name);
    case 'status':
      return createTextCell(value.status?.name);
    case 'multi_select':
      return joinCells(value.multi_select.map(({ name }) => createTextCell(name)));
    case 'number':
      return readNumber(value.number, context);
    case 'checkbox':
      return { value: value.checkbox };
    case 'date':
      return readDate(value.date?.start);
    case 'created_time':
      return readDate(value.created_time);
    case 'last_edited_time':
      return readDate(value.last_edited_time);
    case 'people':
      return joinCells(value.people.map(readUser));
    case 'created_by':
      return readUser(value.created_by);
    case 'last_edited_by':
      return readUser(value.last_edited_by);
    case 'files':
      return joinCells(value.files.map(readFile));
    case 'relation':
      return joinCells(
        value.relation.map(({ id }) => createTextCell(context.relatedTitles.get(id))),
      );
    case 'unique_id': {
      const { prefix, number } = value.unique_id;
      return { value: prefix && number !== null ? `${prefix}-${number}` : number };
    }
    case 'place':
      return readPlace(value.place);
    case 'verification':
      return createTextCell(value.verification?.state);
    case 'formula':
      return readProperty(value.formula, context);
    case 'rollup':
      return readProperty(value.rollup, context);
    case 'string':
      return readFormulaText(value.string, context);
    case 'boolean':
      return { value: value.boolean };
    case 'array':
      return joinCells(value.array.map((item) => readProperty(item, context)));
    default:
      return null;
  }
}
