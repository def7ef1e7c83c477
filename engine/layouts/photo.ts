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
import { getChromeTheme } from '@/engine/scene/chrome';
import { isTall, splitBottom, sumNumbers } from '@/engine/scene/frames';
import type { Frame, GradientNode, LocalImage, SceneNode } from '@/engine/scene/scene';
import {
  drawTextStack,
  getCaptionStyle,
  getHeadlineStyle,
  measureTextStack,
} from '@/engine/scene/text';
import type { Theme } from '@/engine/scene/theme';

const TITLE_SCALE = 1.1;
const TALL_TITLE_SCALE = 1.6;
const TITLE_GAP = 3;
const MAX_PLACEHOLDER_TITLE_SHARE = 0.5;

const FADE_STOP_COUNT = 9;
const MAX_FADE_LENGTH = 110;
const MAX_FADE_SHARE = 0.45;

/** Returns the current row's image, when it has been downloaded. */
export function findPhoto(
  result: PipelineResult,
  images: LayoutContext['images'],
): LocalImage | null {
  const column = result.slots.image?.column;
  return column && result.rows.length > 0 ? findImage(images, getCurrentRow(result), column) : null;
}

/** Draws a scrim over `solidHeight` at one edge of `frame`, which then fades out along a cosine. */
function drawFade(
  theme: Theme,
  frame: Frame,
  edge: 'top' | 'bottom',
  solidHeight: number,
): GradientNode {
  const fadeLength = Math.min(frame.height * MAX_FADE_SHARE, MAX_FADE_LENGTH);
  const stops = Array.from({ length: FADE_STOP_COUNT }, (_, index) => {
    const progress = index / (FADE_STOP_COUNT - 1);
    const edgeOffset = Math.min((solidHeight + progress * fadeLength) / frame.height, 1);
    return {
      offset: edge === 'top' ? edgeOffset : 1 - edgeOffset,
      opacity: (1 + Math.cos(progress * Math.PI)) / 2,
    };
  });
  return {
    type: 'gradient',
    frame,
    color: theme.colors.background,
    opacity: theme.scrimOpacity,
    tintedOpacity: 0,
    stops: edge === 'top' ? stops : stops.reverse(),
  };
}

function getTextFrames(nodes: readonly SceneNode[]): Frame[] {
  return nodes.filter((node) => node.type === 'text').map((node) => node.frame);
}

/** Draws the photo over all of `frame`, shaded behind the nodes at its top and at its bottom. */
export function drawPhotoBackdrop(
  theme: Theme,
  photo: LocalImage,
  frame: Frame,
  { topNodes, bottomNodes }: Record<'topNodes' | 'bottomNodes', readonly SceneNode[]>,
): SceneNode[] {
  const topHeight = Math.max(0, ...getTextFrames(topNodes).map(({ y, height }) => y + height));
  const bottomHeight = Math.max(0, ...getTextFrames(bottomNodes).map(({ y }) => frame.height - y));
  return [
    { type: 'image', frame, image: photo, cornerRadius: 0 },
    ...(topNodes.length > 0 ? [drawFade(theme, frame, 'top', topHeight)] : []),
    drawFade(theme, frame, 'bottom', bottomHeight),
  ];
}

/** Draws the title. The photo fills the whole widget, so `drawPhotoBackdrop` draws it. */
export function drawPhoto(baseContext: LayoutContext): LayoutOutput {
  const context = limitFontSize(baseContext, { lineCount: 2.4, emCount: 6 });
  const { theme, frame, size, result, images, widget } = context;
  const row = getCurrentRow(result);
  const hasPhoto = findPhoto(result, images) !== null;
  // Without tabs there is no header over the photo, so the widget's name joins the title.
  const name = hasPhoto && widget.views.length === 1 ? widget.name.toUpperCase() : '';
  const titleStyle = getHeadlineStyle(
    theme,
    isTall(size) ? TALL_TITLE_SCALE : TITLE_SCALE,
    row.textColor,
  );
  const texts = [
    { text: name, style: getCaptionStyle(getChromeTheme(theme, size)) },
    { text: readText(context, row, 'title'), style: titleStyle },
  ];
  const maxTextHeight = frame.height * (hasPhoto ? 1 : MAX_PLACEHOLDER_TITLE_SHARE);
  const textHeight = sumNumbers(
    measureTextStack(texts, { width: frame.width, height: maxTextHeight }),
  );
  const [textFrame, placeholderFrame] = splitBottom(frame, textHeight, TITLE_GAP);
  const placeholder = hasPhoto ? [] : drawImage(theme, null, placeholderFrame);
  return {
    nodes: [...placeholder, ...drawTextStack(texts, textFrame)],
    paging: getPaging(result),
    summary: texts[1].text,
  };
}
