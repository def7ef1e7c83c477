import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { findColumn } from '@/engine/table/columns';
import type { ColumnType, Table } from '@/engine/table/table';

export const COLUMN_ICONS: Record<ColumnType, IconName> = {
  text: 'text-fields',
  number: 'numbers',
  date: 'event',
  boolean: 'check-box',
  image: 'image',
};

interface ColumnBadgeProps {
  readonly table: Table;
  readonly name: string;
}

export function ColumnBadge({ table, name }: ColumnBadgeProps): ReactElement {
  const { t } = useTranslation('editor');
  const column = findColumn(table.columns, name);
  return column ? (
    <Badge icon={COLUMN_ICONS[column.type]} label={column.name} />
  ) : (
    <Badge
      tone="danger"
      icon="error"
      label={t('columns.missing', { name })}
      numberOfLines={4}
      className="my-1.5 py-1"
    />
  );
}
