import type { Layout, Mapping } from '@/engine/configuration';
import type { ViewRules } from '@/engine/pipeline/pipeline-result';
import { getSlots, type Slot } from '@/engine/slots';
import { findColumn } from '@/engine/table/columns';
import type { ColumnProfile } from '@/engine/views/column-profiles';
import { findColumnForSlot } from '@/engine/views/slot-preferences';

/** Returns a new lower-case UUID. */
export type CreateId = () => string;

/** How many of a layout's numbered slots are mapped by default. More do not fit a medium widget. */
const NUMBERED_SLOT_COUNTS: Partial<Record<Layout, number>> = { card: 6, table: 3, form: 4 };

/** Tests whether the layout's slots are positions, each of which suits any column. */
export function hasNumberedSlots(layout: Layout): boolean {
  return layout in NUMBERED_SLOT_COUNTS;
}

export function getMappedProfile(
  view: ViewRules,
  slotName: string,
  profiles: readonly ColumnProfile[],
): ColumnProfile | null {
  const mapping = view.mappings.find(({ slot }) => slot === slotName);
  return mapping ? findColumn(profiles, mapping.column) : null;
}

export function createSlotMapping(slot: Slot, profile: ColumnProfile, createId: CreateId): Mapping {
  const render =
    slot.renderTypes.find((type) => type === profile.renderType) ?? slot.renderTypes[0];
  return { id: createId(), slot: slot.name, column: profile.name, render, speechLanguage: null };
}

function findSuitableColumn(
  view: ViewRules,
  slot: Slot,
  candidates: readonly ColumnProfile[],
): ColumnProfile | null {
  const showsTotals = view.aggregation !== null;
  if (!hasNumberedSlots(view.layout)) {
    // One row's title would mislabel a total of all rows.
    const isTitleOfTotal = showsTotals && slot.name === 'title';
    return isTitleOfTotal ? null : findColumnForSlot(view.layout, slot.name, candidates);
  }
  if (showsTotals || slot.isRequired) {
    return findColumnForSlot(view.layout, showsTotals ? 'y' : 'title', candidates);
  }
  return candidates.find((profile) => !profile.isEmpty) ?? null;
}

/** Maps unmapped slots to suitable columns. A required slot takes any column when none suits it. */
export function fillSlots<Rules extends ViewRules>(
  view: Rules,
  scope: 'required' | 'all',
  profiles: readonly ColumnProfile[],
  createId: CreateId,
): Rules {
  const mappings = [...view.mappings];
  const unmappedSlots = getSlots(view)
    .slice(0, NUMBERED_SLOT_COUNTS[view.layout])
    .filter((slot) => scope === 'all' || slot.isRequired)
    .filter((slot) => !mappings.some((mapping) => mapping.slot === slot.name));
  const getUnusedProfiles = (): ColumnProfile[] => {
    const usedProfiles = mappings.map((mapping) => findColumn(profiles, mapping.column));
    return profiles.filter((profile) => !usedProfiles.includes(profile));
  };

  const unsuitedSlots: Slot[] = [];
  for (const slot of unmappedSlots) {
    const profile = findSuitableColumn(view, slot, getUnusedProfiles());
    if (profile) {
      mappings.push(createSlotMapping(slot, profile, createId));
    } else if (slot.isRequired && profiles.length > 0) {
      unsuitedSlots.push(slot);
    }
  }
  for (const slot of unsuitedSlots) {
    const profile =
      findSuitableColumn(view, slot, profiles) ?? getUnusedProfiles()[0] ?? profiles[0];
    mappings.push(createSlotMapping(slot, profile, createId));
  }
  return { ...view, mappings };
}
