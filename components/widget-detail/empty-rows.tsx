import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import type { ViewRows } from '@/hooks/use-view-rows';

const ICONS_BY_REASON = {
  noData: 'cloud-download',
  noRows: 'playlist-add',
  filtered: 'done-all',
  missingColumn: 'error-outline',
  noMatches: 'search-off',
} as const;

const SKELETON_ROW_COUNT = 4;

function getEmptyReason(rows: ViewRows | null): keyof typeof ICONS_BY_REASON {
  if (rows === null) {
    return 'noData';
  }
  if (rows.result.missingFilterColumn !== null) {
    return 'missingColumn';
  }
  if (rows.result.rows.length > 0) {
    return 'noMatches';
  }
  return rows.table.rows.length === 0 ? 'noRows' : 'filtered';
}

interface EmptyRowsProps {
  readonly rows: ViewRows | null;
  /** Absent for a viewer. */
  readonly onEdit?: () => void;
}

export function EmptyRows({ rows, onEdit }: EmptyRowsProps): ReactElement {
  const { t } = useTranslation(['widget-detail', 'editor']);
  const reason = getEmptyReason(rows);
  return (
    <EmptyState
      icon={ICONS_BY_REASON[reason]}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`, { column: rows?.result.missingFilterColumn })}
    >
      {reason === 'missingColumn' && onEdit && (
        <Button label={t('editor:missingColumns.fix')} variant="tonal" onPress={onEdit} />
      )}
    </EmptyState>
  );
}

export function RowsSkeleton(): ReactElement {
  return (
    <View className="gap-3 p-4">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-[54px]" />
      ))}
    </View>
  );
}
