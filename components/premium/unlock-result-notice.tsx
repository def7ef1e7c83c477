import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
  return <Notice tone={TONES[status]} message={t(`results.${status}`)} shouldAnnounce />;
}
