import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '@/components/add-row/add-row';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ProjectFallback } from '@/components/widget-detail/project-fallback';
import { useProject } from '@/hooks/use-projects';
import type { RootStackParamList } from '@/types/navigation';

type AddRowScreenProps = NativeStackScreenProps<RootStackParamList, 'AddRow'>;

export function AddRowScreen({ route: { params } }: AddRowScreenProps): ReactElement {
  const { t } = useTranslation('widget-detail');
  const { data: project } = useProject(params.projectId);
  return (
    <Screen>
      <Header title={t('addRow.title')} leading="close" />
      {project ? (
        <AddRow key={project.id} project={project} />
      ) : (
        <ProjectFallback projectId={params.projectId} />
      )}
    </Screen>
  );
}
