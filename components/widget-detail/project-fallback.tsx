import type { ReactElement } from 'react';

import { UnavailableState } from '@/components/editor/unavailable-state';
import { ErrorState } from '@/components/ui/error-state';
import { RowsSkeleton } from '@/components/widget-detail/empty-rows';
import { useProject, useProjectsPull } from '@/hooks/use-projects';

/** The body of a screen whose project, or whose widget in that project, is not on the device. */
export function ProjectFallback({ projectId }: { readonly projectId: string }): ReactElement {
  const project = useProject(projectId);
  const pull = useProjectsPull();
  if (project.isPending || pull.isFetching) {
    return <RowsSkeleton />;
  }
  const failedQuery = [project, pull].find(({ isError }) => isError);
  if (failedQuery) {
    return <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />;
  }
  return <UnavailableState reason={project.data ? 'widgetRemoved' : 'projectRemoved'} />;
}
