import type { Mapping, View } from '@/engine/configuration';
import type { Slot } from '@/engine/slots';
import { findColumn } from '@/engine/table/columns';
import type { Table } from '@/engine/table/table';
import { type ColumnProfile, getColumnProfiles } from '@/engine/views/column-profiles';
import { type CreateId, createSlotMapping, getMappedProfile } from '@/engine/views/fill-slots';
import { completeLayoutSettings, suggestChartAggregation } from '@/engine/views/layout-settings';

/** The slots that decide what a Chart or Gauge computes. */
const QUANTITY_SLOTS = ['y', 'value', 'max'];

function keepSpeech(mapping: Mapping, previous: Mapping | undefined): Mapping {
  const isSpeech = previous?.render === 'speech' && mapping.render === 'text';
  return isSpeech ? { ...previous, column: mapping.column } : mapping;
}

/** A counting chart ignores its y column, so choosing a number column for it starts a sum. */
function replaceCountWithSum(view: View, slot: Slot, profile: ColumnProfile | null): View {
  const { aggregation } = view;
  return slot.name === 'y' && profile?.type === 'number' && aggregation?.function === 'count'
    ? { ...view, aggregation: { ...aggregation, function: 'sum' } }
    : view;
}

/** Maps `slot` to a column, with the render type that suits it. A null `columnName` unmaps it. */
export function mapSlot(
  view: View,
  { slot, columnName }: { readonly slot: Slot; readonly columnName: string | null },
  table: Table,
  createId: CreateId,
): View {
  const previous = view.mappings.find((mapping) => mapping.slot === slot.name);
  if (previous?.column === columnName) {
    return view;
  }
  const profiles = getColumnProfiles(table);
  const profile = columnName === null ? null : findColumn(profiles, columnName);
  const mappings = view.mappings.filter((mapping) => mapping !== previous);
  if (profile) {
    mappings.push(keepSpeech(createSlotMapping(slot, profile, createId), previous));
  }
  const mappedView = replaceCountWithSum({ ...view, mappings }, slot, profile);
  if (slot.name === 'x' && profile && view.aggregation === null) {
    // Without an aggregation, a label that repeats would get one slice or bar for each row.
    const valueProfile = getMappedProfile(view, 'y', profiles);
    return { ...mappedView, aggregation: suggestChartAggregation(profile, valueProfile) };
  }
  return QUANTITY_SLOTS.includes(slot.name)
    ? completeLayoutSettings(mappedView, table, profiles, createId)
    : mappedView;
}
