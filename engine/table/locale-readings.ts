import { getNumberLocale } from '@/engine/number-locale';
import { memoizeByKey } from '@/engine/table/memoize';
import type { AssumedReading } from '@/engine/table/table';

export type DecimalReading = Extract<AssumedReading, 'decimalPoint' | 'decimalComma'>;
export type DateOrder = Extract<AssumedReading, 'dayFirst' | 'monthFirst'>;

/** Returns both readings, the locale's own first. */
export const getDecimalReadings = memoizeByKey(
  (locale: string): [DecimalReading, DecimalReading] => {
    const usesComma = new Intl.NumberFormat(getNumberLocale(locale)).format(1.5).includes(',');
    return usesComma ? ['decimalComma', 'decimalPoint'] : ['decimalPoint', 'decimalComma'];
  },
);

/** Returns both orders, the locale's own first. */
export const getDateOrders = memoizeByKey((locale: string): [DateOrder, DateOrder] => {
  const format = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'numeric' });
  const november22 = format.format(new Date(2000, 10, 22, 12));
  const isMonthFirst = november22.indexOf('11') < november22.indexOf('22');
  return isMonthFirst ? ['monthFirst', 'dayFirst'] : ['dayFirst', 'monthFirst'];
});
