import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { View } from '@/engine/configuration';
import { filterRows } from '@/engine/pipeline/filter-rows';
import { applyRecurrence } from '@/engine/pipeline/recurrence';
import type { Table } from '@/engine/table/table';
import { useLocale } from '@/hooks/use-locale';

export interface RowSelection extends Pick<View, 'filters' | 'recurrence'> {
  readonly table: Table;
  readonly now: Date;
}

/** Returns text such as "7 of 42 rows". */
export function useRowCountText({ table, filters, recurrence, now }: RowSelection): string {
  const { t } = useTranslation('editor');
  const { locale } = useLocale();
  const matchCount = useMemo(() => {
    const rows = applyRecurrence(table, recurrence, { now, locale });
    return filterRows({ ...table, rows }, filters, { now, locale }).length;
  }, [filters, locale, now, recurrence, table]);
  return t('rules.rowCount', { matchCount, count: table.rows.length });
}
