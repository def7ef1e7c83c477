import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';

import { SaveNotices } from '@/components/project-detail/save-notices';
import { SourceCard } from '@/components/project-detail/source-card';
import { SourceNotices } from '@/components/project-detail/source-notices';
import { WidgetCard } from '@/components/project-detail/widget-card';
import { PeopleSection } from '@/components/sharing/people-section';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import type { Project } from '@/engine/configuration';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRefreshProject, useRefreshStatus } from '@/hooks/use-refresh';
import { useIsRefreshingDueProjects } from '@/hooks/use-refresh-on-foreground';
import { useWidgetGate } from '@/hooks/use-widget-gate';

// Each mounted widget runs its pipeline, so fewer are mounted than by default.
const INITIAL_WIDGET_COUNT = 3;
const RENDERED_SCREEN_COUNT = 5;
/** The scroll offset at which the first line of the large title has left the screen. */
const TITLE_HIDDEN_OFFSET = 36;

interface ProjectContentProps {
  readonly project: Project;
  readonly onTitleVisibilityChange: (isVisible: boolean) => void;
}

export function ProjectContent({
  project,
  onTitleVisibilityChange,
}: ProjectContentProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useAppNavigation();
  const refresh = useRefreshProject(project.id);
  const { data: status } = useRefreshStatus(project.id);
  const isRefreshingDueProjects = useIsRefreshingDueProjects();
  const refreshProps = usePullToRefresh([project.id]);
  const runWidgetAddition = useWidgetGate(project);
  const canEdit = project.role !== 'viewer';
  const lacksSnapshot = status?.fetchedAt === null;
  const awaitsFirstFetch = lacksSnapshot && status.status === 'ok';
  const isRefreshing = refresh.isRefreshing || (awaitsFirstFetch && isRefreshingDueProjects);

  function startWidget(): void {
    runWidgetAddition(() => navigation.navigate('WidgetEditor', { projectId: project.id }));
  }

  return (
    <FlatList
      testID="widget-list"
      data={project.widgets}
      renderItem={({ item }) => (
        <WidgetCard
          project={project}
          widget={item}
          isRefreshing={isRefreshing}
          onRefresh={refresh.refresh}
        />
      )}
      ListHeaderComponent={
        <>
          <View className="gap-2.5">
            <Text role="heading" variant="largeTitle" numberOfLines={3}>
              {project.name}
            </Text>
            <SourceCard project={project} refresh={refresh} isRefreshing={isRefreshing} />
            <OfflineNotice
              message={t(lacksSnapshot ? 'common:offlineWithoutData' : 'offline.cached')}
            />
            <SaveNotices project={project} />
            <SourceNotices project={project} refresh={refresh} />
          </View>
          <SectionLabel>{t('widgets.section')}</SectionLabel>
        </>
      }
      ListEmptyComponent={
        <Card className="mb-3 items-center gap-2 px-6 py-8">
          <Icon name="widgets" size={32} />
          <Text color="textMuted" className="text-center">
            {t(canEdit ? 'widgets.empty' : 'widgets.emptyForViewer')}
          </Text>
        </Card>
      }
      ListFooterComponent={
        <>
          {canEdit ? (
            <Button
              label={t('widgets.new')}
              icon="add"
              variant={project.widgets.length === 0 ? 'filled' : 'tonal'}
              onPress={startWidget}
            />
          ) : (
            <Notice icon="visibility" message={t('readOnly')} />
          )}
          <PeopleSection project={project} />
        </>
      }
      initialNumToRender={INITIAL_WIDGET_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      onScroll={({ nativeEvent }) =>
        onTitleVisibilityChange(nativeEvent.contentOffset.y < TITLE_HIDDEN_OFFSET)
      }
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerClassName="px-4 pb-6"
    />
  );
}
