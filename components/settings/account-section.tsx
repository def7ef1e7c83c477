import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { useDeleteAccount } from '@/hooks/use-me';
import { usePendingWriteCount } from '@/hooks/use-pending-write-count';
import { useQueuedSaves } from '@/hooks/use-project-saves';
import { useSignOut } from '@/hooks/use-session';
import type { User } from '@/services/account/session';

export function AccountSection({ user }: { readonly user: User }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionLabel>{t('signOut.section')}</SectionLabel>
      <ListGroup>
        <SignOutRow />
        <DeleteAccountRow hasSubscription={user.premium && user.premiumUntil !== null} />
      </ListGroup>
    </>
  );
}

function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const [isOpen, setIsOpen] = useState(false);
  const signOut = useSignOut();
  const saveCount = useQueuedSaves().length;
  const toggleCount = usePendingWriteCount(isOpen);
  const hasUnsentChanges = saveCount + toggleCount > 0;

  function openSheet(): void {
    signOut.reset();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon="logout" title={t('action')} hasChevron={false} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        message={t('message')}
        confirmLabel={t(hasUnsentChanges ? 'confirmAnyway' : 'action')}
        isDestructive={hasUnsentChanges}
        isLoading={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
      >
        {saveCount > 0 && (
          <Notice tone="warning" message={t('unsentSaves', { count: saveCount })} />
        )}
        {toggleCount > 0 && (
          <Notice tone="warning" message={t('unsentToggles', { count: toggleCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}

function DeleteAccountRow({
  hasSubscription,
}: {
  readonly hasSubscription: boolean;
}): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useDeleteAccount();

  function openSheet(): void {
    deletion.reset();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow variant="danger" icon="delete-outline" title={t('action')} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
      >
        {hasSubscription && <Notice tone="warning" message={t('subscription')} />}
      </ConfirmSheet>
    </>
  );
}
