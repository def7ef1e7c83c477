import { formatCellValue, getDisplayText, setDisplayText } from '@/engine/table/cell-values';
import type { ColumnDraft } from '@/engine/table/column-draft';
import { foldAccents } from '@/engine/table/fold-text';
import { CURRENCY } from '@/engine/table/parse-number';

const AFFIXES = /[^\d.,\n]+/g;
/** Joined amounts that repeat a single one-character symbol, as in `5,00 €-12,50 €`. */
const ONE_SYMBOL = /^[\d\s.,()-]*([^\d\s.,()-])[\d\s.,()-]*(?:\1[\d\s.,()-]*)*$/;
const CURRENCY_MARKS = new RegExp(CURRENCY, 'g');
/** The first spelling of each stands for the others. */
const CURRENCY_SPELLINGS = [
  '€,EUR,euro,euros,Euro,Euros',
  '$,USD,US$,$US,$ US',
  'CAD,CA$,C$,$CA,$ CA',
  'AUD,AU$,A$',
  '£,GBP',
  '¥,JPY,円',
  '₹,INR,Rs,Rs.',
  'CHF,Fr,Fr.',
  'kr,kr.',
  'R$,BRL',
  'zł,PLN',
  'Kč,CZK',
  'Ft,HUF',
].map((spellings) => spellings.split(','));
const CURRENCY_HEADER = /^(?:currency(?: code)?|ccy|moneda|divisa|devise|valuta|wahrung)$/;
const AMOUNT_HEADER =
  /^(?:amount|price|cost|total|value|balance|fee|spent|importe|monto|precio|saldo|montant|prix|solde|importo|prezzo|costo|betrag|preis)$/;

function listDistinctCurrencies(marks: readonly string[]): string[] {
  const currencies = marks.map(
    (mark) => CURRENCY_SPELLINGS.find((spellings) => spellings.includes(mark))?.[0] ?? mark,
  );
  return Array.from(new Set(currencies));
}

/** Returns the currencies that displayed amounts name, in order of first appearance. */
export function findCurrencies(displayTexts: readonly (string | undefined)[]): string[] {
  // A column has few distinct affixes, so the slower pattern reads only those.
  const affixes = new Set(displayTexts.join('\n').match(AFFIXES));
  return listDistinctCurrencies(Array.from(affixes).join('\n').match(CURRENCY_MARKS) ?? []);
}

export function hasMixedCurrencies(displayTexts: readonly string[]): boolean {
  // Most columns repeat one symbol, which is quicker to test than listing their currencies.
  return !ONE_SYMBOL.test(displayTexts.join('')) && findCurrencies(displayTexts).length > 1;
}

export function isCurrencyHeader(columnName: string): boolean {
  return CURRENCY_HEADER.test(foldAccents(columnName));
}

/** Tests for a column that a Currency column qualifies. */
export function isAmountHeader(columnName: string): boolean {
  return AMOUNT_HEADER.test(foldAccents(columnName));
}

/** Returns the cells of the first Currency column by row index, or none without such a column. */
export function listRowCurrencies(drafts: readonly ColumnDraft[]): string[] {
  const draft = drafts.find(({ name }) => isCurrencyHeader(name));
  return draft?.rows.map((row) => formatCellValue(row.cells[draft.name])) ?? [];
}

/** Adds each row's entry of a Currency column to its displayed amount, if the entries differ. */
export function appendCurrencies(
  { name, rows, numberTexts }: ColumnDraft,
  rowCurrencies: readonly string[],
): void {
  if (
    rowCurrencies.length === 0 ||
    !isAmountHeader(name) ||
    findCurrencies(rowCurrencies).length < 2 ||
    findCurrencies(numberTexts).length > 0
  ) {
    return;
  }
  rows.forEach((row, rowIndex) => {
    if (typeof row.cells[name] === 'number' && rowCurrencies[rowIndex]) {
      const text = `${getDisplayText(row, name)} ${rowCurrencies[rowIndex]}`;
      setDisplayText(row, name, text);
      numberTexts.push(text);
    }
  });
}
