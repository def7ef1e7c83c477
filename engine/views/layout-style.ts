import { DEFAULT_STYLE, type Layout, type Style } from '@/engine/configuration';

const STYLE_OVERRIDES: Partial<Record<Layout, Partial<Style>>> = {
  flipCard: { align: 'center', lineLimit: 4 },
  kanban: { lineLimit: 2 },
  card: { lineLimit: 2 },
};

export function getDefaultStyle(layout: Layout): Style {
  return { ...DEFAULT_STYLE, ...STYLE_OVERRIDES[layout] };
}

/** Moves the alignment and line limit to the new layout's defaults, unless the user changed them. */
export function adaptStyleToLayout(style: Style, previousLayout: Layout, layout: Layout): Style {
  const previous = getDefaultStyle(previousLayout);
  const next = getDefaultStyle(layout);
  return {
    ...style,
    align: style.align === previous.align ? next.align : style.align,
    lineLimit: style.lineLimit === previous.lineLimit ? next.lineLimit : style.lineLimit,
  };
}
