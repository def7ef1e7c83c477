import type { WidgetReference } from '@/engine/configuration';
import type { WidgetAction } from '@/engine/scene/scene';
import { writeRedrawRequest } from '@/services/storage/extension-files';
import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import type { WidgetServices } from '@/services/widget-services';
import { loadRefreshOptions, refreshMutex } from '@/widgets/ios/refresh-limits';

interface ActionRequest {
  readonly widget: WidgetReference;
  readonly actionJson: string;
}

export interface ActionOutcome {
  /** Whether an action's requests changed data, which any placed widget may show. */
  readonly needsRedraw: boolean;
}

/** Each resolves to whether its requests changed data. */
const runningActions: Promise<boolean>[] = [];

async function runAction(
  services: WidgetServices,
  widget: WidgetReference,
  action: WidgetAction,
  onStored?: () => void,
): Promise<boolean> {
  let redrawCount = 0;
  await handleWidgetAction(services, widget, action, {
    ...(await loadRefreshOptions(services, widget.projectId)),
    redraw: async () => {
      redrawCount += 1;
      await writeRedrawRequest(services);
      onStored?.();
    },
  });
  return redrawCount > 1;
}

/**
 * iOS redraws only after the intent returns, so this resolves once the action is stored, while its
 * requests continue. A refresh has nothing to show until it ends.
 */
export function beginAction(
  services: WidgetServices,
  { widget, actionJson }: ActionRequest,
): Promise<void> {
  const action: WidgetAction = JSON.parse(actionJson);
  return new Promise((resolve, reject) => {
    const runningAction =
      action.type === 'refresh'
        ? refreshMutex.runExclusive(() => runAction(services, widget, action))
        : runAction(services, widget, action, resolve);
    runningActions.push(runningAction);
    runningAction.then(() => resolve(), reject);
  });
}

/** A failed action must not end the wait for the others, and may itself have changed data. */
export async function settleActions(): Promise<ActionOutcome> {
  const results = await Promise.allSettled(runningActions.splice(0));
  return { needsRedraw: results.some((result) => result.status === 'rejected' || result.value) };
}
