import type { NumberStyle } from '@/services/sources/database/database-cells';

const GROUPED_FORMAT_NAME = 'number_with_commas';

/** `formatName` is Notion's `number.format`. */
export const NOTION_CURRENCIES = [
  { code: 'AED', formatName: 'dirham', symbol: 'AED ', decimalCount: 2 },
  { code: 'ARS', formatName: 'argentine_peso', symbol: '$', decimalCount: 2 },
  { code: 'AUD', formatName: 'australian_dollar', symbol: '$', decimalCount: 2 },
  { code: 'BRL', formatName: 'real', symbol: 'R$', decimalCount: 2 },
  { code: 'CAD', formatName: 'canadian_dollar', symbol: '$', decimalCount: 2 },
  { code: 'CHF', formatName: 'franc', symbol: 'CHF ', decimalCount: 2 },
  { code: 'CLP', formatName: 'chilean_peso', symbol: '$', decimalCount: 0 },
  { code: 'CNY', formatName: 'yuan', symbol: '¥', decimalCount: 2 },
  { code: 'COP', formatName: 'colombian_peso', symbol: '$', decimalCount: 2 },
  { code: 'CZK', formatName: 'koruna', symbol: 'Kč ', decimalCount: 2 },
  { code: 'DKK', formatName: 'danish_krone', symbol: 'kr ', decimalCount: 2 },
  { code: 'EUR', formatName: 'euro', symbol: '€', decimalCount: 2 },
  { code: 'GBP', formatName: 'pound', symbol: '£', decimalCount: 2 },
  { code: 'HKD', formatName: 'hong_kong_dollar', symbol: '$', decimalCount: 2 },
  { code: 'HUF', formatName: 'forint', symbol: 'Ft ', decimalCount: 2 },
  { code: 'IDR', formatName: 'rupiah', symbol: 'Rp ', decimalCount: 2 },
  { code: 'ILS', formatName: 'shekel', symbol: '₪', decimalCount: 2 },
  { code: 'INR', formatName: 'rupee', symbol: '₹', decimalCount: 2 },
  { code: 'JPY', formatName: 'yen', symbol: '¥', decimalCount: 0 },
  { code: 'KRW', formatName: 'won', symbol: '₩', decimalCount: 0 },
  { code: 'MXN', formatName: 'mexican_peso', symbol: '$', decimalCount: 2 },
  { code: 'MYR', formatName: 'ringgit', symbol: 'RM ', decimalCount: 2 },
  { code: 'NOK', formatName: 'norwegian_krone', symbol: 'kr ', decimalCount: 2 },
  { code: 'NZD', formatName: 'new_zealand_dollar', symbol: '$', decimalCount: 2 },
  { code: 'PEN', formatName: 'peruvian_sol', symbol: 'S/ ', decimalCount: 2 },
  { code: 'PHP', formatName: 'philippine_peso', symbol: '₱', decimalCount: 2 },
  { code: 'PLN', formatName: 'zloty', symbol: 'zł ', decimalCount: 2 },
  { code: 'RON', formatName: 'leu', symbol: 'lei ', decimalCount: 2 },
  { code: 'RUB', formatName: 'ruble', symbol: '₽', decimalCount: 2 },
  { code: 'SAR', formatName: 'riyal', symbol: 'SAR ', decimalCount: 2 },
  { code: 'SEK', formatName: 'krona', symbol: 'kr ', decimalCount: 2 },
  { code: 'SGD', formatName: 'singapore_dollar', symbol: '$', decimalCount: 2 },
  { code: 'THB', formatName: 'baht', symbol: '฿', decimalCount: 2 },
  { code: 'TRY', formatName: 'lira', symbol: '₺', decimalCount: 2 },
  { code: 'TWD', formatName: 'new_taiwan_dollar', symbol: '$', decimalCount: 2 },
  { code: 'USD', formatName: 'dollar', symbol: '$', decimalCount: 2 },
  { code: 'UYU', formatName: 'uruguayan_peso', symbol: '$', decimalCount: 2 },
  { code: 'ZAR', formatName: 'rand', symbol: 'R ', decimalCount: 2 },
];

/** A currency that Notion lacks gets a plain grouped number. */
export function getCurrencyFormatName(currencyCode: string): string {
  return (
    NOTION_CURRENCIES.find(({ code }) => code === currencyCode)?.formatName ?? GROUPED_FORMAT_NAME
  );
}

export function getNumberStyle(formatName: string | undefined): NumberStyle | undefined {
  if (formatName === 'percent' || formatName === GROUPED_FORMAT_NAME) {
    return { isPercent: formatName === 'percent' };
  }
  return NOTION_CURRENCIES.find((currency) => currency.formatName === formatName);
}
