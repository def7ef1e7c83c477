import { html } from 'hono/html';

import { isSpreadsheetProvider, PROVIDER_NAMES } from '@/constants/providers';
import type { Account } from '@/dev/provider-servers/control';
import { type Html, renderPage } from '@/dev/provider-servers/page-layout';
import { readSheetCells } from '@/dev/provider-servers/sheet-cells';
import {
  type ProviderStore,
  type StoredCell,
  type StoredFile,
  type StoredSheet,
} from '@/dev/provider-servers/store';
import { getCellAddress } from '@/services/sources/spreadsheet/a1-notation';

const TITLE = 'Fake providers';
const PAGE_ROW_COUNT = 100;

function getFilePath(file: StoredFile, parameters: Record<string, string> = {}): string {
  return `/file?${new URLSearchParams({ sourceRef: file.id, ...parameters })}`;
}

function renderAccount(store: ProviderStore, { provider, email }: Account): Html {
  const query = new URLSearchParams({ provider, email });
  const grants = store.state.grants.filter(
    (grant) => grant.provider === provider && grant.email === email,
  );
  const validCount = grants.filter((grant) => grant.expiresAt > Date.now()).length;
  const files = store.listFiles(provider, email);
  return html`<section>
    <h2>${PROVIDER_NAMES[provider]} · ${email}</h2>
    <nav>${files.map((file) => html`<a href="${getFilePath(file)}">${file.name}</a>`)}</nav>
    <form method="post" action="/account/csv?${query}" enctype="multipart/form-data">
      <input type="file" name="file" accept=".csv" aria-label="CSV file" required />
      <button>Load CSV</button>
    </form>
    <form method="post">
      <button formaction="/account/expire?${query}">Expire tokens</button>
      <button formaction="/account/revoke?${query}">Revoke tokens</button>
      <span>${validCount} valid, ${grants.length - validCount} expired</span>
    </form>
  </section>`;
}

export function renderAccountsPage(store: ProviderStore): Html {
  return renderPage(
    TITLE,
    html`<h1>${TITLE}</h1>
      <p>An account appears here once it has been connected in the app.</p>
      ${store.state.accounts.map((account) => renderAccount(store, account))}`,
  );
}

function renderRow(cells: StoredCell[], rowIndex: number, columnCount: number): Html {
  const inputs = Array.from({ length: columnCount }, (_, columnIndex) => {
    const text = String(cells[columnIndex]?.formula ?? cells[columnIndex]?.value ?? '');
    return html`<td>
      <form method="post">
        <input type="hidden" name="rowIndex" value="${rowIndex}" />
        <input type="hidden" name="columnIndex" value="${columnIndex}" />
        <input name="text" value="${text}" aria-label="${getCellAddress(rowIndex, columnIndex)}" />
      </form>
    </td>`;
  });
  return html`<tr>
    <th>${rowIndex + 1}</th>
    ${inputs}
  </tr>`;
}

/** Ends with an empty row and, for a spreadsheet, an empty column to type into. */
function renderCells(file: StoredFile, sheet: StoredSheet, startIndex: number): Html {
  const allRows = [...readSheetCells(file.provider, sheet), []];
  const endIndex = startIndex + PAGE_ROW_COUNT;
  const rows = allRows.slice(startIndex, endIndex);
  const columnCount = isSpreadsheetProvider(file.provider)
    ? Math.max(...rows.map((cells) => cells.length)) + 1
    : sheet.columns.length;
  const nextPath = getFilePath(file, { sheetId: sheet.id, startIndex: String(endIndex) });
  return html`<section>
    <h2>${sheet.name}</h2>
    <p>Edit a cell and press Enter.</p>
    <table>
      ${rows.map((cells, index) => renderRow(cells, startIndex + index, columnCount))}
    </table>
    ${endIndex < allRows.length && html`<p><a href="${nextPath}">Next rows</a></p>`}
  </section>`;
}

function renderAccess(file: StoredFile): Html {
  const entries = [[file.ownerEmail, 'owner'], ...Object.entries(file.access)];
  return html`<section>
    <h2>Access</h2>
    <ul>
      ${entries.map(([email, access]) => email && html`<li>${email}: ${access}</li>`)}
    </ul>
    <form method="post" action="/file/access?${new URLSearchParams({ sourceRef: file.id })}">
      <input type="email" name="email" aria-label="Email" placeholder="Email" required />
      <button name="access" value="write">Allow editing</button>
      <button name="access" value="read">Allow reading</button>
      <button name="access" value="">Remove access</button>
    </form>
  </section>`;
}

export function renderFilePage(file: StoredFile, sheet: StoredSheet, startIndex: number): Html {
  const sheetLinks = file.sheets.map(
    ({ id, name }) => html`<a href="${getFilePath(file, { sheetId: id })}">${name}</a>`,
  );
  return renderPage(
    file.name,
    html`<a href="/">${TITLE}</a>
      <h1>${file.name} · ${PROVIDER_NAMES[file.provider]}</h1>
      <nav>${sheetLinks}</nav>
      ${renderCells(file, sheet, startIndex)} ${renderAccess(file)}`,
  );
}
