import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ProjectFallback } from '@/components/widget-detail/project-fallback';
import { WidgetDetail } from '@/components/widget-detail/widget-detail';
import { useProject } from '@/hooks/use-projects';
import type { RootStackParamList } from '@/types/navigation';

type WidgetDetailScreenProps = NativeStackScreenProps<RootStackParamList, 'WidgetDetail'>;

export function WidgetDetailScreen({ route: { params } }: WidgetDetailScreenProps): ReactElement {
  const { data: project } = useProject(params.projectId);
  const widget = project?.widgets.find(({ id }) => id === params.widgetId);
  return (
    <Screen>
      {project && widget ? (
        <WidgetDetail key={widget.id} project={project} widget={widget} params={params} />
      ) : (
        <>
          <Header />
          <ProjectFallback projectId={params.projectId} />
        </>
      )}
    </Screen>
  );
}
