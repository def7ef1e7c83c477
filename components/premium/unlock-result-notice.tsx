import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui/notice';

const TONES = {
  refused: 'danger',
  notFound: 'info',
  receiptInUse: 'danger',
  unconfirmed: 'warning',
} as const;

/** Shows and announces why a purchase or a restore did not unlock premium. */
export function UnlockResultNotice({
  status,
}: {
  readonly status: keyof typeof TONES;
}): ReactElement {
  const { t } = useTranslation('premium');
  const message = t(`results.${status}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <Notice tone={TONES[status]} message={message} />;
}
