import {
  createSourceClient,
  type Failure,
  type SourceClient,
} from '@/services/sources/source-client';
import { SourceError } from '@/services/sources/source-error';
import type { RequestLimits, SourceLocation } from '@/services/sources/source-provider';
import type { PlatformServices } from '@/services/widget-services';

const CELL_FIELDS =
  'userEnteredValue,effectiveValue,formattedValue,effectiveFormat/numberFormat/type';
const SHEET_FIELDS = `properties(sheetId,gridProperties/rowCount),data/rowData/values(${CELL_FIELDS})`;
const ROW_RANGE_FIELDS = `properties/locale,sheets(${SHEET_FIELDS})`;

export interface ExtendedValue {
  readonly numberValue?: number;
  readonly stringValue?: string;
  readonly boolValue?: boolean;
  readonly formulaValue?: string;
  readonly errorValue?: { readonly type: string };
}

export interface CellFormat {
  readonly numberFormat?: { readonly type: string; readonly pattern?: string };
  readonly textFormat?: { readonly bold: boolean };
}

export interface DataValidation {
  readonly condition: {
    readonly type: string;
    readonly values?: readonly { readonly userEnteredValue: string }[];
  };
  readonly showCustomUi?: boolean;
}

export interface CellData {
  readonly userEnteredValue?: ExtendedValue;
  readonly effectiveValue?: ExtendedValue;
  readonly formattedValue?: string;
  readonly userEnteredFormat?: CellFormat;
  readonly effectiveFormat?: CellFormat;
  readonly dataValidation?: DataValidation;
}

export interface RowData {
  readonly values?: readonly CellData[];
}

export interface Sheet {
  readonly properties: {
    readonly sheetId: number;
    readonly title: string;
    readonly sheetType?: string;
    readonly hidden?: boolean;
    readonly gridProperties?: { readonly rowCount?: number };
  };
  readonly data?: readonly { readonly rowData?: readonly RowData[] }[];
}

/** A response holds only the fields that its request's mask names. */
export interface Spreadsheet {
  readonly spreadsheetId: string;
  readonly properties: { readonly title: string; readonly locale?: string };
  readonly sheets: readonly Sheet[];
}

interface ErrorBody {
  readonly error?: {
    readonly message?: string;
    /** Sheets gives its reasons in `details`, and Drive in `errors`. */
    readonly details?: readonly { readonly reason?: string }[];
    readonly errors?: readonly { readonly reason?: string }[];
  };
}

export interface GoogleApi {
  readonly platform: PlatformServices;
  readonly client: SourceClient;
}

/** Each pattern is tested against an error's status, reasons and message. */
const FAILURE_PATTERNS: readonly (Failure & { pattern: RegExp })[] = [
  { code: 'notFound', pattern: /^400 .*(No (sheet|grid) with id|Unable to parse range)/ },
  { code: 'unsupportedFile', pattern: /^400 .*not supported for this document/ },
  { code: 'noAccess', pattern: /^400 .*protected cell/ },
  { code: 'rateLimited', pattern: /^403 .*(rate|daily)LimitExceeded/i },
  { code: 'signInNeeded', pattern: /^403 .*(insufficientPermissions|SCOPE_INSUFFICIENT)/ },
  { code: 'unavailable', pattern: /^403 .*(SERVICE_DISABLED|accessNotConfigured)/ },
];

function classifyFailure({ status, body }: { status: number; body: unknown }): Failure | null {
  // Any other body, such as an HTML page, has no `error`.
  const { message, details = [], errors = [] } = (body as ErrorBody | null)?.error ?? {};
  const reasons = [...details, ...errors].map(({ reason }) => reason);
  const description = [status, ...reasons, message].join(' ');
  return FAILURE_PATTERNS.find(({ pattern }) => pattern.test(description)) ?? null;
}

export function createGoogleApi(platform: PlatformServices): GoogleApi {
  // Google compresses a response only for a user agent that contains "gzip".
  const headers = { 'User-Agent': 'Pinrow (gzip)' };
  const client = createSourceClient(platform, { provider: 'gsheets', headers, classifyFailure });
  return { platform, client };
}

export function getSpreadsheetUrl({ platform }: GoogleApi, spreadsheetId: string): string {
  return `${platform.endpoints.gsheets.sheetsUrl}/${encodeURIComponent(spreadsheetId)}`;
}

interface RowRange {
  /** Omits the range's trailing empty rows. */
  readonly rows: readonly RowData[];
  /** The capacity of the sheet's grid. */
  readonly gridRowCount: number;
  /** A BCP 47 tag. */
  readonly locale: string | null;
}

/** Addresses the sheet by its id, which survives a rename. `endRowIndex` is exclusive. */
export async function fetchRowRange(
  api: GoogleApi,
  location: SourceLocation,
  rowIndexes: { startRowIndex: number; endRowIndex: number },
  limits?: RequestLimits,
): Promise<RowRange> {
  const sheetId = Number(location.sheetId);
  const { properties, sheets = [] } = await api.client.sendRead<Partial<Spreadsheet>>(
    {
      method: 'POST',
      url: `${getSpreadsheetUrl(api, location.sourceRef)}:getByDataFilter`,
      params: { fields: ROW_RANGE_FIELDS, prettyPrint: false },
      data: { dataFilters: [{ gridRange: { sheetId, ...rowIndexes } }] },
    },
    limits,
  );
  const sheet = sheets.find((candidate) => candidate.properties.sheetId === sheetId);
  if (!sheet) {
    throw new SourceError('notFound', `The spreadsheet has no sheet with sheetId ${sheetId}`);
  }
  return {
    rows: sheet.data?.[0]?.rowData ?? [],
    gridRowCount: sheet.properties.gridProperties?.rowCount ?? 0,
    locale: properties?.locale?.replace(/_/g, '-') ?? null,
  };
}
