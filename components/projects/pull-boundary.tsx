import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { useIsOnline } from '@/hooks/use-is-online';
import { useProjectsPull } from '@/hooks/use-projects';

interface PullBoundaryProps {
  /** The query on the device's cache that found nothing. */
  readonly query: UseQueryResult;
  readonly skeleton: ReactElement;
  readonly offlineMessage: string;
  readonly children: ReactElement;
}

/** An empty cache proves nothing, so this renders `children` only once the server has answered. */
export function PullBoundary({
  query,
  skeleton,
  offlineMessage,
  children,
}: PullBoundaryProps): ReactElement {
  const { t } = useTranslation('projects');
  const isOnline = useIsOnline();
  const pull = useProjectsPull();

  if (query.isError) {
    return <ErrorState title={t('loadFailed')} error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return skeleton;
  }
  if (pull.data !== undefined) {
    return children;
  }
  if (!isOnline) {
    return <EmptyState icon="cloud-off" title={t('offline.title')} message={offlineMessage} />;
  }
  return pull.isError ? (
    <ErrorState title={t('loadFailed')} error={pull.error} onRetry={pull.refetch} />
  ) : (
    skeleton
  );
}
