import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRowForm } from '@/components/add-row/add-row-form';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/widget-detail/empty-rows';
import { SourceErrorNotice } from '@/components/widget-detail/source-error-notice';
import type { Project } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import { useCompleteSnapshot } from '@/hooks/use-complete-snapshot';

/** Shows the form once every column of the source is known. */
export function AddRow({ project }: { readonly project: Project }): ReactElement {
  const { t } = useTranslation(['widget-detail', 'editor']);
  const { snapshot, error, refresh, isRefreshing } = useCompleteSnapshot(project, 'full');
  // The form keeps its first table, so that no refresh can move or drop typed text.
  const [table, setTable] = useState<Table | null>(null);
  if (table === null && snapshot !== null) {
    setTable(snapshot.table);
  }

  if (table?.columns.some((column) => !column.isComputed)) {
    return <AddRowForm project={project} table={table} />;
  }
  if (table !== null) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="edit-off"
          title={t('addRow.noColumns.title')}
          message={t('addRow.noColumns.message')}
        />
      </ScreenScrollView>
    );
  }
  if (error === null) {
    return <RowsSkeleton />;
  }
  return (
    <ScreenScrollView contentContainerClassName="pt-4">
      <SourceErrorNotice
        provider={project.provider}
        title={t('editor:source.failedTitle')}
        error={error}
        onRetry={refresh}
        isRetrying={isRefreshing}
      />
    </ScreenScrollView>
  );
}
