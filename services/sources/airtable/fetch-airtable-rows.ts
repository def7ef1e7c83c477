import { bufferCells, createColumnBuffer } from '@/engine/table/column-buffer';
import type { GridCell } from '@/engine/table/grid';
import type { Table } from '@/engine/table/table';
import type {
  AirtableApi,
  RecordQuery,
  TableLocation,
} from '@/services/sources/airtable/airtable-api';
import { StaleSchemaError } from '@/services/sources/airtable/airtable-schema';
import type { RecordFields, RecordPage } from '@/services/sources/airtable/airtable-types';
import { type AirtableColumn, createColumnWriter } from '@/services/sources/airtable/column-writer';
import { type AirtableField, getValueType } from '@/services/sources/airtable/field-types';
import { getRequiredFieldIds } from '@/services/sources/airtable/local-formulas';
import { createTextCell } from '@/services/sources/database/database-cells';
import { selectFields } from '@/services/sources/database/database-field';
import {
  buildDatabaseTable,
  createBufferedColumn,
} from '@/services/sources/database/database-table';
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

/** In the order of the listing. */
interface FetchedRecords {
  readonly ids: string[];
  /** ISO timestamps in UTC, which compare as strings. */
  readonly createdTimes: string[];
  readonly columns: AirtableColumn[];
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

function assertKnownFields(records: readonly RecordFields[], fieldIds: ReadonlySet<string>): void {
  // An unknown field can only replace a requested one, so most pages need no full scan.
  const hasEveryField = [...fieldIds].every((id) => records.some((fields) => id in fields));
  const hasUnknownField = (fields: RecordFields): boolean =>
    Object.keys(fields).some((id) => !fieldIds.has(id));
  if (!hasEveryField && records.some(hasUnknownField)) {
    throw new StaleSchemaError();
  }
}

async function fetchRecords(
  api: AirtableApi,
  request: RowsRequest,
  fields: readonly AirtableField[],
  allFields: readonly AirtableField[],
): Promise<FetchedRecords> {
  const { options, locale } = request;

  const fieldIds = new Set(fields.flatMap(({ schema }) => getRequiredFieldIds(schema)));
  const requiredFields = allFields.filter(({ schema }) => fieldIds.has(schema.id));
  // Requesting by name makes Airtable check the cached schema: a renamed field fails the request.
  const query = { fields: requiredFields.map(({ name }) => name) };
  const columns = fields.map(createBufferedColumn);
  const writers = columns.map((column) => createColumnWriter(column, locale));
  const ids: string[] = [];
  const createdTimes: string[] = [];
  await visitPages(api, request, query, ({ records }) => {
    const recordFields = records.map((record) => record.fields);
    assertKnownFields(recordFields, fieldIds);
    writers.forEach((writeColumn) => writeColumn(recordFields, ids.length));
    ids.push(...records.map((record) => record.id));
    createdTimes.push(...records.map((record) => record.createdTime));
    const columnCount = fields.length;
    assertWithinLimits(
      { rowCount: ids.length, columnCount, retainedColumnCount: columnCount },
      options,
    );
    options.onProgress?.(ids.length);
  });
  return { ids, createdTimes, columns };
}

/** Airtable's own order is arbitrary, and a view would also apply its filters. */
function sortIndexesByCreation(createdTimes: readonly string[]): number[] {
  const indexes = createdTimes.map((_, index) => index);
  return indexes.sort((first, second) => {
    const firstTime = createdTimes[first];
    const secondTime = createdTimes[second];
    if (firstTime === secondTime) {
      return 0;
    }
    return firstTime < secondTime ? -1 : 1;
  });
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
  { ids, columns }: FetchedRecords,
): Promise<AirtableColumn[]> {
  const linkColumns = columns
    .filter(({ schema }) => getValueType(schema).type === 'multipleRecordLinks')
    .filter(({ buffer }) => buffer.values.length > 0);
  if (linkColumns.length === 0) {
    return columns;
  }
  const textsByRecordId = new Map<string, Readonly<Record<string, unknown>>>();
  const query = { ...TEXT_FORMAT, fields: linkColumns.map(({ schema }) => schema.id) };
  await visitPages(api, request, query, (page) => {
    page.records.forEach((record) => textsByRecordId.set(record.id, record.fields));
  });
  return columns.map((column) => {
    if (!linkColumns.includes(column)) {
      return column;
    }
    const buffer = createColumnBuffer();
    const cells = ids.map((id) => readLinkedNames(textsByRecordId.get(id)?.[column.schema.id]));
    bufferCells(buffer, cells);
    return { ...column, buffer };
  });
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
  const columns = await resolveLinks(api, request, records);
  const sortedIndexes = sortIndexesByCreation(records.createdTimes);
  const { options, locale } = request;
  return buildDatabaseTable(
    { ids: records.ids, columns, sortedIndexes },
    options.keepColumns,
    locale,
  );
}
