import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoProjectsState } from '@/components/projects/no-projects-state';
import { ProjectList } from '@/components/projects/project-list';
import { Button } from '@/components/ui/button';
import { LargeHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useProjects } from '@/hooks/use-projects';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useAppNavigation();
  const query = useProjects();
  const projects = query.data ?? [];
  return (
    <Screen>
      <LargeHeader
        title={t('common:tabs.projects')}
        trailing={
          <Button
            label={t('join')}
            icon="qr-code-scanner"
            variant="tonal"
            size="pill"
            onPress={() => navigation.navigate('Join')}
          />
        }
      />
      {projects.length > 0 ? (
        <ProjectList projects={projects} />
      ) : (
        <NoProjectsState query={query} />
      )}
    </Screen>
  );
}
