import {
  DEFAULT_VIEW,
  type FormatRule,
  type Layout,
  type RenderType,
  type Style,
  type View,
} from '@/engine/configuration';
import { COLOR_PRESETS, type ColorPresetName } from '@/engine/scene/colors';
import type { SceneInput } from '@/engine/scene/scene-input';
import type { WidgetState } from '@/engine/scene/widget-state';
import type { Table } from '@/engine/table/table';
import { getDefaultStyle } from '@/engine/views/layout-style';

export interface GallerySample extends Partial<Pick<SceneInput, 'warning' | 'fetchedAt'>> {
  readonly name: string;
  readonly widgetName: string;
  /** Null stands for a project without a snapshot. */
  readonly table: Table | null;
  readonly view: View;
  /** The first tab shows `view`. */
  readonly tabNames?: readonly string[];
  readonly state?: Partial<WidgetState>;
}

interface ViewOptions extends Partial<Omit<View, 'style'>> {
  readonly preset?: ColorPresetName;
  readonly style?: Partial<Style>;
}

/** `columns` has each slot's column name, or its column name and render type. */
export function defineView(
  layout: Layout,
  columns: Record<string, string | [string, RenderType]>,
  { preset, style, ...rules }: ViewOptions = {},
): View {
  const mappings = Object.entries(columns).map(([slot, entry]) => {
    const [column, render] = typeof entry === 'string' ? ([entry, 'text'] as const) : entry;
    return { id: slot, slot, column, render, speechLanguage: null };
  });
  const bgColor = preset ? COLOR_PRESETS[preset].background : null;
  return {
    ...DEFAULT_VIEW,
    id: 'view',
    name: 'All',
    layout,
    mappings,
    style: { ...getDefaultStyle(layout), bgColor, ...style },
    ...rules,
  };
}

export function defineRedRule(
  column: string,
  op: FormatRule['op'],
  value: string | null = null,
): FormatRule {
  return { id: 'rule', column, op, value, textColor: '#C2342A' };
}
