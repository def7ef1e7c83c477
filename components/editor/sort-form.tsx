import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnRow } from '@/components/editor/column-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { SortRule } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';

const DIRECTIONS = ['asc', 'desc'] as const;

interface SortFormProps {
  readonly rule: SortRule;
  readonly table: Table;
  readonly onSubmit: (rule: SortRule) => void;
}

export function SortForm({ rule: initialRule, table, onSubmit }: SortFormProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const [rule, setRule] = useState(initialRule);
  return (
    <>
      <Card>
        <ColumnRow
          title={t('columns.label')}
          table={table}
          value={rule.column}
          onSelect={(column) => setRule({ ...rule, column })}
        />
      </Card>
      <SegmentedControl
        label={t('sorts.order')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
        value={rule.dir}
        onChange={(dir) => setRule({ ...rule, dir })}
      />
      <Button label={t('common:done')} onPress={() => onSubmit(rule)} />
    </>
  );
}
