import type { components } from '@/types/api';

type Schemas = components['schemas'];

export type Aggregation = Schemas['Aggregation'];
export type CardArrangement = Schemas['CardArrangement'];
export type ChartType = Schemas['ChartType'];
export type FilterRule = Schemas['FilterRule'];
export type FontFamily = Schemas['FontFamily'];
export type FormatRule = Schemas['FormatRule'];
export type Layout = Schemas['Layout'];
export type Mapping = Schemas['Mapping'];
export type Operator = Schemas['Operator'];
export type PlanLimits = Schemas['PlanLimits'];
export type Project = Schemas['Project'];
export type ProjectConfiguration = Schemas['ProjectConfiguration'];
export type Provider = Schemas['Provider'];
export type Recurrence = Schemas['Recurrence'];
export type ReloadMinutes = Schemas['ReloadMinutes'];
export type RenderType = Schemas['RenderType'];
export type SortRule = Schemas['SortRule'];
export type Style = Schemas['Style'];
export type TextAlign = Schemas['TextAlign'];
export type View = Schemas['View'];
export type Widget = Schemas['Widget'];
export type WidgetSize = Schemas['WidgetSize'];

/** Identifies the widget that a home-screen placement shows. */
export interface WidgetReference {
  readonly projectId: string;
  readonly widgetId: string;
}

export const DEFAULT_STYLE: Style = {
  bgColor: null,
  fontColor: null,
  accentColor: null,
  bgImageUri: null,
  fontFamily: 'inter',
  fontSize: 13,
  align: 'left',
  lineLimit: 1,
};

export const DEFAULT_VIEW: Omit<View, 'id' | 'name'> = {
  layout: 'list',
  cardArrangement: null,
  chartType: null,
  style: DEFAULT_STYLE,
  mappings: [],
  filters: [],
  sorts: [],
  group: null,
  formats: [],
  aggregation: null,
  gaugeMax: null,
  recurrence: null,
};
