import type {
  Aggregation,
  FontFamily,
  Mapping,
  Operator,
  SortRule,
  View,
  WidgetSize,
} from '@/engine/configuration';
import type { ColorPresetName } from '@/engine/scene/colors';
import type { CellValue } from '@/engine/table/table';
import type { TemplateColumn } from '@/engine/templates/template-table';
import type englishLabels from '@/locales/en/templates.json';

export type TemplateLabels = typeof englishLabels;

export type MappingDefinition = Pick<Mapping, 'slot' | 'column'> &
  Partial<Pick<Mapping, 'render' | 'speechLanguage'>>;

export interface FilterDefinition {
  readonly column: string;
  readonly op: Operator;
  readonly value?: string;
}

export interface FormatDefinition extends FilterDefinition {
  readonly textColor: string;
}

type ViewSettings = Omit<View, 'id' | 'style' | 'mappings' | 'filters' | 'sorts' | 'formats'>;

/** A view without ids. An omitted setting has the value of `DEFAULT_VIEW`. */
export interface ViewDefinition extends Partial<ViewSettings> {
  readonly name: string;
  readonly layout: View['layout'];
  readonly mappings: readonly MappingDefinition[];
  readonly filters?: readonly FilterDefinition[];
  readonly sorts?: readonly Omit<SortRule, 'id'>[];
  readonly formats?: readonly FormatDefinition[];
}

export interface WidgetDefinition {
  readonly name: string;
  readonly size: WidgetSize;
  /** The default follows the system's light or dark mode. */
  readonly preset?: ColorPresetName;
  readonly fontFamily?: FontFamily;
  /** The free plan keeps only the first, so that view must be useful alone. */
  readonly views: readonly ViewDefinition[];
}

export interface TemplateDefinition {
  /** Formula columns come last. */
  readonly columns: readonly TemplateColumn[];
  /** Cells in column order, without the formula columns. */
  readonly rows: readonly (readonly CellValue[])[];
  /** The gallery previews the first. */
  readonly widgets: readonly WidgetDefinition[];
}

export const SUM: Aggregation = { function: 'sum', dateBucket: null, invertSign: false };
