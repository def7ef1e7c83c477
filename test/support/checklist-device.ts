import type { View } from '@/engine/configuration';
import { createMapping, createView } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { createRefreshedDevice, type SyncDevice } from '@/test/support/sync-devices';

export const TABLE = createTable({ Task: ['Milk', 'Eggs'], Done: [false, false] });
export const MAPPINGS = [
  createMapping('title', 'Task'),
  createMapping('checkbox', 'Done', 'checkbox'),
];
export const VIEW = createView({ mappings: MAPPINGS });
export const TOGGLE_MILK = {
  type: 'toggleCell',
  viewId: VIEW.id,
  rowId: 'row-1',
  slot: 'checkbox',
} as const;

export function createListDevice(rules: Partial<View> = {}, table = TABLE) {
  return createRefreshedDevice({ table, views: [{ ...VIEW, ...rules }], reloadMinutes: 1440 });
}

/** Resolves to each checkbox's label: `Tick <title>` when it is unchecked, else `Untick <title>`. */
export async function loadCheckboxLabels(device: SyncDevice) {
  const { nodes } = await device.loadScene();
  return nodes.flatMap((node) =>
    node.type === 'tapTarget' && node.action.type === 'toggleCell' ? node.accessibilityLabel : [],
  );
}

export function listWrittenValues(device: SyncDevice) {
  return device.updateCell.mock.calls.map(([, update]) => update.value);
}
