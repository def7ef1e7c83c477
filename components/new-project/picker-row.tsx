import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';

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
    <View className="gap-2">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-14" />
      ))}
    </View>
  );
}
