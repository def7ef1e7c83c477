import type { GridCell } from '@/engine/table/grid';
import type { Table } from '@/engine/table/table';
import type {
  AirtableApi,
  RecordQuery,
  TableLocation,
} from '@/services/sources/airtable/airtable-api';
import { StaleSchemaError } from '@/services/sources/airtable/airtable-schema';
import type { RecordPage } from '@/services/sources/airtable/airtable-types';
import { type AirtableField, getValueType } from '@/services/sources/airtable/field-types';
import {
  createRecordReader,
  getRequiredFieldIds,
} from '@/services/sources/airtable/local-formulas';
import { createFieldReader } from '@/services/sources/airtable/read-field';
import { createTextCell } from '@/services/sources/database/database-cells';
import {
  createDatabaseTableBuilder,
  selectFields,
} from '@/services/sources/database/database-field';
import { assertWithinLimits } from '@/services/sources/source-limits';
import type { FetchRowsOptions } from '@/services/sources/source-provider';

/** Airtable requires a time zone and a locale with this format. They affect only dates. */
const TEXT_FORMAT = { cellFormat: 'string', timeZone: 'utc', userLocale: 'en-gb' } as const;
/** A linked record's name is quoted as in CSV when it holds a comma or a quotation mark. */
const QUOTED_NAME = /"((?:[^"]|"")*)"/g;

interface RowsRequest {
  readonly location: TableLocation;
  readonly options: FetchRowsOptions;
  readonly locale: string;
}

interface FetchedRecord {
  readonly id: string;
  /** Epoch milliseconds. */
  readonly createdAt: number;
  readonly cells: (GridCell | null)[];
}

async function visitPages(
  api: AirtableApi,
  { location, options }: RowsRequest,
  query: RecordQuery,
  visitPage: (page: RecordPage) => void,
): Promise<void> {
  let offset: string | undefined;
  do {
    const page = await api.listRecords(location, { ...query, offset }, options);
    visitPage(page);
    offset = page.offset;
  } while (offset !== undefined);
}

async function fetchRecords(
  api: AirtableApi,
  request: RowsRequest,
  fields: readonly AirtableField[],
  allFields: readonly AirtableField[],
): Promise<FetchedRecord[]> {
  const { options, locale } = request;

  const fieldIds = new Set(fields.flatMap(({ schema }) => getRequiredFieldIds(schema)));
  const requiredFields = allFields.filter(({ schema }) => fieldIds.has(schema.id));
  // Requesting by name makes Airtable check the cached schema: a renamed field fails the request.
  const query = { fields: requiredFields.map(({ name }) => name) };
  const readers = fields.map(({ schema }) =>
    createRecordReader(schema, createFieldReader(schema, locale)),
  );
  const records: FetchedRecord[] = [];
  await visitPages(api, request, query, (page) => {
    page.records.forEach((record) => {
      for (const fieldId in record.fields) {
        if (!fieldIds.has(fieldId)) {
          throw new StaleSchemaError();
        }
      }
      const cells = readers.map((readCell) => readCell(record));
      records.push({ id: record.id, createdAt: Date.parse(record.createdTime), cells });
    });
    const columnCount = fields.length;
    assertWithinLimits(
      { rowCount: records.length, columnCount, retainedColumnCount: columnCount },
      options,
    );
    options.onProgress?.(records.length);
  });
  // Airtable's own order is arbitrary, and a view would also apply its filters.
  return records.sort((first, second) => first.createdAt - second.createdAt);
}

function readLinkedNames(text: unknown): GridCell | null {
  if (typeof text !== 'string') {
    return null;
  }
  return createTextCell(text.replace(QUOTED_NAME, (_, name: string) => name.replace(/""/g, '"')));
}

/** Replaces linked records' ids with their names, which only a second listing, as text, gives. */
async function resolveLinks(
  api: AirtableApi,
  request: RowsRequest,
  fields: readonly AirtableField[],
  records: readonly FetchedRecord[],
): Promise<void> {
  const links = fields
    .map(({ schema }, columnIndex) => ({ schema, columnIndex }))
    .filter(({ schema }) => getValueType(schema).type === 'multipleRecordLinks')
    .filter(({ columnIndex }) => records.some(({ cells }) => cells[columnIndex] !== null));
  if (links.length === 0) {
    return;
  }
  const textsByRecordId = new Map<string, Readonly<Record<string, unknown>>>();
  const query = { ...TEXT_FORMAT, fields: links.map(({ schema }) => schema.id) };
  await visitPages(api, request, query, (page) => {
    page.records.forEach((record) => textsByRecordId.set(record.id, record.fields));
  });
  for (const { id, cells } of records) {
    for (const { schema, columnIndex } of links) {
      cells[columnIndex] = readLinkedNames(textsByRecordId.get(id)?.[schema.id]);
    }
  }
}

export async function fetchAirtableRows(
  api: AirtableApi,
  request: RowsRequest,
  allFields: readonly AirtableField[],
): Promise<Table> {
  const fields = selectFields(allFields, request.options.keepColumns);
  assertWithinLimits({
    rowCount: 0,
    columnCount: allFields.length,
    retainedColumnCount: fields.length,
  });
  const records = await fetchRecords(api, request, fields, allFields);
  await resolveLinks(api, request, fields, records);
  const builder = createDatabaseTableBuilder(fields, request.locale);
  records.forEach(builder.appendRecord);
  return builder.build(request.options.keepColumns);
}
