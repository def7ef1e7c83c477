import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { RowSkeleton } from '@/components/ui/row-skeleton';

const SKELETON_ROW_COUNT = 4;

interface PickerRowProps extends ListRowProps {
  readonly rowIndex: number;
  readonly rowCount: number;
}

/** A row of a virtualised list. Together the rows look like one ListGroup. */
export function PickerRow({ rowIndex, rowCount, ...rowProps }: PickerRowProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-surface',
        rowIndex === 0 && 'rounded-t-card border-t',
        rowIndex === rowCount - 1 && 'rounded-b-card',
      )}
    >
      <ListRow {...rowProps} />
    </View>
  );
}

export function PickerSkeleton(): ReactElement {
  return (
    <ListGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <RowSkeleton key={index} />
      ))}
    </ListGroup>
  );
}
