import { randomUUID } from 'node:crypto';

import {
  DEFAULT_VIEW,
  type FilterRule,
  type FormatRule,
  type Layout,
  type Mapping,
  type Operator,
  type PlanLimits,
  type Project,
  type RenderType,
  type SortRule,
  type View,
  type Widget,
} from '@/engine/configuration';

export const LAYOUTS: Layout[] = [
  'grid',
  'list',
  'card',
  'flipCard',
  'chart',
  'flow',
  'table',
  'form',
  'kanban',
  'gauge',
  'calendar',
  'photo',
  'qrCode',
];

export const FREE_LIMITS: PlanLimits = {
  maxProjectCount: 1,
  maxWidgetCount: 2,
  maxViewCount: 1,
  minReloadMinutes: 30,
  canShare: false,
  canUseBackgroundImage: false,
};

export const PREMIUM_LIMITS: PlanLimits = {
  maxProjectCount: null,
  maxWidgetCount: null,
  maxViewCount: 6,
  minReloadMinutes: 15,
  canShare: true,
  canUseBackgroundImage: true,
};

export function createMapping(slot: string, column: string, render: RenderType = 'text'): Mapping {
  return { id: randomUUID(), slot, column, render, speechLanguage: null };
}

export function createFilter(
  column: string,
  op: Operator,
  value: string | null = null,
): FilterRule {
  return { id: randomUUID(), column, op, value };
}

export function createSort(column: string, dir: SortRule['dir'] = 'asc'): SortRule {
  return { id: randomUUID(), column, dir };
}

export function createFormat(
  column: string,
  op: Operator,
  value: string | null,
  textColor: string,
): FormatRule {
  return { ...createFilter(column, op, value), textColor };
}

export function createView(overrides: Partial<View> = {}): View {
  return {
    ...DEFAULT_VIEW,
    id: randomUUID(),
    name: 'All',
    mappings: [createMapping('title', 'Task')],
    ...overrides,
  };
}

export function createWidget(overrides: Partial<Widget> = {}): Widget {
  return {
    id: randomUUID(),
    name: 'Home to-do',
    size: 'medium',
    views: [createView()],
    ...overrides,
  };
}

export function createProject(overrides: Partial<Project> = {}): Project {
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    revision: 1,
    updatedAt: '2027-01-09T09:00:00Z',
    role: 'owner',
    isShared: false,
    memberCount: 1,
    limits: PREMIUM_LIMITS,
    name: 'Home',
    provider: 'gsheets',
    sourceRef: 'household',
    sourceName: 'Household',
    sheetId: '0',
    sheetName: 'Tasks',
    tableName: null,
    templateKey: null,
    reloadMinutes: 30,
    headerRowIndex: null,
    widgets: [createWidget()],
    ...overrides,
  };
}
