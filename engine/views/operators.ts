import type { Operator } from '@/engine/configuration';
import type { ColumnType } from '@/engine/table/table';

const OPERATORS_BY_TYPE: Record<ColumnType, readonly Operator[]> = {
  text: ['eq', 'neq', 'contains', 'empty', 'notEmpty', 'gt', 'lt', 'checked', 'unchecked'],
  number: ['gt', 'lt', 'eq', 'neq', 'contains', 'empty', 'notEmpty', 'checked', 'unchecked'],
  date: [
    'today',
    'thisWeek',
    'nextWeek',
    'thisMonth',
    'lastMonth',
    'beforeToday',
    'onOrBeforeToday',
    'withinNextDays',
    'eq',
    'neq',
    'gt',
    'lt',
    'empty',
    'notEmpty',
  ],
  boolean: ['unchecked', 'checked', 'eq', 'neq', 'empty', 'notEmpty'],
  image: ['notEmpty', 'empty'],
};

const VALUE_OPERATORS: readonly Operator[] = [
  'eq',
  'neq',
  'contains',
  'gt',
  'lt',
  'withinNextDays',
];

/**
 * Returns the operators that suit a column, the default first. Text and number columns offer the
 * checkbox operators because a column of 1 and 0, or one that is still blank, can be a checkbox.
 * On a number column, `contains` reads the displayed text, so it can select one currency.
 */
export function getOperators(columnType: ColumnType): readonly Operator[] {
  return OPERATORS_BY_TYPE[columnType];
}

export function needsValue(op: Operator): boolean {
  return VALUE_OPERATORS.includes(op);
}
