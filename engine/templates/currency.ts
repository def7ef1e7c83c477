export interface Currency {
  /** An ISO 4217 code. */
  readonly code: string;
  readonly symbol: string;
  /** Whether the symbol follows the amount, as in "12,50 €". */
  readonly isSuffix?: boolean;
}

/** Positions `symbol` as `locale` does. Hermes has no `formatToParts` to ask. */
export function createCurrency(code: string, symbol: string, locale: string): Currency {
  const amountText = new Intl.NumberFormat(locale, { style: 'currency', currency: code }).format(1);
  return { code, symbol, isSuffix: amountText.startsWith('1') };
}

export function getCurrencyAffixes({ symbol, isSuffix }: Currency): {
  prefix: string;
  suffix: string;
} {
  return isSuffix ? { prefix: '', suffix: ` ${symbol}` } : { prefix: symbol, suffix: '' };
}
