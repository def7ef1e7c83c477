import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ColumnBadge } from '@/components/editor/column-badge';
import { ColumnSheet } from '@/components/editor/column-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { MAX_RULE_COUNT } from '@/engine/configuration-limits';
import { useEditorTable } from '@/hooks/use-editor';
import { moveItem } from '@/stores/editor-store';

interface RuleListProps<Rule> {
  readonly kind: 'filters' | 'sorts' | 'formats';
  readonly rules: readonly Rule[];
  readonly onChange: (rules: Rule[]) => void;
  /** Shown beside the add button. */
  readonly summary?: string;
  /** Shown below the list. */
  readonly note?: string;
  readonly createRule: (columnName: string) => Rule;
  /** Returns the words that follow the rule's column. */
  readonly describeRule: (rule: Rule) => string;
  readonly renderMarker?: (rule: Rule) => ReactNode;
  readonly renderForm: (rule: Rule, onSubmit: (rule: Rule) => void) => ReactNode;
}

/** A section of rules. Adding one asks for its column, and then opens its form. */
export function RuleList<Rule extends { id: string; column: string }>({
  kind,
  rules,
  onChange,
  summary,
  note,
  createRule,
  describeRule,
  renderMarker,
  renderForm,
}: RuleListProps<Rule>): ReactElement {
  const { t } = useTranslation('editor');
  const table = useEditorTable();
  const [isAdding, setIsAdding] = useState(false);
  const [editedRule, setEditedRule] = useState<Rule | null>(null);
  const isOrdered = kind !== 'filters';
  const isFull = rules.length >= MAX_RULE_COUNT;

  function saveRule(savedRule: Rule): void {
    setEditedRule(null);
    onChange(
      rules.some(({ id }) => id === savedRule.id)
        ? rules.map((rule) => (rule.id === savedRule.id ? savedRule : rule))
        : [...rules, savedRule],
    );
  }

  function renderRule(rule: Rule, index: number): ReactElement {
    const description = describeRule(rule);
    const labelValues = { rule: `${rule.column} ${description}` };
    return (
      <View key={rule.id} className="flex-row items-center pr-1">
        <Pressable
          role="button"
          onPress={() => setEditedRule(rule)}
          className="min-h-[50px] flex-1 flex-row flex-wrap content-center items-center gap-1.5 py-2 pl-3.5 active:opacity-60"
        >
          {renderMarker?.(rule)}
          <ColumnBadge table={table} name={rule.column} />
          <Text numberOfLines={2} className="shrink">
            {description}
          </Text>
        </Pressable>
        {isOrdered && index > 0 && (
          <IconButton
            icon="move-up"
            label={t('rules.moveUp', labelValues)}
            color="textMuted"
            size={20}
            onPress={() => onChange(moveItem(rules, rule, -1))}
          />
        )}
        <IconButton
          icon="remove-circle-outline"
          label={t('rules.remove', labelValues)}
          color="textMuted"
          size={22}
          onPress={() => onChange(rules.filter(({ id }) => id !== rule.id))}
        />
      </View>
    );
  }

  return (
    <>
      <SectionLabel>{t(`${kind}.section`)}</SectionLabel>
      <ListGroup>
        {rules.map(renderRule)}
        <ListRow
          variant="action"
          icon="add"
          title={t(`${kind}.add`)}
          subtitle={isFull ? t('rules.limit', { max: MAX_RULE_COUNT }) : undefined}
          value={summary}
          isDisabled={isFull}
          onPress={() => setIsAdding(true)}
        />
      </ListGroup>
      {note !== undefined && (
        <Text variant="caption" color="textMuted" className="mt-2 px-1">
          {note}
        </Text>
      )}
      <ColumnSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title={t('columns.choose')}
        table={table}
        value={null}
        onSelect={(columnName) => setEditedRule(createRule(columnName))}
      />
      <Sheet
        isOpen={editedRule !== null}
        onClose={() => setEditedRule(null)}
        title={t(`${kind}.title`)}
      >
        {editedRule && renderForm(editedRule, saveRule)}
      </Sheet>
    </>
  );
}
