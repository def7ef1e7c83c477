import type { View, WidgetReference } from '@/engine/configuration';
import type { FormattedRow, PipelineResult } from '@/engine/pipeline/pipeline-result';
import { getChromeTheme } from '@/engine/scene/chrome';
import { LINE_HEIGHT_RATIOS } from '@/engine/scene/font-metrics';
import type { FooterStatus, Paging } from '@/engine/scene/footer';
import { describeMessage, drawMessage, type Message } from '@/engine/scene/message';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import type { SceneEnvironment, SceneInput } from '@/engine/scene/scene-input';
import type { Theme } from '@/engine/scene/theme';

export interface LayoutContext
  extends SceneEnvironment, Pick<SceneInput, 'widget' | 'state' | 'images'> {
  readonly reference: WidgetReference;
  readonly view: View;
  readonly result: PipelineResult;
  readonly theme: Theme;
  /** The area between the header and the footer. */
  readonly frame: Frame;
}

export interface LayoutOutput extends FooterStatus {
  readonly nodes: readonly SceneNode[];
  /** For screen readers. The default is the nodes' text, in drawing order. */
  readonly summary?: string;
}

/**
 * Applies `scale` to the font size, then reduces it until the frame is `lineCount` lines high and
 * `emCount` ems wide, which is what the calling layout needs for one whole item.
 */
export function limitFontSize(
  context: LayoutContext,
  { lineCount, emCount, scale = 1 }: { lineCount: number; emCount: number; scale?: number },
): LayoutContext {
  const { theme, frame } = context;
  const heightLimit = frame.height / (lineCount * LINE_HEIGHT_RATIOS[theme.fontFamily]);
  const fontSize = Math.min(theme.fontSize * scale, heightLimit, frame.width / emCount);
  return { ...context, theme: { ...theme, fontSize } };
}

/** Returns the row that a paged layout shows. The result must have rows. */
export function getCurrentRow(result: PipelineResult): FormattedRow {
  return result.rows[result.pageIndex - result.rowOffset];
}

export function getPaging(result: PipelineResult): Paging {
  return { pageIndex: result.pageIndex, pageCount: result.filteredRowCount };
}

export function drawBodyMessage(
  { theme, size, frame }: Pick<LayoutContext, 'theme' | 'size' | 'frame'>,
  message: Message,
): LayoutOutput {
  return {
    nodes: drawMessage(getChromeTheme(theme, size), message, frame),
    summary: describeMessage(message),
  };
}
