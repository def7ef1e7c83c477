// The entry of engine.js. WidgetScript.swift calls these exports as properties of `pinrow`.
import '@/widgets/ios/install-globals';

import { listWidgetChoices } from '@/services/sync/widget-choices';
import { beginAction, settleActions } from '@/widgets/ios/actions';
import { type ExtensionServices, loadExtensionServices } from '@/widgets/ios/host-services';
import { buildTimeline } from '@/widgets/ios/timeline';

/** Calls `callback` exactly once, with the result as JSON or with a description of the error. */
export type ScriptFunction = (
  inputJson: string,
  callback: (isSuccess: boolean, output: string) => void,
) => void;

function exposeToSwift<Input>(
  handler: (services: ExtensionServices, input: Input) => Promise<unknown>,
): ScriptFunction {
  return (inputJson, callback) => {
    loadExtensionServices()
      .then((services) => handler(services, JSON.parse(inputJson)))
      .then(
        (output) => callback(true, JSON.stringify(output ?? {})),
        (error: unknown) => callback(false, String(error)),
      );
  };
}

export const listChoices = exposeToSwift(listWidgetChoices);
export const loadTimeline = exposeToSwift(buildTimeline);
export const startAction = exposeToSwift(beginAction);
export const finishActions = exposeToSwift(settleActions);
