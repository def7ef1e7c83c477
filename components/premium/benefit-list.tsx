import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PremiumFeature } from '@/services/api/api-error';

const BENEFITS = [
  { name: 'projects', icon: 'all-inclusive' },
  { name: 'views', icon: 'tab' },
  { name: 'sharing', icon: 'group' },
  { name: 'backgroundImage', icon: 'image' },
  { name: 'reloadInterval', icon: 'bolt' },
] as const;

/** The benefit for `feature` comes first, where a small screen shows it without scrolling. */
export function BenefitList({ feature }: { readonly feature?: PremiumFeature }): ReactElement {
  const { t } = useTranslation('premium');
  const benefits = [
    ...BENEFITS.filter(({ name }) => name === feature),
    ...BENEFITS.filter(({ name }) => name !== feature),
  ];
  return (
    <View className="gap-2.5">
      {benefits.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="h-[30px] w-[30px] items-center justify-center rounded-chip bg-premium">
            <Icon name={icon} size={18} color="onPremium" />
          </View>
          <View className="flex-1">
            <Text weight="medium">{t(`benefits.${name}`)}</Text>
            {name === 'reloadInterval' && (
              <Text variant="caption" color="textMuted">
                {t('reloadNote')}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
