import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View, type ViewToken } from 'react-native';

import { ProjectCard } from '@/components/projects/project-card';
import { FloatingButton } from '@/components/ui/floating-button';
import { Notice } from '@/components/ui/notice';
import { OfflineNotice } from '@/components/ui/offline-notice';
import type { Project } from '@/engine/configuration';
import { canAddProject } from '@/engine/plan-limits';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMe } from '@/hooks/use-me';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useProjectsPull } from '@/hooks/use-projects';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useToastStore } from '@/stores/toast-store';

// The defaults would mount about 70 cards. These mount one screen, and then one on either side.
const INITIAL_CARD_COUNT = 4;
const RENDERED_SCREEN_COUNT = 3;

function ConnectionNotice(): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const isOnline = useIsOnline();
  const { isError, isFetching, refetch } = useProjectsPull();
  if (!isOnline || !isError) {
    return <OfflineNotice className="mb-3" />;
  }
  const retryAction = { label: t('common:retry'), isLoading: isFetching, onPress: refetch };
  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      message={t('unreachable')}
      actions={[retryAction]}
      className="mb-3"
    />
  );
}

export function ProjectList({ projects }: { readonly projects: readonly Project[] }): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const limits = useMe().data?.limits;
  const runGatedAction = usePremiumGate();
  const hasToast = useToastStore(({ toast }) => toast !== null);
  const [visibleIds, setVisibleIds] = useState<readonly string[]>([]);
  const refreshProps = usePullToRefresh(visibleIds);
  const listRef = useRef<FlatList<Project>>(null);
  useScrollToTop(listRef);

  const trackVisibleIds = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Project>[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );

  function startProject(): void {
    runGatedAction({
      feature: 'projects',
      isAllowed: limits === undefined || canAddProject(limits, projects),
      action: () => navigation.navigate('NewProject'),
    });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={projects}
        renderItem={({ item }) => (
          <View className="pb-3">
            <ProjectCard project={item} isVisible={visibleIds.includes(item.id)} />
          </View>
        )}
        ListHeaderComponent={ConnectionNotice}
        onViewableItemsChanged={trackVisibleIds}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={RENDERED_SCREEN_COUNT}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerClassName="px-4 pb-24"
      />
      <FloatingButton label={t('newProject')} isRaised={hasToast} onPress={startProject} />
    </>
  );
}
