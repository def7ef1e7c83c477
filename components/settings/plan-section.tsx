import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { formatCalendarDay } from '@/engine/scene/date-format';
import { getLocalDay } from '@/engine/table/calendar-days';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocale } from '@/hooks/use-locale';
import type { User } from '@/services/account/session';

export function PlanSection({ user }: { readonly user: User }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionLabel>{t('plan.section')}</SectionLabel>
      <Card>
        {user.premium ? <PremiumPlanRow premiumUntil={user.premiumUntil} /> : <FreePlanRow />}
      </Card>
    </>
  );
}

function FreePlanRow(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  return (
    <ListRow
      variant="strong"
      title={t('plan.free')}
      subtitle={t('plan.freeDescription')}
      trailing={<Badge tone="premium" label={t('plan.upgrade')} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

function PremiumPlanRow({ premiumUntil }: Pick<User, 'premiumUntil'>): ReactElement {
  const { t } = useTranslation('settings');
  const { locale } = useLocale();
  const date =
    premiumUntil &&
    formatCalendarDay(getLocalDay(new Date(premiumUntil)), 'longDayMonthYear', locale);
  return (
    <ListRow
      variant="strong"
      title={t('plan.premium')}
      subtitle={date ? t('plan.activeUntil', { date }) : t('plan.lifetime')}
      leading={
        <View className="h-10 w-10 items-center justify-center rounded-xl bg-premium">
          <Icon name="workspace-premium" color="onPremium" />
        </View>
      }
    />
  );
}
