import { findImage, readText } from '@/engine/layouts/cell';
import { drawImage } from '@/engine/layouts/cell-graphics';
import {
  getCurrentRow,
  getPaging,
  type LayoutContext,
  type LayoutOutput,
  limitFontSize,
} from '@/engine/layouts/layout';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { isTall, splitBottom, splitTop } from '@/engine/scene/frames';
import type { Frame, LocalImage, SceneNode } from '@/engine/scene/scene';
import { drawScrim } from '@/engine/scene/shapes';
import { drawText, getHeadlineStyle, measureTextHeight } from '@/engine/scene/text';
import type { Theme } from '@/engine/scene/theme';

const TITLE_SCALE = 1.1;
const TALL_TITLE_SCALE = 1.6;
const TITLE_GAP = 3;
const MAX_PLACEHOLDER_TITLE_SHARE = 0.5;

// A scene has no gradients, so each fade is a stack of faint rectangles of growing height.
const FADE_STEP_COUNT = 20;
const FADE_STEP_OPACITY = 0.042;
/** A fade is at full strength this far inside the text, and ends `FADE_LENGTH` further on. */
const FADE_INSET = 12;
const FADE_LENGTH = 40;

/** Returns the current row's image, when it has been downloaded. */
export function findPhoto(
  result: PipelineResult,
  images: LayoutContext['images'],
): LocalImage | null {
  const column = result.slots.image?.column;
  return column && result.rows.length > 0 ? findImage(images, getCurrentRow(result), column) : null;
}

/** Draws the photo over all of `widgetFrame`, shaded behind the header, the title and the footer. */
export function drawPhotoBackdrop(
  theme: Theme,
  photo: LocalImage,
  widgetFrame: Frame,
  bodyFrame: Frame,
  bodyNodes: readonly SceneNode[],
): SceneNode[] {
  const lowerTextTop = Math.min(
    bodyFrame.y + bodyFrame.height,
    ...bodyNodes.map((node) => node.frame.y),
  );
  const fades = Array.from({ length: FADE_STEP_COUNT }, (_, index) => {
    const offset = (FADE_LENGTH * index) / FADE_STEP_COUNT - FADE_INSET;
    const [topFrame] = splitTop(widgetFrame, bodyFrame.y + offset - TITLE_GAP);
    const [bottomFrame] = splitBottom(widgetFrame, widgetFrame.height - lowerTextTop + offset);
    return [topFrame, bottomFrame].map((frame) =>
      drawScrim(frame, theme.colors.background, FADE_STEP_OPACITY),
    );
  });
  return [{ type: 'image', frame: widgetFrame, image: photo, cornerRadius: 0 }, ...fades.flat()];
}

/** Draws the title. The photo lies behind the header too, so `drawPhotoBackdrop` draws it. */
export function drawPhoto(baseContext: LayoutContext): LayoutOutput {
  const context = limitFontSize(baseContext, { lineCount: 2.4, emCount: 6 });
  const { theme, frame, size, result, images } = context;
  const row = getCurrentRow(result);
  const hasPhoto = findPhoto(result, images) !== null;
  const title = readText(context, row, 'title');
  const style = getHeadlineStyle(
    theme,
    isTall(size) ? TALL_TITLE_SCALE : TITLE_SCALE,
    row.textColor,
  );
  const maxTitleHeight = frame.height * (hasPhoto ? 1 : MAX_PLACEHOLDER_TITLE_SHARE);
  const titleHeight = measureTextHeight(
    title,
    { width: frame.width, height: maxTitleHeight },
    style,
  );
  const [titleFrame, placeholderFrame] = splitBottom(frame, titleHeight, TITLE_GAP);
  const placeholder = hasPhoto ? [] : drawImage(theme, null, placeholderFrame);
  return {
    nodes: [...placeholder, ...drawText(title, titleFrame, style)],
    paging: getPaging(result),
  };
}
