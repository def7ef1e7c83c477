import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSourcePath } from '@/components/project-detail/source-path';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ProviderIcon } from '@/components/ui/provider-icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { Project } from '@/engine/configuration';
import { useFetchTime } from '@/hooks/use-fetch-time';
import { type ProjectRefresh, useRefreshStatus } from '@/hooks/use-refresh';

export interface SourceProps {
  readonly project: Project;
  readonly refresh: ProjectRefresh;
}

interface SourceCardProps extends SourceProps {
  /** Unlike `refresh.isRefreshing`, also true during the automatic first fetch. */
  readonly isRefreshing: boolean;
}

export function SourceCard({ project, refresh, isRefreshing }: SourceCardProps): ReactElement {
  const { t } = useTranslation('projects', { keyPrefix: 'source' });
  const { data: status } = useRefreshStatus(project.id);
  const fetchTime = useFetchTime(status?.fetchedAt ?? null, 'long');
  const { canCancel, fetchedRowCount } = refresh;

  const summary = fetchTime
    ? `${t('rowCount', { count: status?.rowCount ?? 0 })} · ${t('updated', { time: fetchTime })}`
    : status && t('notLoaded');
  const progress =
    fetchedRowCount > 0 ? t('progress', { count: fetchedRowCount }) : t('refreshing');

  return (
    <Card className="flex-row items-center py-3 pl-3.5 pr-1">
      <View className="w-10 items-center">
        {isRefreshing ? <Spinner /> : <ProviderIcon provider={project.provider} />}
      </View>
      <View className="flex-1 pl-2.5">
        <Text variant="headline" numberOfLines={2}>
          {formatSourcePath(project) || t('untitled')}
        </Text>
        <Text aria-live="polite" variant="caption" color="textMuted" className="min-h-[18px]">
          {isRefreshing ? progress : summary}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="update" size={14} />
          <Text variant="caption" color="textMuted" className="shrink">
            {t(`intervals.${project.reloadMinutes}`)}
          </Text>
        </View>
      </View>
      <View className="w-11">
        {!isRefreshing && (
          <IconButton icon="refresh" label={t('refresh')} onPress={refresh.refresh} />
        )}
        {isRefreshing && canCancel && (
          <IconButton icon="close" label={t('cancel')} onPress={refresh.cancel} />
        )}
      </View>
    </Card>
  );
}
