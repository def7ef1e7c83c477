import { DEFAULT_VIEW, type FilterRule, type Recurrence } from '@/engine/configuration';
import { filterRows } from '@/engine/pipeline/filter-rows';
import type { ViewRules } from '@/engine/pipeline/pipeline-result';
import type { ColumnType, Table } from '@/engine/table/table';
import { type ColumnProfile, getColumnProfiles } from '@/engine/views/column-profiles';
import type { ColumnRole } from '@/engine/views/column-roles';
import { type CreateId, fillSlots } from '@/engine/views/fill-slots';
import { completeLayoutSettings } from '@/engine/views/layout-settings';
import { findColumnForSlot } from '@/engine/views/slot-preferences';

interface SuggestionContext {
  readonly table: Table;
  readonly profiles: readonly ColumnProfile[];
  readonly createId: CreateId;
  readonly now: Date;
}

/** The settings for one kind of table, or null when the table is of another kind. */
type Suggestion = Partial<ViewRules> | null;

/** A large widget shows about this many rows, so a shorter list needs no rules. */
const SHORT_LIST_ROW_COUNT = 12;

function findByRole(
  { profiles }: SuggestionContext,
  type: ColumnType,
  role: ColumnRole,
): ColumnProfile | undefined {
  return profiles.find((profile) => profile.type === type && profile.hasRole(role));
}

/** Returns the filter, or no filter when it would leave the preview empty. */
function suggestFilters(
  { table, createId, now }: SuggestionContext,
  profile: ColumnProfile | null,
  op: 'thisMonth' | 'unchecked',
): FilterRule[] {
  const filters = profile ? [{ id: createId(), column: profile.name, op, value: null }] : [];
  // These operators have no operand, so the locale has no effect.
  return filterRows(table, filters, { now, locale: 'en' }).length > 0 ? filters : [];
}

function createRecurringList(recurrence: Recurrence, createId: CreateId): Suggestion {
  const column = recurrence.dateColumn;
  return {
    recurrence,
    mappings: [{ id: createId(), slot: 'value', column, render: 'text', speechLanguage: null }],
    sorts: [{ id: createId(), column, dir: 'asc' }],
  };
}

function suggestBirthdays(context: SuggestionContext): Suggestion {
  const dateColumn = findByRole(context, 'date', 'birthday')?.name;
  return dateColumn
    ? createRecurringList({ kind: 'yearly', dateColumn, intervalColumn: null }, context.createId)
    : null;
}

function suggestRegularTasks(context: SuggestionContext): Suggestion {
  const dateColumn = findByRole(context, 'date', 'lastDone')?.name;
  const intervalColumn = findByRole(context, 'number', 'interval')?.name;
  return dateColumn && intervalColumn
    ? createRecurringList({ kind: 'interval', dateColumn, intervalColumn }, context.createId)
    : null;
}

function suggestFlashCards(context: SuggestionContext): Suggestion {
  const hasSides = findByRole(context, 'text', 'front') && findByRole(context, 'text', 'back');
  return hasSides ? { layout: 'flipCard' } : null;
}

function suggestGallery({ profiles }: SuggestionContext): Suggestion {
  const hasImages = profiles.some((profile) => profile.type === 'image' && !profile.isEmpty);
  return hasImages ? { layout: 'grid' } : null;
}

function suggestSpendingChart(context: SuggestionContext): Suggestion {
  const { profiles } = context;
  const x = findColumnForSlot('chart', 'x', profiles);
  const hasCategory = x !== null && (x.isCategory || x.hasRole('category')) && !x.hasRole('status');
  const hasMoney = profiles.some((profile) => profile.isMoney && !profile.hasRole('unitPrice'));
  if (!hasCategory || !hasMoney || findByRole(context, 'boolean', 'done')) {
    return null;
  }
  const date = findColumnForSlot('chart', 'date', profiles);
  return { layout: 'chart', filters: suggestFilters(context, date, 'thisMonth') };
}

function suggestTaskList(context: SuggestionContext): Suggestion {
  const { table, profiles, createId } = context;
  const checkbox = findColumnForSlot('list', 'checkbox', profiles);
  if (!checkbox) {
    return null;
  }
  const date = findColumnForSlot('list', 'date', profiles);
  if (!date || !checkbox.hasRole('done') || table.rows.length <= SHORT_LIST_ROW_COUNT) {
    return { layout: 'list' };
  }
  return {
    filters: suggestFilters(context, checkbox, 'unchecked'),
    sorts: [{ id: createId(), column: date.name, dir: 'asc' }],
  };
}

function suggestBoard(context: SuggestionContext): Suggestion {
  return findByRole(context, 'text', 'status')?.isCategory ? { layout: 'kanban' } : null;
}

function suggestTimeSeries({ profiles }: SuggestionContext): Suggestion {
  const hasDate = profiles.some((profile) => profile.type === 'date');
  const hasText = profiles.some((profile) => profile.type === 'text');
  const hasQuantity = profiles.some((profile) => profile.isQuantity);
  return hasDate && hasQuantity && !hasText ? { layout: 'chart' } : null;
}

/** Returns the layout, mappings and rules that suit a table's columns. The default is a List. */
export function suggestView(table: Table, createId: CreateId, now: Date = new Date()): ViewRules {
  const profiles = getColumnProfiles(table);
  const context = { table, profiles, createId, now };
  const suggestion =
    suggestBirthdays(context) ??
    suggestRegularTasks(context) ??
    suggestFlashCards(context) ??
    suggestSpendingChart(context) ??
    suggestTaskList(context) ??
    suggestGallery(context) ??
    suggestBoard(context) ??
    suggestTimeSeries(context);
  const { style: _style, ...defaultRules } = DEFAULT_VIEW;
  const view = fillSlots({ ...defaultRules, ...suggestion }, 'all', profiles, createId);
  return completeLayoutSettings(view, table, profiles, createId);
}
