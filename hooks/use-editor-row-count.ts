import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_VIEW, type View } from '@/engine/configuration';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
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
    const rules = { ...DEFAULT_VIEW, filters, recurrence };
    return runPipeline(table, rules, { now, locale }).filteredRowCount;
  }, [filters, locale, now, recurrence, table]);
  return t('rules.rowCount', { matchCount, count: table.rows.length });
}
