import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorDot } from '@/components/editor/color-swatch';
import { ConditionForm } from '@/components/editor/condition-form';
import { describeCondition, getRuleColumn } from '@/components/editor/condition-text';
import { FormatForm } from '@/components/editor/format-form';
import { RuleList } from '@/components/editor/rule-list';
import { SortForm } from '@/components/editor/sort-form';
import type { FilterRule, SortRule } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import { RULE_COLORS } from '@/engine/templates/rule-colors';
import { getOperators } from '@/engine/views/operators';
import { useEditor, useEditorActions, useEditorTable, useEditorView } from '@/hooks/use-editor';
import { type RowSelection, useRowCountText } from '@/hooks/use-editor-row-count';
import { useLocale } from '@/hooks/use-locale';

function useRowSelection(): RowSelection {
  const { filters, recurrence } = useEditorView();
  return { filters, recurrence, table: useEditorTable(), now: useEditor((state) => state.now) };
}

function createCondition(table: Table, column: string): FilterRule {
  const [op] = getOperators(getRuleColumn(table, column).type);
  return { id: randomUUID(), column, op, value: null };
}

export function FiltersSection(): ReactElement {
  const { t } = useTranslation('editor');
  const { locale } = useLocale();
  const { updateView } = useEditorActions();
  const selection = useRowSelection();
  const rowCountText = useRowCountText(selection);
  return (
    <RuleList
      kind="filters"
      rules={selection.filters}
      onChange={(filters) => updateView({ filters })}
      summary={rowCountText}
      createRule={(column) => createCondition(selection.table, column)}
      describeRule={(rule) => describeCondition(t, rule, selection.table, locale)}
      renderForm={(rule, onSubmit) => (
        <ConditionForm rule={rule} selection={selection} onSubmit={onSubmit} />
      )}
    />
  );
}

export function SortsSection(): ReactElement {
  const { t } = useTranslation('editor');
  const view = useEditorView();
  const table = useEditorTable();
  const { updateView } = useEditorActions();
  return (
    <RuleList<SortRule>
      kind="sorts"
      rules={view.sorts}
      onChange={(sorts) => updateView({ sorts })}
      createRule={(column) => ({ id: randomUUID(), column, dir: 'asc' })}
      describeRule={({ column, dir }) =>
        t(`sorts.directions.${getRuleColumn(table, column).type}.${dir}`)
      }
      renderForm={(rule, onSubmit) => <SortForm rule={rule} table={table} onSubmit={onSubmit} />}
    />
  );
}

export function FormatsSection(): ReactElement {
  const { t } = useTranslation('editor');
  const { locale } = useLocale();
  const view = useEditorView();
  const { updateView } = useEditorActions();
  const selection = useRowSelection();
  const { table } = selection;
  return (
    <RuleList
      kind="formats"
      rules={view.formats}
      onChange={(formats) => updateView({ formats })}
      note={view.formats.length > 1 ? t('formats.order') : undefined}
      createRule={(column) => ({ ...createCondition(table, column), textColor: RULE_COLORS.red })}
      describeRule={(rule) => describeCondition(t, rule, table, locale)}
      renderMarker={(rule) => <ColorDot color={rule.textColor} />}
      renderForm={(rule, onSubmit) => (
        <FormatForm rule={rule} selection={selection} onSubmit={onSubmit} />
      )}
    />
  );
}
