import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import { useDisconnectSource } from '@/hooks/use-connections';
import { useProjects } from '@/hooks/use-projects';
import { showToast } from '@/stores/toast-store';

interface DisconnectSheetProps {
  readonly provider: Provider;
  readonly onClose: () => void;
}

export function DisconnectSheet({ provider, onClose }: DisconnectSheetProps): ReactElement {
  const { t } = useTranslation('sources');
  const disconnectSource = useDisconnectSource();
  const { data: projects = [], isPending } = useProjects();
  const affectedProjects = projects.filter((project) => project.provider === provider);
  const projectCount = affectedProjects.length;
  const providerName = PROVIDER_NAMES[provider];

  function handleDisconnected(): void {
    onClose();
    showToast(t('disconnect.done', { provider: providerName }));
  }

  return (
    <ConfirmSheet
      isOpen={!isPending}
      onClose={onClose}
      title={t('disconnect.title', { provider: providerName })}
      message={
        projectCount > 0
          ? t('disconnect.projects', { count: projectCount })
          : t('disconnect.noProjects')
      }
      confirmLabel={t('actions.connected')}
      isDestructive
      isLoading={disconnectSource.isPending}
      error={disconnectSource.error}
      onConfirm={() => disconnectSource.mutate(provider, { onSuccess: handleDisconnected })}
    >
      {projectCount > 0 && (
        <ListGroup>
          {affectedProjects.map(({ id, name }) => (
            <ListRow key={id} icon="widgets" title={name} />
          ))}
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}
