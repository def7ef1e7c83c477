import type { TFunction } from 'i18next';

import type { FilterRule, Operator } from '@/engine/configuration';
import { formatCalendarDay } from '@/engine/scene/date-format';
import { getCalendarDay } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import type { Column, Table } from '@/engine/table/table';
import { formatOperand, getOperandKind } from '@/engine/views/operands';

/** A missing column is treated as text, so that its rule can still be read and edited. */
export function getRuleColumn(table: Table, name: string): Column {
  return findColumn(table.columns, name) ?? { name, type: 'text' };
}

export function getOperatorLabel(t: TFunction<'editor'>, op: Operator, column: Column): string {
  const comparesDates = column.type === 'date' && (op === 'gt' || op === 'lt');
  return comparesDates ? t(`rules.dateOperators.${op}`) : t(`rules.operators.${op}`);
}

/** Returns the words that follow the column's name, such as "is after 9 Jan 2027". */
export function describeCondition(
  t: TFunction<'editor'>,
  rule: FilterRule,
  table: Table,
  locale: string,
): string {
  const column = getRuleColumn(table, rule.column);
  const operator = getOperatorLabel(t, rule.op, column);
  const kind = getOperandKind(rule.op, column);
  if (kind === null) {
    return operator;
  }
  if (kind === 'dayCount') {
    return t('rules.withinDays', { count: Number(rule.value) });
  }
  const day = kind === 'date' ? getCalendarDay(rule.value) : null;
  const value = day
    ? formatCalendarDay(day, 'dayMonthYear', locale)
    : formatOperand(rule.value, rule.op, column, locale);
  return t('rules.withValue', { operator, value });
}
