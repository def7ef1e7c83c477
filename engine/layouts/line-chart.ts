import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';

import { formatFittingValues, formatValue, readPointLabel } from '@/engine/layouts/chart-text';
import { isSideBySide } from '@/engine/layouts/figure';
import type { LayoutContext, LayoutOutput } from '@/engine/layouts/layout';
import type { ChartData, ChartPoint } from '@/engine/pipeline/pipeline-result';
import {
  insetFrame,
  isTall,
  splitBottom,
  splitGrid,
  splitLeft,
  splitRight,
  splitTop,
  sumNumbers,
} from '@/engine/scene/frames';
import { getLineXPositions } from '@/engine/scene/line-axis';
import { fillLabel } from '@/engine/scene/labels';
import { parsePath } from '@/engine/scene/paths';
import type { Frame, PathCommand, SceneNode, Size } from '@/engine/scene/scene';
import { drawCapsule, drawDivider } from '@/engine/scene/shapes';
import {
  drawText,
  drawTextStack,
  fitTextStyle,
  getCaptionStyle,
  getHeadlineStyle,
  getLineHeight,
  getSecondaryStyle,
  measureTextStack,
  type StyledText,
  type TextStyle,
} from '@/engine/scene/text';
import { measureWidestText } from '@/engine/scene/text-metrics';

type Domain = readonly [number, number];

const STROKE_WIDTH = 2.2;
const DOT_RADIUS = 3.2;
const HALO_RADIUS = 6;
const AREA_OPACITY = 0.16;
const HALO_OPACITY = 0.25;
/** Points closer than this are joined by straight lines, since a curve would look the same. */
const MIN_CURVED_POINT_SPACING = 6;

const HEADLINE_SCALE = 1.8;
const TALL_HEADLINE_SCALE = 2.3;
const MAX_HEADLINE_HEIGHT_SHARE = 0.3;
const SIDE_HEADLINE_SHARE = 0.33;
const SECTION_GAP = 6;
const TICK_COUNT = 3;
const MAX_TICK_LABEL_SHARE = 0.2;

function getExtent(values: readonly number[]): Domain {
  return [Math.min(...values), Math.max(...values)];
}

function createYScale(domain: Domain, { height }: Size): (value: number) => number {
  const inset = Math.min(HALO_RADIUS, height / 2);
  return scaleLinear(domain, [height - inset, inset]);
}

function traceLine(positions: [number, number][], width: number): PathCommand[] {
  if (positions.length > 1 && width / positions.length >= MIN_CURVED_POINT_SPACING) {
    return parsePath(line().curve(curveMonotoneX)(positions) ?? '');
  }
  return positions.map(([x, y], index) => [index === 0 ? 'M' : 'L', x, y]);
}

function drawPlot(
  { theme }: LayoutContext,
  points: readonly ChartPoint[],
  domain: Domain,
  frame: Frame,
): SceneNode[] {
  const { accent } = theme.colors;
  const xPositions = getLineXPositions(points, [STROKE_WIDTH, frame.width - HALO_RADIUS]);
  const scaleY = createYScale(domain, frame);
  const positions = points.map((point, index): [number, number] => [
    xPositions[index],
    scaleY(point.value),
  ]);
  const [lastX, lastY] = positions[positions.length - 1];

  const crossesZero = domain[0] < 0 && domain[1] > 0;
  const baseY = crossesZero ? scaleY(0) : frame.height;
  const commands = traceLine(positions, frame.width);
  const areaCommands: PathCommand[] = [
    ...commands,
    ['L', lastX, baseY],
    ['L', positions[0][0], baseY],
    ['Z'],
  ];
  const haloFrame = {
    x: frame.x + lastX - HALO_RADIUS,
    y: frame.y + lastY - HALO_RADIUS,
    width: 2 * HALO_RADIUS,
    height: 2 * HALO_RADIUS,
  };
  return [
    ...(crossesZero ? [drawDivider(theme, { ...frame, height: baseY })] : []),
    { type: 'path', frame, commands: areaCommands, color: accent, opacity: AREA_OPACITY },
    { type: 'path', frame, commands, color: accent, opacity: 1, strokeWidth: STROKE_WIDTH },
    drawCapsule(haloFrame, accent, HALO_OPACITY),
    drawCapsule(insetFrame(haloFrame, HALO_RADIUS - DOT_RADIUS), accent),
  ];
}

