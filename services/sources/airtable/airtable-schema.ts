import { findColumn } from '@/engine/table/columns';
import { hashText } from '@/engine/table/hash-text';
import type { AirtableApi, TableLocation } from '@/services/sources/airtable/airtable-api';
import type { FieldSchema } from '@/services/sources/airtable/airtable-types';
import { type AirtableField, describeFields } from '@/services/sources/airtable/field-types';
import { getAllFields } from '@/services/sources/airtable/local-formulas';
import { SourceError, SourceResponseError } from '@/services/sources/source-error';
import type { RequestLimits } from '@/services/sources/source-provider';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { PlatformServices } from '@/services/widget-services';

/** Bounds how long a change that fails no request, such as a new currency symbol, goes unnoticed. */
const MAX_SCHEMA_AGE_MS = 24 * 60 * 60 * 1000;

interface CachedSchema {
  /** Epoch milliseconds. */
  readonly fetchedAt: number;
  readonly fields: readonly FieldSchema[];
}

interface SchemaRequest {
  readonly location: TableLocation;
  /** The columns that the operation uses. Undefined means every column, which bypasses the cache. */
  readonly columnNames: readonly string[] | undefined;
  readonly limits?: RequestLimits;
}

/** A response showed that the table's fields have changed. */
export class StaleSchemaError extends SourceError {
  constructor() {
    super('unavailable', 'A record holds a field id that the schema lacks');
  }
}

function getSchemaFile({ sourceRef, sheetId }: TableLocation): StoredFile {
  return { name: `airtable-schema.${hashText(`${sourceRef}/${sheetId}`)}.json`, version: 1 };
}

/** A changed field gives 422 and a deleted table 403. Neither writes, so repeating is safe. */
function mayBeStale(error: unknown): boolean {
  if (error instanceof SourceResponseError) {
    return [403, 422].includes(error.status) && error.code !== 'rowMissing';
  }
  return error instanceof StaleSchemaError;
}

async function readCachedFields(
  { fileStorage, clock }: PlatformServices,
  { location, columnNames }: SchemaRequest,
): Promise<readonly FieldSchema[] | null> {
  if (!columnNames) {
    return null;
  }
  const schema = await readStoredFile<CachedSchema>(fileStorage, getSchemaFile(location));
  if (!schema || !columnNames.every((name) => findColumn(schema.fields, name))) {
    return null;
  }
  const ageMs = clock.getNow().getTime() - schema.fetchedAt;
  return ageMs >= 0 && ageMs < MAX_SCHEMA_AGE_MS ? schema.fields : null;
}

async function fetchFields(
  { fileStorage, clock }: PlatformServices,
  api: AirtableApi,
  { location, limits }: SchemaRequest,
): Promise<readonly FieldSchema[]> {
  const tables = await api.listTables(location.sourceRef, limits);
  const table = tables.find(({ id }) => id === location.sheetId);
  if (!table) {
    throw new SourceError('notFound', `The base has no table with id ${location.sheetId}`);
  }
  const schema: CachedSchema = { fetchedAt: clock.getNow().getTime(), fields: getAllFields(table) };
  // A full disk costs only the cache.
  await Promise.allSettled([writeStoredFile(fileStorage, getSchemaFile(location), schema)]);
  return schema.fields;
}

/**
 * Runs `operation` with the table's fields. The free plan allows 1,000 calls a month, so the schema
 * is cached in a file, and fetched again only when it is old or the operation fails on it.
 */
export async function runWithFields<Result>(
  platform: PlatformServices,
  api: AirtableApi,
  request: SchemaRequest,
  operation: (fields: readonly AirtableField[]) => Promise<Result>,
): Promise<Result> {
  const cachedFields = await readCachedFields(platform, request);
  if (cachedFields) {
    try {
      return await operation(describeFields(cachedFields));
    } catch (error) {
      if (!mayBeStale(error)) {
        throw error;
      }
    }
  }
  const fields = await fetchFields(platform, api, request);
  return operation(describeFields(fields));
}
