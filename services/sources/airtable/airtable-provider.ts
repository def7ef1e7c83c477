import { createAirtableApi } from '@/services/sources/airtable/airtable-api';
import { runWithFields } from '@/services/sources/airtable/airtable-schema';
import { createAirtableTable } from '@/services/sources/airtable/create-airtable-table';
import { fetchAirtableRows } from '@/services/sources/airtable/fetch-airtable-rows';
import { createFieldReader } from '@/services/sources/airtable/read-field';
import { createRecordFields } from '@/services/sources/airtable/write-fields';
import { resolveFieldValues } from '@/services/sources/database/field-values';
import { filterFilesByName } from '@/services/sources/filter-files';
import { SourceError } from '@/services/sources/source-error';
import type {
  NewCell,
  RequestLimits,
  SourceFile,
  SourceLocation,
  SourceProvider,
} from '@/services/sources/source-provider';
import type { PlatformServices } from '@/services/widget-services';

/** A file is a base, a sheet is one of its tables, and a row is a record. */
export function createAirtableProvider(platform: PlatformServices): SourceProvider {
  const api = createAirtableApi(platform);

  async function listAllBases(): Promise<SourceFile[]> {
    const files: SourceFile[] = [];
    let offset: string | undefined;
    do {
      const page = await api.listBases(offset);
      for (const { id, name, permissionLevel } of page.bases) {
        files.push({
          sourceRef: id,
          name,
          modifiedAt: null,
          canCreateTable: permissionLevel === 'create',
        });
      }
      offset = page.offset;
    } while (offset !== undefined);
    return files;
  }

  function writeCells(
    {
      location,
      cells,
      limits,
    }: { location: SourceLocation; cells: readonly NewCell[]; limits?: RequestLimits },
    sendFields: (fields: object) => Promise<void>,
  ): Promise<void> {
    const columnNames = cells.map(({ column }) => column);
    return runWithFields(platform, api, { location, columnNames, limits }, async (fields) => {
      const values = await resolveFieldValues(fields, cells, async ({ schema }) => {
        const { records } = await api.listRecords(location, { fields: [schema.id] }, limits);
        const readField = createFieldReader(schema, platform.locale);
        return records.map((record) => readField(record.fields[schema.id]));
      });
      await sendFields(createRecordFields(values));
    });
  }

  return {
    // Airtable has no search, and one of its pages holds 1,000 bases.
    listFiles: async ({ query }) => filterFilesByName(await listAllBases(), query),

    listSheets: async (sourceRef) => {
      const tables = await api.listTables(sourceRef);
      return tables.map(({ id, name }) => ({ sheetId: id, name }));
    },

    fetchRows: (location, options = {}) => {
      const schemaRequest = { location, columnNames: options.keepColumns, limits: options };
      return runWithFields(platform, api, schemaRequest, (fields) =>
        fetchAirtableRows(api, { location, options, locale: platform.locale }, fields),
      );
    },

    createTemplateTable: async (request) => {
      const bases = await listAllBases();
      const file = bases.find(({ sourceRef }) => sourceRef === request.parentRef);
      if (!file?.canCreateTable) {
        throw new SourceError(
          'noAccess',
          `No table can be created in parentRef ${request.parentRef}`,
        );
      }
      return { file, sheet: await createAirtableTable(api, file.sourceRef, request) };
    },

    updateCell: (location, update, limits) =>
      writeCells({ location, cells: [update], limits }, (fields) =>
        api.updateRecord(location, { id: update.rowId, fields }, limits),
      ),

    appendRow: (location, cells) =>
      writeCells({ location, cells: cells.filter(({ value }) => value !== null) }, (fields) =>
        api.createRecords(location, [fields]),
      ),

    getSourceUrl: async ({ sourceRef, sheetId }, rowId) => {
      const ids = rowId === null ? [sourceRef, sheetId] : [sourceRef, sheetId, rowId];
      return `https://airtable.com/${ids.map(encodeURIComponent).join('/')}`;
    },
  };
}
