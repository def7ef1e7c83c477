import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { SourceErrorNotice } from '@/components/widget-detail/source-error-notice';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Project } from '@/engine/configuration';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useDismissWriteRefusal, useRefreshProject, useRefreshStatus } from '@/hooks/use-refresh';
import { createFailureError } from '@/services/sync/refresh-status';

/** Explains why the rows may be out of date, and what happened to the user's toggles. */
export function StatusNotices({ project }: { readonly project: Project }): ReactElement | null {
  const { t } = useTranslation(['widget-detail', 'common', 'widget']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { data: status } = useRefreshStatus(project.id);
  const { refresh, isRefreshing } = useRefreshProject(project.id);
  const dismissRefusal = useDismissWriteRefusal(project.id);
  // Every toggle is pending while its request runs, which needs no notice.
  const isSending = useIsMutating() > 0;
  if (!status) {
    return null;
  }
  const { cause, writeRefusal, pendingWriteCount, isOwnerSnapshot } = status;
  const hasUnsentWrites = pendingWriteCount > 0 && (!isSending || !isOnline);
  const showsCause = isOnline && cause !== null && !(isOwnerSnapshot && cause === 'noAccess');
  if (isOnline && !showsCause && !hasUnsentWrites && !isOwnerSnapshot && writeRefusal === null) {
    return null;
  }

  return (
    <View className="gap-2 px-4 pt-4">
      {hasUnsentWrites ? (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={t('status.pendingWrites', { count: pendingWriteCount })}
        />
      ) : (
        <OfflineNotice
          message={t(status.fetchedAt === null ? 'common:offlineWithoutData' : 'status.offline')}
        />
      )}
      {isOwnerSnapshot && (
        <Notice
          icon="visibility"
          message={t('status.ownerSnapshot', { provider: PROVIDER_NAMES[project.provider] })}
        />
      )}
      {showsCause && (
        <SourceErrorNotice
          provider={project.provider}
          error={createFailureError(cause)}
          onRetry={refresh}
          isRetrying={isRefreshing}
        />
      )}
      {writeRefusal !== null && (
        <Notice
          tone="danger"
          title={t('widget:warnings.writeRefused')}
          message={getErrorMessage(createFailureError(writeRefusal))}
          actions={[{ label: t('common:dismiss'), onPress: () => dismissRefusal.mutate() }]}
        />
      )}
    </View>
  );
}
