import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '@/components/settings/about-section';
import { AccountSection } from '@/components/settings/account-section';
import { PlanSection } from '@/components/settings/plan-section';
import { PreferencesSection } from '@/components/settings/preferences-section';
import { ProfileCard } from '@/components/settings/profile-card';
import { LargeHeader } from '@/components/ui/header';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-session';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useAccount()?.user;
  return (
    <Screen>
      <LargeHeader title={t('tabs.settings')} />
      {user && (
        <ScreenScrollView>
          <ProfileCard user={user} />
          <PlanSection user={user} />
          <PreferencesSection />
          <AboutSection />
          <AccountSection user={user} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
