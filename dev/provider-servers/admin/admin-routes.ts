import { parse as parseCsv } from 'csv-parse/sync';
import { type Context, Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { renderAccountsPage, renderFilePage } from '@/dev/provider-servers/admin/admin-pages';
import { type Account, type Control, getFile, getSheet } from '@/dev/provider-servers/control';
import { parseTypedText } from '@/dev/provider-servers/sheet-cells';
import type {
  Access,
  ProviderStore,
  StoredCell,
  StoredFile,
  StoredSheet,
} from '@/dev/provider-servers/store';

function readCsvCells(content: string): StoredCell[][] {
  // Spreadsheets with a decimal comma export with semicolons.
  const [firstLine] = content.split('\n', 1);
  const delimiter = firstLine.split(';').length > firstLine.split(',').length ? ';' : ',';
  try {
    const rows = parseCsv(content, {
      delimiter,
      bom: true,
      relax_column_count: true,
      relax_quotes: true,
    });
    return rows.map((row) => row.map((text) => parseTypedText(text)));
  } catch (error) {
    throw new HTTPException(400, { message: `The CSV file is invalid. ${error}` });
  }
}

/** The pages on which a developer plays the part of a provider's user. */
export function createAdminRoutes(
  store: ProviderStore,
  getControl: (context: Context) => Control,
): Hono {
  const app = new Hono();

  function requireAccount(context: Context): Account {
    const { provider, email } = context.req.query();
    const account = store.state.accounts.find(
      (entry) => entry.provider === provider && entry.email === email,
    );
    if (!account) {
      throw new HTTPException(404, { message: `No ${provider} account has email ${email}` });
    }
    return account;
  }

  function requireSheet(context: Context): { file: StoredFile; sheet: StoredSheet } {
    const { sourceRef, sheetId } = context.req.query();
    const file = getFile(store, sourceRef);
    return { file, sheet: getSheet(file, sheetId ?? file.sheets[0]?.id) };
  }

  app.get('/', (context) => context.html(renderAccountsPage(store)));

  app.post('/account/expire', (context) => {
    getControl(context).expireTokens(requireAccount(context));
    return context.redirect('/');
  });

  app.post('/account/revoke', (context) => {
    getControl(context).revokeTokens(requireAccount(context));
    return context.redirect('/');
  });

  app.post('/account/csv', async (context) => {
    const { file } = await context.req.parseBody<{ file: File }>();
    const name = file.name.replace(/\.csv$/i, '');
    const sheets = [{ name, rows: readCsvCells(await file.text()) }];
    const { sourceRef } = getControl(context).createFile({
      ...requireAccount(context),
      name,
      sheets,
    });
    return context.redirect(`/file?${new URLSearchParams({ sourceRef })}`);
  });

  app.get('/file', (context) => {
    const { file, sheet } = requireSheet(context);
    return context.html(renderFilePage(file, sheet, Number(context.req.query('startIndex') ?? 0)));
  });

  app.post('/file', async (context) => {
    const { file, sheet } = requireSheet(context);
    const form = await context.req.parseBody<Record<string, string>>();
    getControl(context).setCell({
      sourceRef: file.id,
      sheetId: sheet.id,
      rowIndex: Number(form.rowIndex),
      columnIndex: Number(form.columnIndex),
      cell: parseTypedText(form.text).value,
    });
    return context.redirect(context.req.url);
  });

  app.post('/file/access', async (context) => {
    const sourceRef = requireSheet(context).file.id;
    const { email, access } = await context.req.parseBody<{ email: string; access: Access | '' }>();
    getControl(context).setAccess({
      sourceRef,
      email: email.toLowerCase(),
      access: access || null,
    });
    return context.redirect(`/file?${new URLSearchParams({ sourceRef })}`);
  });

  return app;
}
