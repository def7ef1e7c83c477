import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { WidgetFan } from '@/components/illustrations/widget-fan';
import { PullBoundary } from '@/components/projects/pull-boundary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { RowSkeleton } from '@/components/ui/row-skeleton';
import { ScreenScrollView } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

const SKELETON_CARD_COUNT = 3;

function ProjectsSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} aria-hidden={index > 0}>
          <Skeleton className="mx-3.5 mt-3.5 h-[122px]" />
          <View aria-hidden>
            <RowSkeleton />
          </View>
        </Card>
      ))}
    </View>
  );
}

/** Shown while `query` has no projects: loading, failed, offline or really empty. */
export function NoProjectsState({ query }: { readonly query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const refreshProps = usePullToRefresh([]);
  return (
    <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
      <PullBoundary
        query={query}
        skeleton={<ProjectsSkeleton />}
        offlineMessage={t('offline.list')}
      >
        <EmptyState
          illustration={<WidgetFan />}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button
            label={t('empty.fromData')}
            onPress={() => navigation.navigate('NewProject', { start: 'myData' })}
          />
          <Button
            label={t('empty.fromTemplate')}
            variant="tonal"
            onPress={() => navigation.navigate('NewProject')}
          />
        </EmptyState>
      </PullBoundary>
    </ScreenScrollView>
  );
}
