import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PullBoundary } from '@/components/projects/pull-boundary';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useProjectsPull } from '@/hooks/use-projects';

function ProjectSkeleton(): ReactElement {
  return (
    <View className="gap-4 pt-2">
      <Skeleton className="h-9 w-1/2" />
      <Skeleton className="h-[68px]" />
      <Skeleton className="mt-6 h-64" />
    </View>
  );
}

/** Shown while `query` has no project: loading, failed, offline or removed. */
export function MissingProjectState({ query }: { readonly query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  // A link can name a project that is newer than the previous pull.
  const isPulling = useProjectsPull().isFetching;
  return (
    <ScreenScrollView>
      <PullBoundary
        query={query}
        skeleton={<ProjectSkeleton />}
        offlineMessage={t('offline.project')}
      >
        {isPulling ? (
          <ProjectSkeleton />
        ) : (
          <EmptyState
            icon="delete-outline"
            title={t('removed.title')}
            message={t('removed.message')}
          >
            <Button
              label={t('removed.action')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Projects' })}
            />
          </EmptyState>
        )}
      </PullBoundary>
    </ScreenScrollView>
  );
}
