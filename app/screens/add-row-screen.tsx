import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '@/components/add-row/add-row';
import { MissingProjectState } from '@/components/project-detail/missing-project-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useProject } from '@/hooks/use-projects';
import type { RootStackParamList } from '@/types/navigation';

type AddRowScreenProps = NativeStackScreenProps<RootStackParamList, 'AddRow'>;

export function AddRowScreen({ route: { params } }: AddRowScreenProps): ReactElement {
  const { t } = useTranslation('widget-detail');
  const projectQuery = useProject(params.projectId);
  const project = projectQuery.data;
  return (
    <Screen>
      <Header title={t('addRow.title')} leading="close" />
      {project ? (
        <AddRow key={project.id} project={project} />
      ) : (
        <MissingProjectState query={projectQuery} />
      )}
    </Screen>
  );
}
