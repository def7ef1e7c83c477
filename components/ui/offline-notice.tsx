import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-is-online';

interface OfflineNoticeProps {
  /** Defaults to a note that changes are sent later. */
  readonly message?: string;
  readonly className?: string;
}

/** Renders nothing while the device is online. */
export function OfflineNotice({ message, className }: OfflineNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      message={message ?? t('offline')}
      className={className}
    />
  );
}
