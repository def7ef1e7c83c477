import type { ColumnBuffer } from '@/engine/table/column-buffer';
import { foldAccents } from '@/engine/table/fold-text';
import { CURRENCY } from '@/engine/table/parse-number';

const AFFIXES = /[^\d.,\n]+/g;
/** Joined amounts that hold one character besides digits and separators, as in `£5.00£12.50`. */
const ONE_SYMBOL = /^[\d.,-]*([^\d.,-])[\d.,-]*(?:\1[\d.,-]*)*$/;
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

export function hasMixedCurrencies(displayTexts: readonly (string | undefined)[]): boolean {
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

/** Adds each row's entry of a Currency column to its displayed amount, if the entries differ. */
export function appendCurrencies(
  columnName: string,
  { values, displayTexts }: ColumnBuffer,
  rowCurrencies: readonly string[],
): void {
  if (
    rowCurrencies.length === 0 ||
    !isAmountHeader(columnName) ||
    findCurrencies(rowCurrencies).length < 2 ||
    findCurrencies(displayTexts).length > 0
  ) {
    return;
  }
  values.forEach((value, rowIndex) => {
    if (typeof value === 'number' && rowCurrencies[rowIndex]) {
      displayTexts[rowIndex] = `${displayTexts[rowIndex] ?? value} ${rowCurrencies[rowIndex]}`;
    }
  });
}
