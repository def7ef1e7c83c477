import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ProviderIcon } from '@/components/ui/provider-icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { Project } from '@/engine/configuration';
import { useFetchTime } from '@/hooks/use-fetch-time';
import { type ProjectRefresh, useRefreshStatus } from '@/hooks/use-refresh';
import { useIsRefreshingDueProjects } from '@/hooks/use-refresh-on-foreground';

export interface SourceProps {
  readonly project: Project;
  readonly refresh: ProjectRefresh;
}

/** A Notion database and its only data source have the same name, which is shown once. */
function formatSourcePath({ sourceName, sheetName, tableName }: Project): string {
  return [...new Set([sourceName, sheetName ?? tableName])].filter(Boolean).join(' › ');
}

export function SourceCard({ project, refresh }: SourceProps): ReactElement {
  const { t } = useTranslation('projects', { keyPrefix: 'source' });
  const { data: status } = useRefreshStatus(project.id);
  const fetchTime = useFetchTime(status?.fetchedAt ?? null, 'long');
  const isRefreshingDueProjects = useIsRefreshingDueProjects();
  const awaitsFirstFetch = status?.status === 'ok' && status.fetchedAt === null;
  const isRefreshing = refresh.isRefreshing || (awaitsFirstFetch && isRefreshingDueProjects);
  const { canCancel, fetchedRowCount } = refresh;

  const snapshotTexts = fetchTime
    ? [t('rowCount', { count: status?.rowCount ?? 0 }), t('updated', { time: fetchTime })]
    : [status && t('notLoaded')];
  const summary = [...snapshotTexts, t(`intervals.${project.reloadMinutes}`)]
    .filter(Boolean)
    .join(' · ');
  const progress =
    fetchedRowCount > 0 ? t('progress', { count: fetchedRowCount }) : t('refreshing');

  return (
    <Card className="flex-row items-center py-3 pl-3.5 pr-1">
      <ProviderIcon provider={project.provider} />
      <View className="flex-1 pl-2.5">
        <Text variant="headline" numberOfLines={2}>
          {formatSourcePath(project) || t('untitled')}
        </Text>
        <Text aria-live="polite" variant="caption" color="textMuted">
          {isRefreshing ? progress : summary}
        </Text>
      </View>
      {isRefreshing ? (
        <View className="w-11 items-center">
          <Spinner />
        </View>
      ) : (
        <IconButton icon="refresh" label={t('refresh')} onPress={refresh.refresh} />
      )}
      {canCancel && <IconButton icon="close" label={t('cancel')} onPress={refresh.cancel} />}
    </Card>
  );
}
