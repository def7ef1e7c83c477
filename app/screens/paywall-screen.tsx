import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BenefitList } from '@/components/premium/benefit-list';
import { PaywallIllustration } from '@/components/premium/paywall-illustration';
import { PurchasePanel } from '@/components/premium/purchase-panel';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUnlockPremium } from '@/hooks/use-billing';
import { useAccount } from '@/hooks/use-session';
import { usePaywallStore } from '@/stores/paywall-store';
import type { RootStackParamList } from '@/types/navigation';

export function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Paywall'>): ReactElement {
  const { t } = useTranslation(['premium', 'common']);
  const insets = useSafeAreaInsets();
  const pendingAction = usePaywallStore((state) => state.pendingAction);
  const setPendingAction = usePaywallStore((state) => state.setPendingAction);
  const unlock = useUnlockPremium();
  const isPremium = useAccount()?.user.premium ?? false;
  // The user is stored before the purchase settles and the screen closes.
  const isAlreadyPremium = isPremium && !unlock.isPending && unlock.data?.status !== 'unlocked';
  const trigger = route.params?.feature ?? 'general';

  useEffect(() => () => setPendingAction(null), [setPendingAction]);

  function resumePendingAction(): void {
    navigation.goBack();
    pendingAction?.();
  }

  return (
    <Screen isFullBleed>
      <ScreenScrollView bounces={false}>
        <PaywallIllustration />
        <View className="absolute left-3 mt-1.5" style={{ top: insets.top }}>
          <IconButton
            icon="close"
            label={t('common:close')}
            color="text"
            size={22}
            onPress={navigation.goBack}
            className="bg-surface"
          />
        </View>
        <View className="gap-3 px-1 pt-5">
          <Text role="heading" variant="largeTitle">
            {isAlreadyPremium ? t('active.title') : t(`titles.${trigger}`)}
          </Text>
          <Text color="textMuted" className="-mt-1">
            {isAlreadyPremium ? t('active.message') : t(`reasons.${trigger}`)}
          </Text>
          <BenefitList feature={route.params?.feature} />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        {isAlreadyPremium ? (
          <Button label={t('common:continue')} onPress={resumePendingAction} />
        ) : (
          <PurchasePanel unlock={unlock} onUnlocked={resumePendingAction} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
