import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { MissingProjectState } from '@/components/project-detail/missing-project-state';
import { ProjectContent } from '@/components/project-detail/project-content';
import { ProjectMenu } from '@/components/project-detail/project-menu';
import { ShareButton } from '@/components/sharing/share-button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useProject } from '@/hooks/use-projects';
import type { RootStackParamList } from '@/types/navigation';

export function ProjectDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ProjectDetail'>): ReactElement {
  const { projectId } = route.params;
  const query = useProject(projectId);
  const project = query.data;
  const [isLargeTitleVisible, setIsLargeTitleVisible] = useState(true);
  return (
    <Screen key={projectId}>
      <Header
        title={isLargeTitleVisible ? undefined : project?.name}
        trailing={
          project && (
            <>
              <ShareButton project={project} isCompact={!isLargeTitleVisible} />
              <ProjectMenu project={project} />
            </>
          )
        }
      />
      {project ? (
        <ProjectContent project={project} onTitleVisibilityChange={setIsLargeTitleVisible} />
      ) : (
        <MissingProjectState query={query} />
      )}
    </Screen>
  );
}
