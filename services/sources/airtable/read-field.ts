import { padTwoDigits } from '@/engine/table/calendar-days';
import { MAX_RATING } from '@/engine/table/cell-values';
import type { GridCell } from '@/engine/table/grid';
import type {
  AirtableValue,
  FieldType,
  ObjectValue,
} from '@/services/sources/airtable/airtable-types';
import { getNumberStyle, getValueType } from '@/services/sources/airtable/field-types';
import {
  createErrorCell,
  createNumberReader,
  createTextCell,
  joinCells,
  type NumberReader,
} from '@/services/sources/database/database-cells';

const DATE_TYPES = ['date', 'dateTime', 'createdTime', 'lastModifiedTime'];
const MENTION_TAG = /<\/?airtable:mention[^<>]*>/g;
const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

function formatDuration(value: number, durationFormat = 'h:mm'): string {
  const showsSeconds = durationFormat.includes('ss');
  const unitSeconds = showsSeconds ? 1 : SECONDS_PER_MINUTE;
  const seconds = Math.round(Math.abs(value) / unitSeconds) * unitSeconds;
  const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const text = `${value < 0 ? '-' : ''}${hours}:${padTwoDigits(minutes % MINUTES_PER_HOUR)}`;
  return showsSeconds ? `${text}:${padTwoDigits(seconds % SECONDS_PER_MINUTE)}` : text;
}

function createFieldNumberReader(field: FieldType, locale: string): NumberReader {
  const { durationFormat, max = MAX_RATING } = field.options ?? {};
  switch (field.type) {
    // A formula that is formatted as a checkbox gives 1 or 0.
    case 'checkbox':
      return (value) => ({ value: value !== 0 });
    case 'duration':
      return (value) => ({ value, text: formatDuration(value, durationFormat) });
    // A widget draws five stars, whatever the field's own maximum.
    case 'rating': {
      const readStarCount = createNumberReader(undefined, locale);
      return (value) => readStarCount((value * MAX_RATING) / max);
    }
    default:
      return createNumberReader(getNumberStyle(field), locale);
  }
}

function readText(text: string): GridCell | null {
  return createTextCell((text.includes('<') ? text.replace(MENTION_TAG, '') : text).trim());
}

function readDate(value: string): GridCell {
  return { value, kind: 'date' };
}

/** The URL changes with every response, so its fragment carries the id that the image cache uses. */
function readAttachment({ id, url, filename, thumbnails }: ObjectValue): GridCell {
  return {
    value: `${thumbnails?.large?.url ?? url}#attachment=${id}`,
    kind: 'image',
    text: filename,
  };
}

function readObject(value: ObjectValue, { type }: FieldType): GridCell | null {
  const errorText = value.error ?? value.specialValue;
  if (errorText !== undefined) {
    return createErrorCell(errorText);
  }
  switch (type) {
    case 'multipleAttachments':
      return readAttachment(value);
    case 'singleCollaborator':
    case 'multipleCollaborators':
    case 'createdBy':
    case 'lastModifiedBy':
      return createTextCell(value.name ?? value.email);
    case 'barcode':
      return createTextCell(value.text);
    case 'aiText':
      return createTextCell(value.value);
    case 'button':
      return { value: value.url ?? null, text: value.label };
    default:
      return null;
  }
}

/** Returns a function that flattens the cells of `field`. An object of an unknown type is blank. */
export function createFieldReader(
  field: FieldType,
  locale: string,
): (value: AirtableValue | undefined) => GridCell | null {
  const valueType = getValueType(field);
  if (valueType.type === 'manualSort') {
    return () => null;
  }
  const readNumber = createFieldNumberReader(valueType, locale);
  const readString = DATE_TYPES.includes(valueType.type) ? readDate : readText;

  return function readValue(value): GridCell | null {
    if (typeof value === 'string') {
      return readString(value);
    }
    if (typeof value === 'number') {
      return readNumber(value);
    }
    if (typeof value === 'boolean') {
      return { value };
    }
    if (!value) {
      return null;
    }
    return Array.isArray(value) ? joinCells(value.map(readValue)) : readObject(value, valueType);
  };
}
