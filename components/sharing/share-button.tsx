import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitePanel, type InvitePanelProps } from '@/components/sharing/invite-panel';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { Project } from '@/engine/configuration';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { usePullProject } from '@/hooks/use-projects';

interface ShareButtonProps {
  readonly project: Project;
  /** Shows only the icon, which leaves the header's width to its title. */
  readonly isCompact?: boolean;
}

/** Renders nothing for a collaborator, because only the owner invites. */
export function ShareButton({ project, isCompact = false }: ShareButtonProps): ReactElement | null {
  const { t } = useTranslation('sharing', { keyPrefix: 'share' });
  const [isOpen, setIsOpen] = useState(false);
  const runGatedAction = usePremiumGate();
  const pullProject = usePullProject(project.id);

  function openSheet({ isAllowed }: { isAllowed: boolean }): void {
    runGatedAction({ feature: 'sharing', isAllowed, action: () => setIsOpen(true) });
  }

  function closeSheet(): void {
    setIsOpen(false);
    // Someone may have joined while the code was shown.
    if (project.isShared) {
      pullProject();
    }
  }

  if (project.role !== 'owner') {
    return null;
  }
  const buttonProps = {
    label: t('action'),
    icon: 'qr-code',
    // After premium ends, the owner must still be able to revoke an open invite.
    onPress: () => openSheet({ isAllowed: project.limits.canShare || project.isShared }),
  } as const;
  return (
    <>
      {isCompact ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} variant="tonal" size="pill" />
      )}
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('title', { name: project.name })}>
        <ShareSheetContent
          project={project}
          onRevoked={() => setIsOpen(false)}
          onUpgrade={() => openSheet({ isAllowed: false })}
        />
      </Sheet>
    </>
  );
}

function ShareSheetContent(props: InvitePanelProps): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'share' });
  const isOnline = useIsOnline();
  const isCreationQueued = props.project.revision === 0;
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (isCreationQueued) {
    return <Notice icon="cloud-upload" title={t('queued.title')} message={t('queued.message')} />;
  }
  return <InvitePanel {...props} />;
}
