import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColumnRow } from '@/components/editor/column-row';
import { getOperatorLabel, getRuleColumn } from '@/components/editor/condition-text';
import { OperandField } from '@/components/editor/operand-field';
import { OptionRow } from '@/components/editor/option-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { FilterRule } from '@/engine/configuration';
import { formatOperand, getOperandKind, parseOperand } from '@/engine/views/operands';
import { getOperators } from '@/engine/views/operators';
import { type RowSelection, useRowCountText } from '@/hooks/use-editor-row-count';
import { useIsKeyboardOpen } from '@/hooks/use-is-keyboard-open';
import { useLocale } from '@/hooks/use-locale';

export interface ConditionFormProps<Rule> {
  readonly rule: Rule;
  /** The view's rows, among which the form counts those that match. */
  readonly selection: RowSelection;
  readonly onSubmit: (rule: Rule) => void;
  /** Further fields. */
  readonly children?: ReactNode;
}

export function ConditionForm({
  rule,
  selection,
  onSubmit,
  children,
}: ConditionFormProps<FilterRule>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { locale } = useLocale();
  // Above a small phone's keyboard there is room only for the operator, the field and suggestions.
  const isKeyboardOpen = useIsKeyboardOpen();
  const { table, now } = selection;
  const [columnName, setColumnName] = useState(rule.column);
  const column = useMemo(() => getRuleColumn(table, columnName), [columnName, table]);
  const [op, setOp] = useState(rule.op);
  const [text, setText] = useState(() => formatOperand(rule.value, op, column, locale));
  const [isSubmitted, setIsSubmitted] = useState(false);

  const operandKind = getOperandKind(op, column);
  const operand = parseOperand(text, op, column, locale);
  const isValid = operandKind === null || operand !== null;
  const editedRule = { id: rule.id, column: columnName, op, value: operand };
  const otherFilters = selection.filters.filter(({ id }) => id !== rule.id);
  const rowCountText = useRowCountText({
    ...selection,
    filters: isValid ? [...otherFilters, editedRule] : otherFilters,
  });
  // The column's type can have changed at the source since the rule was made.
  const operators = new Set([...getOperators(column.type), op]);

  function selectColumn(name: string): void {
    const nextOperators = getOperators(getRuleColumn(table, name).type);
    setColumnName(name);
    setOp(nextOperators.includes(op) ? op : nextOperators[0]);
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (isValid) {
      onSubmit(editedRule);
    }
  }

  return (
    <>
      <Card>
        {/* Unmounting the row would close its sheet, whose search field also opens the keyboard. */}
        <View
          className="border-b border-border"
          style={{ display: isKeyboardOpen ? 'none' : 'flex' }}
        >
          <ColumnRow
            title={t('columns.label')}
            table={table}
            value={columnName}
            onSelect={selectColumn}
          />
        </View>
        <OptionRow
          title={t('rules.condition')}
          options={Array.from(operators, (value) => ({
            value,
            label: getOperatorLabel(t, value, column),
          }))}
          value={op}
          onSelect={setOp}
        />
      </Card>
      {operandKind !== null && (
        <OperandField
          table={table}
          column={column}
          kind={operandKind}
          now={now}
          text={text}
          operand={operand}
          showsError={isSubmitted && !isValid}
          onChangeText={setText}
        />
      )}
      {children}
      <Text aria-live="polite" variant="label" color="textMuted" className="-mb-1 text-center">
        {rowCountText}
      </Text>
      <Button label={t('common:done')} onPress={submitForm} />
    </>
  );
}
