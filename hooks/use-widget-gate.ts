import { useTranslation } from 'react-i18next';

import type { Project, Widget } from '@/engine/configuration';
import { MAX_WIDGET_COUNT } from '@/engine/configuration-limits';
import { findExceededWidgetLimit } from '@/engine/plan-limits';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { showToast } from '@/stores/toast-store';

/** Returns a function that runs an action which adds a widget, once the project has room for it. */
export function useWidgetGate(
  project: Project,
): (action: () => void, addedWidget?: Widget) => void {
  const { t } = useTranslation('projects');
  const runGatedAction = usePremiumGate(project.role);
  return (action, addedWidget) => {
    if (project.widgets.length >= MAX_WIDGET_COUNT) {
      showToast(t('widgets.limit', { max: MAX_WIDGET_COUNT }));
      return;
    }
    const exceededLimit = findExceededWidgetLimit(project, addedWidget);
    runGatedAction({
      feature: exceededLimit ?? 'widgets',
      isAllowed: exceededLimit === null,
      action,
    });
  };
}