function drawPlotWithAxes(
  context: LayoutContext,
  points: readonly ChartPoint[],
  extent: Domain,
  frame: Frame,
): SceneNode[] {
  const { theme } = context;
  const style: TextStyle = { ...getCaptionStyle(theme), fontWeight: 'regular', align: 'right' };
  const lineHeight = getLineHeight(style);
  const tickScale = scaleLinear().domain(extent).nice(TICK_COUNT);
  const domain = getExtent(tickScale.domain());
  const ticks = tickScale.ticks(TICK_COUNT);
  const tickLabels = formatFittingValues(context, ticks, frame.width * MAX_TICK_LABEL_SHARE, style);

  const [tickColumn, leftFrame] = splitRight(
    frame,
    measureWidestText(tickLabels, style),
    SECTION_GAP,
  );
  const [axisFrame, upperFrame] = splitBottom(leftFrame, lineHeight + SECTION_GAP);
  const [, plotFrame] = splitTop(upperFrame, lineHeight / 2);
  const scaleY = createYScale(domain, plotFrame);
  const hasRoomForLabels = (ticks.length + 1) * lineHeight <= plotFrame.height;
  const gridNodes = ticks.flatMap((tick, index) => {
    const labelFrame = {
      ...tickColumn,
      y: plotFrame.y + scaleY(tick) - lineHeight / 2,
      height: lineHeight,
    };
    // Rounding to the column's decimals can give neighbouring ticks one text, which would mislead.
    const isDistinct =
      tickLabels.indexOf(tickLabels[index]) === tickLabels.lastIndexOf(tickLabels[index]);
    return [
      drawDivider(theme, { ...plotFrame, height: scaleY(tick) }),
      ...drawText(hasRoomForLabels && isDistinct ? tickLabels[index] : '', labelFrame, style),
    ];
  });
  const [startFrame, endFrame] = splitGrid(axisFrame, 1, 2);
  return [
    ...gridNodes,
    ...drawPlot(context, points, domain, plotFrame),
    ...drawText(readPointLabel(context, points[0]), startFrame, { ...style, align: 'left' }),
    ...drawText(readPointLabel(context, points[points.length - 1]), endFrame, style),
  ];
}

/** The last point's label and value, followed by the lines in `details`. */
function createHeadline(
  context: LayoutContext,
  point: ChartPoint,
  width: number,
  details: readonly string[],
): StyledText[] {
  const { theme, frame, size } = context;
  const value = formatValue(context, point.value);
  const maxSize = { width, height: frame.height * MAX_HEADLINE_HEIGHT_SHARE };
  const scale = isTall(size) ? TALL_HEADLINE_SCALE : HEADLINE_SCALE;
  const valueStyle = { ...getHeadlineStyle(theme, scale, point.textColor), lineLimit: 1 };
  return [
    { text: readPointLabel(context, point).toUpperCase(), style: getCaptionStyle(theme) },
    { text: value, style: fitTextStyle(value, maxSize, valueStyle) },
    ...details.map((text) => ({
      text,
      style: fitTextStyle(text, maxSize, getSecondaryStyle(theme)),
    })),
  ];
}

export function drawLineChart(context: LayoutContext, { points }: ChartData): LayoutOutput {
  const { theme, frame, size, labels } = context;
  const extent = getExtent(points.map((point) => point.value));
  const lastPoint = points[points.length - 1];
  const low = fillLabel(labels.low, { value: formatValue(context, extent[0]) });
  const high = fillLabel(labels.high, { value: formatValue(context, extent[1]) });

  if (isSideBySide(context)) {
    const split = theme.align === 'right' ? splitRight : splitLeft;
    const [headlineFrame, plotFrame] = split(frame, frame.width * SIDE_HEADLINE_SHARE, SECTION_GAP);
    const headline = createHeadline(context, lastPoint, headlineFrame.width, [high, low]);
    return {
      nodes: [
        ...drawTextStack(headline, headlineFrame),
        ...drawPlot(context, points, extent, plotFrame),
      ],
    };
  }
  const headline = createHeadline(
    context,
    lastPoint,
    frame.width,
    isTall(size) ? [`${low} · ${high}`] : [],
  );
  const headlineHeight = sumNumbers(measureTextStack(headline, frame));
  const [headlineFrame, plotFrame] = splitTop(
    frame,
    headlineHeight + (isTall(size) ? SECTION_GAP : 0),
  );
  const draw = isTall(size) ? drawPlotWithAxes : drawPlot;
  return {
    nodes: [...drawTextStack(headline, headlineFrame), ...draw(context, points, extent, plotFrame)],
  };
}
