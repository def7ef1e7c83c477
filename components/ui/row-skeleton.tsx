import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';

/** The placeholder of a row with an icon, a title and a subtitle. */
export function RowSkeleton({ className }: { readonly className?: string }): ReactElement {
  return (
    <View className={clsx('flex-row items-center gap-2.5 px-3.5 py-3', className)}>
      <Skeleton className="h-10 w-10" />
      <View aria-hidden className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-3 w-1/3" />
      </View>
    </View>
  );
}
