import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoveProjectSheet } from '@/components/projects/remove-project-sheet';
import { ListRow } from '@/components/ui/list-row';
import type { Project } from '@/engine/configuration';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function LeaveProjectRow({ project }: { readonly project: Project }): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        variant="danger"
        icon="logout"
        title={t('leave.action')}
        onPress={() => setIsOpen(true)}
      />
      <RemoveProjectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        project={project}
        onRemove={() => navigation.popTo('Tabs', { screen: 'Projects' })}
      />
    </>
  );
}
