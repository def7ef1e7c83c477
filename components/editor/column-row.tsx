import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnBadge } from '@/components/editor/column-badge';
import { type ColumnListProps, ColumnSheet } from '@/components/editor/column-sheet';
import { ListRow } from '@/components/ui/list-row';

interface ColumnRowProps extends ColumnListProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Shown in the sheet, above the columns. */
  readonly children?: ReactNode;
}

/** A row that shows a column and opens the column picker. */
export function ColumnRow({ subtitle, ...sheetProps }: ColumnRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const { title, table, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={value === null ? t('none') : undefined}
        trailing={value !== null && <ColumnBadge table={table} name={value} />}
        onPress={() => setIsOpen(true)}
      />
      <ColumnSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
