import { useTranslation } from 'react-i18next';

import type { Project } from '@/engine/configuration';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { PremiumFeature } from '@/services/api/api-error';
import { usePaywallStore } from '@/stores/paywall-store';
import { showToast } from '@/stores/toast-store';

interface GatedAction {
  readonly feature: PremiumFeature;
  readonly isAllowed: boolean;
  readonly action: () => void;
}

/**
 * Returns a function that runs an action, through the paywall when the plan does not allow it.
 * The owner's plan governs a project, so any other `role` is told to ask the owner instead.
 */
export function usePremiumGate(
  role: Project['role'] = 'owner',
): (gatedAction: GatedAction) => void {
  const { t } = useTranslation('editor');
  const navigation = useAppNavigation();
  const setPendingAction = usePaywallStore((state) => state.setPendingAction);
  return ({ feature, isAllowed, action }) => {
    if (isAllowed) {
      action();
    } else if (role === 'owner') {
      setPendingAction(action);
      navigation.navigate('Paywall', { feature });
    } else {
      showToast(t('ownerNeedsPremium'));
    }
  };
}
