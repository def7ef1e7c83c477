import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WidgetHelpSheet } from '@/components/settings/widget-help-sheet';
import { Button } from '@/components/ui/button';
import type { Project, Widget } from '@/engine/configuration';
import { useServices } from '@/hooks/use-services';

export interface WidgetProps {
  readonly project: Project;
  readonly widget: Widget;
}

/** Asks the system to place the widget, and explains the manual steps where it cannot. */
export function AddToHomeButton({ project, widget }: WidgetProps): ReactElement {
  const { t } = useTranslation('projects', { keyPrefix: 'widgets' });
  const { homeScreen, crashReporter } = useServices();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { mutate: requestPlacement } = useMutation({
    mutationFn: () =>
      homeScreen.requestPlacement({ projectId: project.id, widgetId: widget.id }, widget.size),
    onError: (error) => crashReporter.reportError(error),
    onSettled: (isRequested) => setIsHelpOpen(!isRequested),
  });

  return (
    <>
      <Button
        label={t('addToHome')}
        accessibilityLabel={t('actionLabel', { action: t('addToHome'), name: widget.name })}
        icon="add-to-home-screen"
        variant="tonal"
        size="pill"
        onPress={requestPlacement}
      />
      <WidgetHelpSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </>
  );
}
