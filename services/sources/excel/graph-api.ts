import {
  createSourceClient,
  type Failure,
  type SourceClient,
} from '@/services/sources/source-client';
import type { SourceErrorCode } from '@/services/sources/source-error';
import type { SourceLocation } from '@/services/sources/source-provider';
import type { PlatformServices } from '@/services/widget-services';

interface GraphError {
  readonly code?: string;
  readonly innerError?: GraphError;
  readonly innererror?: GraphError;
}

export interface GraphApi {
  readonly platform: PlatformServices;
  readonly graphUrl: string;
  readonly client: SourceClient;
}

/** Graph's codes vary in letter case, so these are in lower case. */
const CODES_BY_GRAPH_CODE = new Map<string, SourceErrorCode>([
  // These two come with status 401, but concern the file and not the token.
  ['fileopenuserunauthorized', 'noAccess'],
  ['unauthorizeduncategorized', 'noAccess'],
  ['accessdenied', 'noAccess'],
  ['itemnotfound', 'notFound'],
  ['filecorrupttryrepair', 'unsupportedFile'],
  ['unsupportedworkbook', 'unsupportedFile'],
  ['toomanyrequestsuncategorized', 'rateLimited'],
  ['rangeexceedslimit', 'tooLarge'],
]);

/** The innermost error is the most specific. */
function findErrorCode(error: GraphError | undefined): SourceErrorCode | undefined {
  if (!error) {
    return undefined;
  }
  const innerCode = findErrorCode(error.innerError ?? error.innererror);
  return innerCode ?? CODES_BY_GRAPH_CODE.get(String(error.code).toLowerCase());
}

function classifyFailure({ body }: { body: unknown }): Failure | null {
  // Any other body, such as an HTML page, has no `error`.
  const code = findErrorCode((body as { error?: GraphError } | null)?.error);
  return code === undefined ? null : { code };
}

export function createGraphApi(platform: PlatformServices): GraphApi {
  const client = createSourceClient(platform, { provider: 'excel', classifyFailure });
  return { platform, graphUrl: platform.endpoints.excel.graphUrl, client };
}

/** `sourceRef` is `<driveId>/<itemId>`, so it names the same file for every collaborator. */
export function getItemUrl({ graphUrl }: GraphApi, sourceRef: string): string {
  const [driveId, itemId] = sourceRef.split('/').map(encodeURIComponent);
  return `${graphUrl}/drives/${driveId}/items/${itemId}`;
}

export function getWorksheetUrl(api: GraphApi, { sourceRef, sheetId }: SourceLocation): string {
  return `${getItemUrl(api, sourceRef)}/workbook/worksheets/${encodeURIComponent(sheetId)}`;
}

export function getRangeUrl(api: GraphApi, location: SourceLocation, address: string): string {
  return `${getWorksheetUrl(api, location)}/range(address='${address}')`;
}
