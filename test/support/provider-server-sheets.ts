import type { SheetInput } from '@/dev/provider-servers/sheet-cells';
import type { Fault } from '@/dev/provider-servers/traffic';
import type { Provider } from '@/engine/configuration';
import type { TemplateKey } from '@/engine/templates/build-template';
import { createSources } from '@/services/sources/create-sources';
import type {
  CellUpdate,
  CreatedTable,
  FetchRowsOptions,
} from '@/services/sources/source-provider';
import { createTemplate } from '@/test/factories/template';
import { type ProviderServer, startProviderServer } from '@/test/support/provider-server';

type SheetOptions = Pick<SheetInput, 'formats'> & { locale?: string };

export function createTemplateRequest(key: TemplateKey, parentRef: string | null = null) {
  return { table: createTemplate(key).table, parentRef, idempotencyKey: crypto.randomUUID() };
}

export function getLocation({ file, sheet }: CreatedTable) {
  return { sourceRef: file.sourceRef, sheetId: sheet.sheetId, headerRowIndex: null };
}

/** Runs the fake providers for the calling test file. */
export function setUpProviderServer() {
  let server: ProviderServer;
  beforeAll(async () => void (server = await startProviderServer()));
  afterAll(() => server.close());

  /** Connects a new account whose file Household has `rows` in its sheet Tasks. */
  async function openSheet(
    provider: Provider,
    rows: SheetInput['rows'],
    { formats, locale }: SheetOptions = {},
  ) {
    const { control } = server;
    const { email, platform } = await server.connectAccount(provider);
    const account = { provider, email };
    const sheets = [{ name: 'Tasks', rows, formats }];
    const { sourceRef, sheetId } = await control.createFile({
      ...account,
      name: 'Household',
      locale,
      sheets,
    });
    const location = { sourceRef, sheetId, headerRowIndex: null };
    const source = createSources(platform)[provider];

    return {
      account,
      control,
      location,
      platform,
      source,
      fetchRows: (options?: FetchRowsOptions) => source.fetchRows(location, options),
      fetchCells: async () => (await source.fetchRows(location)).rows.map((row) => row.cells),
      /** The rows below the header, as the provider holds them. */
      readRows: async () => (await control.readCells(location)).slice(1),
      listRequests: () => control.listRequests(account),
      injectFault: (fault: Fault) => control.injectFault({ ...account, ...fault }),
      /** Runs `action` once, before the adapter gets a response to a matching `METHOD url`. */
      runAfterResponse: (requestPattern: RegExp, action: () => Promise<unknown>) => {
        const interceptorId = platform.http.interceptors.response.use(async (response) => {
          const { method = '', url } = response.config;
          if (requestPattern.test(`${method.toUpperCase()} ${url}`)) {
            platform.http.interceptors.response.eject(interceptorId);
            await action();
          }
          return response;
        });
      },
      /** Fetches now, and returns a function that later writes to the fetched row. */
      prepareWrite: async (rowIndex: number, column: string, keepColumns?: string[]) => {
        const toggleColumns = [column];
        const table = await source.fetchRows(location, { toggleColumns, keepColumns });
        const rowId = table.rows[rowIndex].id;
        return (value: CellUpdate['value']) =>
          source.updateCell(location, { rowId, toggleColumns, column, value });
      },
    };
  }

  return { openSheet, getServer: () => server };
}
