import type { CardArrangement, Layout, Mapping, View } from '@/engine/configuration';
import { DEFAULT_CARD_ARRANGEMENT, getSlots, type Slot } from '@/engine/slots';
import { findColumn, isSameColumnName } from '@/engine/table/columns';
import type { Table } from '@/engine/table/table';
import { type ColumnProfile, getColumnProfiles } from '@/engine/views/column-profiles';
import { type CreateId, fillSlots, hasNumberedSlots } from '@/engine/views/fill-slots';
import { canAggregate, canGroup, getActiveMappings } from '@/engine/views/layout-features';
import { completeLayoutSettings } from '@/engine/views/layout-settings';
import { adaptStyleToLayout } from '@/engine/views/layout-style';
import { findColumnForSlot } from '@/engine/views/slot-preferences';

export interface LayoutChoice {
  readonly layout: Layout;
  readonly cardArrangement?: CardArrangement | null;
}

/** Slots with the same purpose in different layouts. */
const TITLE_SLOTS = ['title', 'front', 'cell1', 'column1', 'field1'];
const EQUIVALENT_SLOTS = [TITLE_SLOTS, ['subtitle', 'back'], ['value', 'y']];

function moveMapping(mapping: Mapping, slot: Slot): Mapping {
  return slot.renderTypes.includes(mapping.render)
    ? { ...mapping, slot: slot.name }
    : { ...mapping, slot: slot.name, render: slot.renderTypes[0], speechLanguage: null };
}

function carryMappings(previous: View, next: View, profiles: readonly ColumnProfile[]): Mapping[] {
  const candidates = getActiveMappings(previous).flatMap((mapping) => {
    const profile = findColumn(profiles, mapping.column);
    return profile ? { mapping, profile } : [];
  });
  const slots = getSlots(next);
  if (hasNumberedSlots(next.layout)) {
    const mappedProfiles = candidates.map(({ profile }) => profile);
    return candidates
      .filter(({ profile }, index) => mappedProfiles.indexOf(profile) === index)
      .filter(({ profile }) => next.aggregation === null || profile.type === 'number')
      .slice(0, slots.length)
      .map(({ mapping }, index) => moveMapping(mapping, slots[index]));
  }
  return slots.flatMap((slot) => {
    const slotNames = EQUIVALENT_SLOTS.find((names) => names.includes(slot.name)) ?? [slot.name];
    const match = candidates.find(({ mapping }) => slotNames.includes(mapping.slot));
    if (!match) {
      return [];
    }
    const isSuitable =
      slotNames === TITLE_SLOTS
        ? next.aggregation === null &&
          previous.aggregation === null &&
          match.profile.renderType === 'text'
        : findColumnForSlot(next.layout, slot.name, [match.profile]) !== null;
    return isSuitable ? moveMapping(match.mapping, slot) : [];
  });
}

/** Lets a required slot take the column of a carried subtitle, as a board needs its Status. */
function fillRequiredSlotsFirst(
  view: View,
  profiles: readonly ColumnProfile[],
  createId: CreateId,
): Mapping[] {
  const subtitle = view.mappings.find((mapping) => mapping.slot === 'subtitle');
  const otherMappings = view.mappings.filter((mapping) => mapping !== subtitle);
  const { mappings } = fillSlots(
    { ...view, mappings: otherMappings },
    'required',
    profiles,
    createId,
  );
  const keepsSubtitle =
    subtitle && !mappings.some(({ column }) => isSameColumnName(column, subtitle.column));
  return keepsSubtitle ? [...mappings, subtitle] : mappings;
}

/** Switches a view's layout, keeping the mappings and rules that still apply and filling the rest. */
export function changeLayout(
  view: View,
  choice: LayoutChoice,
  table: Table,
  createId: CreateId,
): View {
  const { layout } = choice;
  const arrangement = choice.cardArrangement ?? view.cardArrangement ?? DEFAULT_CARD_ARRANGEMENT;
  const cardArrangement = layout === 'card' ? arrangement : null;
  if (layout === view.layout && cardArrangement === view.cardArrangement) {
    return view;
  }
  const profiles = getColumnProfiles(table);
  if (layout === view.layout) {
    const mappings = getActiveMappings({ ...view, cardArrangement });
    return fillSlots({ ...view, cardArrangement, mappings }, 'all', profiles, createId);
  }

  // A count means something different in each layout, so it does not carry over.
  const keepsAggregation = canAggregate(layout) && view.aggregation?.function !== 'count';
  const next: View = {
    ...view,
    layout,
    cardArrangement,
    chartType: null,
    gaugeMax: null,
    group: canGroup(layout) ? view.group : null,
    aggregation: keepsAggregation ? view.aggregation : null,
    style: adaptStyleToLayout(view.style, view.layout, layout),
  };
  const carriedMappings = carryMappings(view, next, profiles);
  const mappings = fillRequiredSlotsFirst(
    { ...next, mappings: carriedMappings },
    profiles,
    createId,
  );
  const filledView = fillSlots({ ...next, mappings }, 'all', profiles, createId);
  return completeLayoutSettings(filledView, table, profiles, createId);
}
