import { useTranslation } from 'react-i18next';

import type { Project } from '@/engine/configuration';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { showToast } from '@/stores/toast-store';

/** `usePremiumGate` inside a project, where a collaborator's purchase would unlock nothing. */
export function useProjectGate(role: Project['role']): ReturnType<typeof usePremiumGate> {
  const { t } = useTranslation('editor');
  const runGatedAction = usePremiumGate();
  return (gatedAction) => {
    if (gatedAction.isAllowed || role === 'owner') {
      runGatedAction(gatedAction);
    } else {
      showToast(t('ownerNeedsPremium'));
    }
  };
}
