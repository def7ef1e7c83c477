import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeHeader title={t('tabs.settings')} />
    </Screen>
  );
}
