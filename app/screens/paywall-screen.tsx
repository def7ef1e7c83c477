import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BenefitList } from '@/components/premium/benefit-list';
import { PaywallHeader } from '@/components/premium/paywall-header';
import { PaywallIllustration } from '@/components/premium/paywall-illustration';
import { PurchasePanel } from '@/components/premium/purchase-panel';
import { Button } from '@/components/ui/button';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUnlockPremium } from '@/hooks/use-billing';
import { useAccount } from '@/hooks/use-session';
import { usePaywallStore } from '@/stores/paywall-store';
import type { RootStackParamList } from '@/types/navigation';

/** Below this window height, divided by the font scale, a footer would hide the benefits. */
const MIN_HEIGHT_FOR_FOOTER = 520;

export function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Paywall'>): ReactElement {
  const { t } = useTranslation(['premium', 'common']);
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;
  const [isScrolled, setIsScrolled] = useState(false);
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

  const actions = isAlreadyPremium ? (
    <Button label={t('common:continue')} onPress={resumePendingAction} />
  ) : (
    <PurchasePanel unlock={unlock} onUnlocked={resumePendingAction} />
  );
  return (
    <Screen isFullBleed>
      <PaywallHeader isOpaque={isScrolled} onClose={navigation.goBack} />
      <ScreenScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        <PaywallIllustration />
        <View className="gap-3 px-1 pt-5">
          <Text role="heading" variant="largeTitle">
            {isAlreadyPremium ? t('active.title') : t(`titles.${trigger}`)}
          </Text>
          <Text color="textMuted" className="-mt-1">
            {isAlreadyPremium ? t('active.message') : t(`reasons.${trigger}`)}
          </Text>
          <BenefitList feature={route.params?.feature} />
        </View>
        {!hasFooter && <View className="pt-6">{actions}</View>}
      </ScreenScrollView>
      {hasFooter && <ScreenFooter>{actions}</ScreenFooter>}
    </Screen>
  );
}
