import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlementSync } from '@/hooks/use-billing';
import { useMe } from '@/hooks/use-me';
import { useSaveReplay } from '@/hooks/use-project-saves';
import { useProjectsPull } from '@/hooks/use-projects';
import { useRefreshOnForeground } from '@/hooks/use-refresh-on-foreground';
import { useAccount, useAccountQuery } from '@/hooks/use-session';
import { showToast } from '@/stores/toast-store';

function SessionSync({ userId }: { readonly userId: string }): null {
  const { t } = useTranslation('errors');
  useMe();
  useEntitlementSync();
  useProjectsPull();
  useSaveReplay(userId, (reason) => showToast(t(`saveDiscarded.${reason}`), 'error'));
  useRefreshOnForeground();
  return null;
}

/** Renders its children once the account is read, and keeps a signed-in user's data in sync. */
export function SessionGate({ children }: { readonly children: ReactNode }): ReactNode {
  const { isPending } = useAccountQuery();
  const account = useAccount();
  if (isPending) {
    return null;
  }
  return (
    <>
      {account !== null && <SessionSync key={account.sessionId} userId={account.user.id} />}
      {children}
    </>
  );
}
