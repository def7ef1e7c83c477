import type { TextAlign } from '@/engine/configuration';
import { alignSquare, splitBottom } from '@/engine/scene/frames';
import type { Frame, RectNode, TapTargetNode, WidgetAction } from '@/engine/scene/scene';
import { sanitizeText } from '@/engine/scene/text';
import { SURFACE_OPACITY, type Theme } from '@/engine/scene/theme';

export const TILE_RADIUS = 10;
export const TILE_GAP = 5;

const DIVIDER_HEIGHT = 0.75;
const DIVIDER_OPACITY = 0.12;
/** In tinted mode a fill and the label on it have one colour, so the fill must be translucent. */
const TINTED_FILL_OPACITY = 0.28;

export function drawRect(
  frame: Frame,
  color: string,
  maxCornerRadius: number = 0,
  opacity: number = 1,
): RectNode {
  const cornerRadius = Math.min(maxCornerRadius, frame.width / 2, frame.height / 2);
  return { type: 'rect', frame, color, opacity, cornerRadius };
}

/** Draws a rectangle with fully rounded ends: a circle when `frame` is square. */
export function drawCapsule(frame: Frame, color: string, opacity: number = 1): RectNode {
  return drawRect(frame, color, Infinity, opacity);
}

/** The diameter is a whole number, so that snapping to pixels leaves the dot round. */
export function drawDot(
  frame: Frame,
  diameter: number,
  color: string,
  align?: TextAlign,
): RectNode {
  return drawCapsule(alignSquare(frame, Math.round(diameter), align), color);
}

export function drawSurface(theme: Theme, frame: Frame, radius: number = TILE_RADIUS): RectNode {
  return drawRect(frame, theme.colors.text, radius, SURFACE_OPACITY);
}

/** Draws a capsule that carries a label or an icon in `theme.onAccentColor`. */
export function drawAccentFill(theme: Theme, frame: Frame): RectNode {
  return { ...drawCapsule(frame, theme.colors.accent), tintedOpacity: TINTED_FILL_OPACITY };
}

/** Draws a hairline along the bottom edge of `frame`. */
export function drawDivider(theme: Theme, frame: Frame): RectNode {
  const [lineFrame] = splitBottom(frame, DIVIDER_HEIGHT);
  return drawRect(lineFrame, theme.colors.text, 0, DIVIDER_OPACITY);
}

/** Tinted mode would draw a scrim in the text's colour, so there it is invisible. */
export function drawScrim(frame: Frame, color: string, opacity: number): RectNode {
  return { ...drawRect(frame, color, 0, opacity), tintedOpacity: 0 };
}

export function createTapTarget(frame: Frame, action: WidgetAction, label: string): TapTargetNode {
  return { type: 'tapTarget', frame, action, accessibilityLabel: sanitizeText(label) };
}
