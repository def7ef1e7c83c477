import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRowForm } from '@/components/add-row/add-row-form';
import { SourceErrorState } from '@/components/new-project/source-error-state';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/widget-detail/empty-rows';
import type { Project } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import { useCompleteSnapshot } from '@/hooks/use-complete-snapshot';
import { useRefreshStatus } from '@/hooks/use-refresh';
import { createFailureError } from '@/services/sync/refresh-status';

/** Shows the form once every column of the source is known. */
export function AddRow({ project }: { readonly project: Project }): ReactElement {
  const { t } = useTranslation('widget-detail', { keyPrefix: 'addRow.noColumns' });
  const {
    snapshot,
    error: refreshError,
    refresh,
    isRefreshing,
  } = useCompleteSnapshot(project, 'full');
  // A refresh that another screen had already started reports its failure only as `cause`.
  const cause = useRefreshStatus(project.id).data?.cause;
  const error = refreshError ?? (cause && !isRefreshing ? createFailureError(cause) : null);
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
        <EmptyState icon="edit-off" title={t('title')} message={t('message')} />
      </ScreenScrollView>
    );
  }
  if (error === null) {
    return <RowsSkeleton />;
  }
  return (
    <ScreenScrollView>
      <SourceErrorState provider={project.provider} error={error} onRetry={refresh} />
    </ScreenScrollView>
  );
}
