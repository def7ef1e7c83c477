import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-is-online';

/** Renders nothing while the device is online. */
export function OfflineNotice({ className }: { readonly className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Notice tone="warning" icon="cloud-off" message={t('offline')} className={className} />
  );
}
