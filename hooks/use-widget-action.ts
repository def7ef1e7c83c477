import { useLinkTo } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { WidgetReference } from '@/engine/configuration';
import { LINK_PREFIX } from '@/engine/links';
import type { WidgetAction } from '@/engine/scene/scene';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRefreshProject } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';
import { getProjectActivityKey, usePublishFileChange } from '@/hooks/use-snapshot';
import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import { createFailureError, loadRefreshStatus } from '@/services/sync/refresh-status';
import { dismissWriteRefusals } from '@/services/sync/toggle-cell';
import { showToast } from '@/stores/toast-store';

/** Returns the handler for taps on a widget inside the app. A toast says why a tap failed. */
export function useWidgetAction(reference: WidgetReference): (action: WidgetAction) => void {
  const { projectId } = reference;
  const services = useServices();
  const linkTo = useLinkTo();
  const getErrorMessage = useErrorMessage();
  const publishFileChange = usePublishFileChange();
  const { refresh } = useRefreshProject(projectId);

  async function applyAction(action: WidgetAction): Promise<void> {
    const redraw = (): Promise<void> => publishFileChange(getProjectActivityKey(projectId));
    await handleWidgetAction(services, reference, action, { mode: 'app', redraw });

    const { writeRefusal } = await loadRefreshStatus(services, projectId);
    if (action.type === 'toggleCell' && writeRefusal !== null) {
      // The toast tells the user, so the widgets need no warning.
      await dismissWriteRefusals(services, projectId);
      await redraw();
      throw createFailureError(writeRefusal);
    }
  }

  const { mutate } = useMutation({
    mutationFn: applyAction,
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return useCallback(
    (action) => {
      if (action.type === 'openLink') {
        linkTo(action.url.replace(LINK_PREFIX, '/'));
      } else if (action.type === 'refresh') {
        refresh();
      } else {
        mutate(action);
      }
    },
    [linkTo, mutate, refresh],
  );
}
