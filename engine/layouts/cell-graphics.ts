import { alignFrame, alignSquare, splitGrid, splitLeft } from '@/engine/scene/frames';
import { drawIcon } from '@/engine/scene/icons';
import type { Frame, LocalImage, SceneNode } from '@/engine/scene/scene';
import { drawAccentFill, drawSurface, TILE_RADIUS } from '@/engine/scene/shapes';
import { drawText, type TextStyle } from '@/engine/scene/text';
import type { Theme } from '@/engine/scene/theme';
import { MAX_RATING } from '@/engine/table/cell-values';

const STAR_SIZE_EMS = 0.92;
export const RATING_WIDTH_EMS = MAX_RATING;
/** One star and a digit. */
export const COMPACT_RATING_WIDTH_EMS = 1.9;
const MIN_STARS_WIDTH_EMS = 3.4;

const EMPTY_STAR_OPACITY = 0.22;
const OUTLINE_OPACITY = 0.5;
const IMAGE_RADIUS_SHARE = 0.2;
const PLACEHOLDER_ICON_SHARE = 0.56;
const MAX_PLACEHOLDER_ICON_SIZE = 32;

/** `frame` must be square. */
export function drawCheckbox(theme: Theme, isChecked: boolean, frame: Frame): SceneNode[] {
  return isChecked
    ? [drawAccentFill(theme, frame), drawIcon('check', frame, theme.onAccentColor)]
    : [drawIcon('circle', frame, theme.colors.text, OUTLINE_OPACITY)];
}

/** `frame` must be square. */
export function drawPlayButton(theme: Theme, frame: Frame): SceneNode[] {
  return [drawAccentFill(theme, frame), drawIcon('play', frame, theme.onAccentColor)];
}

/** Draws five stars in `color`, or one star and the number where five would be too small. */
export function drawRating(
  rating: number,
  frame: Frame,
  style: TextStyle,
  color: string,
): SceneNode[] {
  const { fontSize, align } = style;
  const starSize = STAR_SIZE_EMS * fontSize;
  if (frame.width < MIN_STARS_WIDTH_EMS * fontSize) {
    const compactFrame = alignFrame(frame, { width: COMPACT_RATING_WIDTH_EMS * fontSize }, align);
    const [starFrame, textFrame] = splitLeft(compactFrame, fontSize);
    return [
      drawIcon('star', alignSquare(starFrame, starSize), color),
      ...drawText(String(rating), textFrame, { ...style, align: 'right' }),
    ];
  }
  const starsFrame = alignFrame(frame, { width: RATING_WIDTH_EMS * fontSize }, align);
  return splitGrid(starsFrame, 1, MAX_RATING).map((starFrame, index) =>
    drawIcon(
      'star',
      alignSquare(starFrame, starSize),
      color,
      index < rating ? 1 : EMPTY_STAR_OPACITY,
    ),
  );
}

/** Draws `image`, or a placeholder when the cell has none or its download failed. */
export function drawImage(theme: Theme, image: LocalImage | null, frame: Frame): SceneNode[] {
  const shortSide = Math.min(frame.width, frame.height);
  const cornerRadius = Math.min(shortSide * IMAGE_RADIUS_SHARE, TILE_RADIUS);
  if (image) {
    return [{ type: 'image', frame, image, cornerRadius }];
  }
  const iconSize = Math.min(shortSide * PLACEHOLDER_ICON_SHARE, MAX_PLACEHOLDER_ICON_SIZE);
  return [
    drawSurface(theme, frame, cornerRadius),
    drawIcon('image', alignSquare(frame, iconSize), theme.colors.text, OUTLINE_OPACITY),
  ];
}
