import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COLUMN_ICONS } from '@/components/editor/column-badge';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { isChecked } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import { foldAccents } from '@/engine/table/fold-text';
import type { ColumnType, Table } from '@/engine/table/table';
import { getSampleTexts } from '@/engine/views/column-values';

const MIN_SEARCHABLE_COLUMN_COUNT = 12;
const MAX_SAMPLE_LENGTH = 40;

export interface ColumnListProps {
  readonly table: Table;
  readonly value: string | null;
  readonly onSelect: (columnName: string) => void;
  /** Adds a "None" option. */
  readonly onClear?: () => void;
}

interface ColumnSheetProps extends ColumnListProps, Omit<SheetProps, 'children'> {
  /** Shown above the columns. */
  readonly children?: ReactNode;
}

function abbreviateSample(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_SAMPLE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_SAMPLE_LENGTH).join('') + ellipsis;
}

export function ColumnSheet({
  isOpen,
  onClose,
  title,
  children,
  ...listProps
}: ColumnSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {children}
      <ColumnList {...listProps} onClose={onClose} />
    </Sheet>
  );
}

function ColumnList({
  table,
  value,
  onSelect,
  onClear,
  onClose,
}: ColumnListProps & Pick<SheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation(['editor', 'widget']);
  const [searchText, setSearchText] = useState('');
  const selectedName = value === null ? null : findColumn(table.columns, value)?.name;
  const columns = useMemo(
    () =>
      table.columns.map((column) => ({
        ...column,
        samples: getSampleTexts(table, column.name, 1).map(abbreviateSample),
      })),
    [table],
  );
  const matchingColumns = columns.filter(({ name }) =>
    foldAccents(name).includes(foldAccents(searchText)),
  );

  function describeColumn(type: ColumnType, samples: readonly string[]): string {
    const texts =
      type === 'boolean'
        ? samples.map((text) => t(isChecked(text) ? 'widget:yes' : 'widget:no'))
        : samples;
    return [t(`columns.types.${type}`), ...texts].join(' · ');
  }

  function getOptionProps(isSelected: boolean, select: () => void): Partial<ListRowProps> {
    return {
      role: 'radio',
      'aria-checked': isSelected,
      hasChevron: false,
      trailing: isSelected && <Icon name="check" color="primary" />,
      onPress: () => {
        playSelectionHaptic();
        onClose();
        select();
      },
    };
  }

  return (
    <>
      {columns.length >= MIN_SEARCHABLE_COLUMN_COUNT && (
        <SearchField label={t('columns.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matchingColumns.length === 0 ? (
        <Text color="textMuted" className="text-center">
          {t('columns.noMatch')}
        </Text>
      ) : (
        <ListGroup>
          {onClear && (
            <ListRow icon="block" title={t('none')} {...getOptionProps(value === null, onClear)} />
          )}
          {matchingColumns.map(({ name, type, samples }) => (
            <ListRow
              key={name}
              icon={COLUMN_ICONS[type]}
              title={name}
              subtitle={describeColumn(type, samples)}
              {...getOptionProps(name === selectedName, () => onSelect(name))}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
