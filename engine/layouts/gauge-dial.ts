import type { LayoutContext } from '@/engine/layouts/layout';
import { alignFrame, isTall } from '@/engine/scene/frames';
import type { GaugeTexts } from '@/engine/scene/gauge-reading';
import { fillLabel } from '@/engine/scene/labels';
import { parsePath, PATH_MARGIN } from '@/engine/scene/paths';
import type { Frame, PathNode, SceneNode } from '@/engine/scene/scene';
import { drawFittedText, getHeadlineStyle, getSecondaryStyle } from '@/engine/scene/text';

export interface Gauge extends GaugeTexts {
  readonly fraction: number;
  readonly title: string;
  readonly ruleColor?: string;
}

export const DIAL_ASPECT_RATIO = 1.28;
const SWEEP_ANGLE = (4 * Math.PI) / 3;
const TRACK_OPACITY = 0.16;
const MIN_VISIBLE_FRACTION = 0.001;
const DIAL_MARGIN = 3;
// Shares of the dial's width.
const STROKE_SHARE = 0.1;
const PERCENT_BOX = { top: 0.3, width: 0.64, height: 0.29 };
const TARGET_BOX = { top: 0.59, width: 0.64, height: 0.15 };
/** A narrower dial has no room for the target below the percentage. */
const MIN_TARGET_DIAL_WIDTH = 80;

const PERCENT_SCALE = 2;
const TALL_PERCENT_SCALE = 4;
const TALL_TARGET_SCALE = 1.4;

function drawArc(frame: Frame, fraction: number, color: string, opacity: number): PathNode {
  const strokeWidth = frame.width * STROKE_SHARE;
  const center = frame.width / 2;
  const radius = center - strokeWidth / 2 - PATH_MARGIN;
  const formatPoint = (angle: number): string =>
    `${center + radius * Math.sin(angle)} ${center - radius * Math.cos(angle)}`;
  const startAngle = -SWEEP_ANGLE / 2;
  const sweepAngle = SWEEP_ANGLE * fraction;
  const largeArcFlag = sweepAngle > Math.PI ? 1 : 0;
  const arc = `A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(startAngle + sweepAngle)}`;
  const commands = parsePath(`M${formatPoint(startAngle)}${arc}`);
  return { type: 'path', frame, color, opacity, strokeWidth, commands };
}

export function drawDial(
  context: LayoutContext,
  gauge: Gauge,
  area: Frame,
  hasTarget: boolean,
): SceneNode[] {
  const { theme, size, labels } = context;
  const width = Math.min(area.width, (area.height - 2 * DIAL_MARGIN) * DIAL_ASPECT_RATIO);
  const frame = alignFrame(area, { width, height: width / DIAL_ASPECT_RATIO });
  const getBoxFrame = (box: typeof PERCENT_BOX): Frame => ({
    ...alignFrame(frame, { width: width * box.width, height: width * box.height }),
    y: frame.y + width * box.top,
  });
  const centred = { align: 'center', lineLimit: 1 } as const;
  const scale = isTall(size) ? TALL_PERCENT_SCALE : PERCENT_SCALE;
  const percentStyle = { ...getHeadlineStyle(theme, scale, gauge.ruleColor), ...centred };
  const targetTheme = {
    ...theme,
    fontSize: theme.fontSize * (isTall(size) ? TALL_TARGET_SCALE : 1),
  };
  const arcColor = gauge.ruleColor ? percentStyle.color : theme.colors.accent;
  const target =
    hasTarget && width >= MIN_TARGET_DIAL_WIDTH
      ? fillLabel(labels.ofTarget, { value: gauge.max })
      : '';
  return [
    drawArc(frame, 1, theme.colors.text, TRACK_OPACITY),
    ...(gauge.fraction >= MIN_VISIBLE_FRACTION
      ? [drawArc(frame, gauge.fraction, arcColor, 1)]
      : []),
    ...drawFittedText(gauge.percent, getBoxFrame(PERCENT_BOX), percentStyle),
    ...drawFittedText(target, getBoxFrame(TARGET_BOX), {
      ...getSecondaryStyle(targetTheme),
      ...centred,
    }),
  ];
}
