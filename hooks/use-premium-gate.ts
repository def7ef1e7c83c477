import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { PremiumFeature } from '@/services/api/api-error';
import { usePaywallStore } from '@/stores/paywall-store';

interface GatedAction {
  readonly feature: PremiumFeature;
  readonly isAllowed: boolean;
  readonly action: () => void;
}

/** Returns a function that runs an action, through the paywall when the plan does not allow it. */
export function usePremiumGate(): (gatedAction: GatedAction) => void {
  const navigation = useAppNavigation();
  const setPendingAction = usePaywallStore((state) => state.setPendingAction);
  return ({ feature, isAllowed, action }) => {
    if (isAllowed) {
      action();
      return;
    }
    setPendingAction(action);
    navigation.navigate('Paywall', { feature });
  };
}
