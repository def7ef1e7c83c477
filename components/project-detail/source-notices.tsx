import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RefreshProblemNotice } from '@/components/project-detail/refresh-problem-notice';
import type { SourceProps } from '@/components/project-detail/source-card';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { PROVIDER_NAMES } from '@/constants/providers';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useDismissWriteRefusal, useRefreshStatus } from '@/hooks/use-refresh';
import { SourceError } from '@/services/sources/source-error';
import { createFailureError } from '@/services/sync/refresh-status';

export function SourceNotices({ project, refresh }: SourceProps): ReactElement | null {
  const { t } = useTranslation(['projects', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { data: status } = useRefreshStatus(project.id);
  const { mutate: dismissRefusal } = useDismissWriteRefusal(project.id);
  const hasDelayedWrites = useDelayedFlag((status?.pendingWriteCount ?? 0) > 0);
  if (status === undefined) {
    return null;
  }

  const { cause, pendingWriteCount, reloadsOnlyInApp, writeRefusal } = status;
  const provider = PROVIDER_NAMES[project.provider];
  const isExplainedByOfflineNotice = cause === 'unavailable' && !isOnline;
  // A source's failure is stored as `cause`. One such as a full disk cannot be.
  const unstoredError =
    refresh.error instanceof SourceError || cause === 'storage' ? null : refresh.error;
  const retryAction = {
    label: t('common:retry'),
    isLoading: refresh.isRefreshing,
    onPress: refresh.refresh,
  };

  return (
    <>
      <ErrorNotice error={unstoredError} />
      {cause !== null && !isExplainedByOfflineNotice && (
        <RefreshProblemNotice project={project} refresh={refresh} cause={cause} status={status} />
      )}
      {writeRefusal !== null && (
        <Notice
          tone="danger"
          title={t('toggles.refused')}
          message={getErrorMessage(createFailureError(writeRefusal))}
          actions={[{ label: t('common:dismiss'), onPress: dismissRefusal }]}
        />
      )}
      {hasDelayedWrites && (
        <Notice
          icon="cloud-upload"
          message={t('toggles.pending', { count: pendingWriteCount, provider })}
          actions={isOnline && cause === null ? [retryAction] : []}
        />
      )}
      {status.isUploadTooLarge && (
        <Notice
          tone="warning"
          title={t('problems.uploadTooLarge.title')}
          message={t('problems.uploadTooLarge.message', { provider })}
        />
      )}
      {reloadsOnlyInApp && <Notice icon="schedule" message={t('source.reloadsInApp')} />}
    </>
  );
}
