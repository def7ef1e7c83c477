import type { Layout, Mapping } from '@/engine/configuration';
import type { ViewRules } from '@/engine/pipeline/pipeline-result';
import { getSlots } from '@/engine/slots';

const GROUPED_LAYOUTS: readonly Layout[] = ['list', 'grid', 'flow'];
const AGGREGATED_LAYOUTS: readonly Layout[] = ['chart', 'gauge', 'card'];
const PAGED_LAYOUTS: readonly Layout[] = ['card', 'flipCard', 'form', 'gauge', 'photo', 'qrCode'];

export function canGroup(layout: Layout): boolean {
  return GROUPED_LAYOUTS.includes(layout);
}

export function canAggregate(layout: Layout): boolean {
  return AGGREGATED_LAYOUTS.includes(layout);
}

/** Tests whether the layout shows one row at a time. */
export function isPagedLayout(layout: Layout): boolean {
  return PAGED_LAYOUTS.includes(layout);
}

/** Returns the mappings of the slots that the view's layout has, in slot order. */
export function getActiveMappings(view: ViewRules): Mapping[] {
  return getSlots(view).flatMap(
    (slot) => view.mappings.find((mapping) => mapping.slot === slot.name) ?? [],
  );
}
