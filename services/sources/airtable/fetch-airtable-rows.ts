import { writeCells } from '@/engine/table/column-draft';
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
  createDatabaseTableBuilder,
  type DatabaseTableBuilder,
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

interface FetchedRecords {
  /** By row index. ISO timestamps in UTC, which compare as strings. */
  readonly createdTimes: readonly string[];
  /** The link columns that hold a link. Their cells are still blank. */
  readonly linkColumns: readonly AirtableColumn[];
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

function isLinkColumn({ field }: AirtableColumn): boolean {
  return getValueType(field.schema).type === 'multipleRecordLinks';
}

/** Adds every record to `builder`. */
async function fetchRecords(
  api: AirtableApi,
  request: RowsRequest,
  builder: DatabaseTableBuilder<AirtableField>,
  allFields: readonly AirtableField[],
): Promise<FetchedRecords> {
  const { options, locale } = request;
  const { columns, rows } = builder;
  const columnCounts = { columnCount: columns.length, retainedColumnCount: columns.length };

  const fieldIds = new Set(columns.flatMap(({ field }) => getRequiredFieldIds(field.schema)));
  const requiredFields = allFields.filter(({ schema }) => fieldIds.has(schema.id));
  // Requesting by name makes Airtable check the cached schema: a renamed field fails the request.
  const query = { fields: requiredFields.map(({ name }) => name) };
  const writers = columns
    .filter((column) => !isLinkColumn(column))
    .map((column) => createColumnWriter(column, locale));
  const allLinkColumns = columns.filter(isLinkColumn);
  const linkColumns = new Set<AirtableColumn>();
  const createdTimes: string[] = [];
  await visitPages(api, request, query, ({ records }) => {
    const recordFields = records.map((record) => record.fields);
    assertKnownFields(recordFields, fieldIds);
    const firstRowIndex = rows.length;
    builder.addRecords(records);
    assertWithinLimits({ ...columnCounts, rowCount: rows.length }, options);
    writers.forEach((writeColumn) => writeColumn(recordFields, firstRowIndex));
    allLinkColumns
      .filter(({ field }) => recordFields.some((fields) => field.schema.id in fields))
      .forEach((column) => linkColumns.add(column));
    createdTimes.push(...records.map((record) => record.createdTime));
    options.onProgress?.(rows.length);
  });
  return { createdTimes, linkColumns: Array.from(linkColumns) };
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

/** Writes the names of linked records, which only a second listing, as text, gives. */
async function fetchLinkedNames(
  api: AirtableApi,
  request: RowsRequest,
  linkColumns: readonly AirtableColumn[],
): Promise<void> {
  const textsByRecordId = new Map<string, Readonly<Record<string, unknown>>>();
  const query = { ...TEXT_FORMAT, fields: linkColumns.map(({ field }) => field.schema.id) };
  await visitPages(api, request, query, (page) => {
    page.records.forEach((record) => textsByRecordId.set(record.id, record.fields));
  });
  for (const { field, draft } of linkColumns) {
    const texts = draft.rows.map(({ id }) => textsByRecordId.get(id)?.[field.schema.id]);
    writeCells(draft, texts.map(readLinkedNames));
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
  const builder = createDatabaseTableBuilder(fields, request.options.keepColumns);
  const { createdTimes, linkColumns } = await fetchRecords(api, request, builder, allFields);
  if (linkColumns.length > 0) {
    await fetchLinkedNames(api, request, linkColumns);
  }
  return builder.build(request.locale, sortIndexesByCreation(createdTimes));
}
