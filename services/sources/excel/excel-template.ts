import {
  type DriveItem,
  listExcelSheets,
  readDriveItem,
} from '@/services/sources/excel/excel-files';
import { getItemUrl, type GraphApi } from '@/services/sources/excel/graph-api';
import { createWorkbookFile, XLSX_CONTENT_TYPE } from '@/services/sources/excel/workbook-file';
import {
  hasSourceErrorCode,
  SourceError,
  SourceResponseError,
} from '@/services/sources/source-error';
import type {
  CreatedTable,
  SourceFile,
  TemplateTableRequest,
} from '@/services/sources/source-provider';

const MAX_NAME_SUFFIX = 50;

/** Resolves to null when the name is taken. Without `conflictBehavior`, Graph would overwrite. */
async function uploadWorkbook(
  api: GraphApi,
  pathUrl: string,
  content: Uint8Array,
): Promise<SourceFile | null> {
  try {
    const item = await api.client.sendWrite<DriveItem>({
      method: 'PUT',
      url: `${pathUrl}:/content`,
      params: { '@microsoft.graph.conflictBehavior': 'fail' },
      headers: { 'Content-Type': XLSX_CONTENT_TYPE },
      data: content,
    });
    return readDriveItem(item);
  } catch (error) {
    if (error instanceof SourceResponseError && error.status === 409) {
      return null;
    }
    throw error;
  }
}

/** Resolves to the file at `pathUrl` only when it has the defined name `markerName`. */
async function findEarlierAttempt(
  api: GraphApi,
  pathUrl: string,
  markerName: string,
): Promise<SourceFile | null> {
  const file = readDriveItem(await api.client.sendRead<DriveItem>({ url: pathUrl }));
  try {
    const names = await api.client.sendRead<{ value: { name: string }[] }>({
      url: `${getItemUrl(api, file.sourceRef)}/workbook/names`,
      params: { $select: 'name' },
    });
    return names.value.some(({ name }) => name === markerName) ? file : null;
  } catch (error) {
    // A damaged or password-protected workbook is not one that this module wrote.
    if (hasSourceErrorCode(error, 'unsupportedFile') || hasSourceErrorCode(error, 'noAccess')) {
      return null;
    }
    throw error;
  }
}

/** Uploads to the first free name of `Title.xlsx`, `Title 2.xlsx` and so on. */
export async function createExcelTemplate(
  api: GraphApi,
  { table, idempotencyKey }: TemplateTableRequest,
): Promise<CreatedTable> {
  const markerName = `Pinrow_${idempotencyKey.replace(/\W/g, '_')}`;
  const content = createWorkbookFile(table, markerName);
  // OneDrive forbids these characters in a file name.
  const title = table.title.replace(/["*:<>?/\\|]/g, ' ');
  for (let suffix = 1; suffix <= MAX_NAME_SUFFIX; suffix += 1) {
    const name = suffix === 1 ? title : `${title} ${suffix}`;
    const pathUrl = `${api.graphUrl}/me/drive/root:/${encodeURIComponent(name)}.xlsx`;
    const uploadedFile = await uploadWorkbook(api, pathUrl, content);
    const file = uploadedFile ?? (await findEarlierAttempt(api, pathUrl, markerName));
    if (file !== null) {
      const [sheet] = await listExcelSheets(api, file.sourceRef);
      return { file, sheet };
    }
  }
  throw new SourceError('unavailable', `All ${MAX_NAME_SUFFIX} names for the workbook are taken`);
}
