import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { UnavailableState } from '@/components/editor/unavailable-state';
import { MissingProjectState } from '@/components/project-detail/missing-project-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { WidgetDetail } from '@/components/widget-detail/widget-detail';
import { useProject } from '@/hooks/use-projects';
import type { RootStackParamList } from '@/types/navigation';

type WidgetDetailScreenProps = NativeStackScreenProps<RootStackParamList, 'WidgetDetail'>;

export function WidgetDetailScreen({ route: { params } }: WidgetDetailScreenProps): ReactElement {
  const projectQuery = useProject(params.projectId);
  const project = projectQuery.data;
  const widget = project?.widgets.find(({ id }) => id === params.widgetId);
  return (
    <Screen>
      {project && widget ? (
        <WidgetDetail key={widget.id} project={project} widget={widget} params={params} />
      ) : (
        <>
          <Header />
          {project ? (
            <UnavailableState reason="widgetRemoved" />
          ) : (
            <MissingProjectState query={projectQuery} />
          )}
        </>
      )}
    </Screen>
  );
}
