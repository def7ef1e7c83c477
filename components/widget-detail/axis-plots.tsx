import { clsx } from 'clsx';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  StyleSheet,
  type TextStyle,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  BarChart,
  type BarChartPropsType,
  LineChart,
  type LineChartPropsType,
} from 'react-native-gifted-charts';
import { useSharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { dimUnselected, type PlotProps } from '@/components/widget-detail/plot-props';
import { FONT_NAMES } from '@/constants/fonts';
import type { ThemeColors } from '@/constants/theme';
import { ensureContrast } from '@/engine/scene/colors';
import { type DateStyle, formatCalendarDay } from '@/engine/scene/date-format';
import { clampNumber } from '@/engine/scene/frames';
import { getLineXPositions } from '@/engine/scene/line-axis';
import { formatTick, getValueAxis, type ValueAxis } from '@/engine/scene/value-axis';
import type { NumberFormat } from '@/engine/table/table';
import { useTheme } from '@/hooks/use-theme';

const PLOT_HEIGHT = 190;
/** The space that the library leaves above the top rule. */
const PLOT_MARGIN = 10;
const Y_LABEL_WIDTH = 52;
const MIN_BAR_STEP = 44;
/** A longer label is cut off at `MIN_BAR_STEP`, so it gets a wider step and a second line. */
const MAX_SHORT_LABEL_LENGTH = 6;
const MIN_LONG_LABEL_BAR_STEP = 66;
const MAX_BAR_STEP = 136;
const BAR_GAP = 8;
const BAR_RADIUS = 6;
const LINE_INSET = 8;
const MARKER_SIZE = 14;
/** A horizontal drag of this length reads the line. A vertical one scrolls the list. */
const DRAG_THRESHOLD = 10;

interface AxisPlotProps extends PlotProps {
  readonly numberFormat: NumberFormat | undefined;
  /** For the labels below bars. */
  readonly dateStyle: DateStyle;
}

/** The plots pass values in ticks, because the library's own scaling rounds small numbers. */
function getAxisProps(
  axis: ValueAxis,
  originTick: number,
  { width, numberFormat, locale }: AxisPlotProps,
  colors: ThemeColors,
): BarChartPropsType & LineChartPropsType {
  const { minTick, maxTick } = axis;
  const labelStyle: TextStyle = {
    color: colors.textMuted,
    fontSize: 10,
    fontFamily: FONT_NAMES.inter.medium,
  };
  return {
    width: width - Y_LABEL_WIDTH,
    stepValue: 1,
    stepHeight: PLOT_HEIGHT / (maxTick - minTick),
    maxValue: maxTick - originTick,
    noOfSections: maxTick - originTick,
    formatYLabel: (tick) => formatTick(Number(tick) + originTick, axis, numberFormat, locale),
    yAxisLabelWidth: Y_LABEL_WIDTH,
    yAxisTextStyle: labelStyle,
    yAxisThickness: 0,
    xAxisLabelTextStyle: { ...labelStyle, paddingHorizontal: BAR_GAP / 2 },
    xAxisColor: colors.border,
    rulesColor: colors.border,
    rulesType: 'solid',
    endSpacing: 0,
  };
}

/** Bars keep a touchable width, and scroll when they do not fit. */
export function BarPlot(props: AxisPlotProps): ReactElement {
  const { points, selectedIndex, onSelect, width, locale, dateStyle } = props;
  const { colors } = useTheme();
  const scrollOffset = useSharedValue(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const valueAxis = getValueAxis([0, ...points.map(({ value }) => value)]);
  // The library needs a section above the zero line.
  const axis = { ...valueAxis, maxTick: Math.max(1, valueAxis.maxTick) };
  const hasLongLabels = points.some(
    ({ label, day }) => day === null && label.length > MAX_SHORT_LABEL_LENGTH,
  );
  const visibleWidth = width - Y_LABEL_WIDTH;
  const fittingStep = visibleWidth / points.length;
  const minStep = hasLongLabels ? MIN_LONG_LABEL_BAR_STEP : MIN_BAR_STEP;
  const isScrollable = fittingStep < minStep;
  // Half a bar at the edge shows that the plot scrolls.
  const visibleBarCount = Math.round(visibleWidth / minStep) - 0.5;
  const barStep = isScrollable
    ? visibleWidth / visibleBarCount
    : Math.min(fittingStep, MAX_BAR_STEP);
  const bars = points.map(({ label, day, value, textColor }, index) => {
    const color = textColor ? ensureContrast(textColor, colors.surface) : colors.primary;
    return {
      label: day === null ? label : formatCalendarDay(day, dateStyle, locale),
      value: value / axis.step,
      frontColor: dimUnselected(color, colors.surface, index, selectedIndex),
    };
  });

  // The card's arrow buttons can select a bar that is outside the visible range.
  useEffect(() => {
    if (selectedIndex !== null) {
      const barStart = selectedIndex * barStep;
      const x = clampNumber(scrollOffset.get(), barStart + barStep - visibleWidth, barStart);
      scrollViewRef.current?.scrollTo({ x, animated: false });
    }
  }, [barStep, scrollOffset, selectedIndex, visibleWidth]);

  // A short bar is too small a target, so a tap anywhere in its column selects it.
  const gesture = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD)
    .runOnJS(true)
    .onStart(({ x }) => {
      const index = Math.floor((x - Y_LABEL_WIDTH + scrollOffset.get()) / barStep);
      onSelect(index === selectedIndex ? null : clampNumber(index, 0, points.length - 1));
    });

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden testID="chart-plot" collapsable={false} className="overflow-hidden">
        <BarChart
          {...getAxisProps(axis, 0, props, colors)}
          data={bars}
          barWidth={barStep - BAR_GAP}
          spacing={BAR_GAP}
          initialSpacing={0}
          disablePress
          barBorderTopLeftRadius={BAR_RADIUS}
          barBorderTopRightRadius={BAR_RADIUS}
          mostNegativeValue={axis.minTick}
          noOfSectionsBelowXAxis={Math.abs(axis.minTick)}
          xAxisLabelsAtBottom={axis.minTick < 0}
          xAxisTextNumberOfLines={hasLongLabels ? 2 : 1}
          scrollRef={scrollViewRef}
          disableScroll={!isScrollable}
          scrollToEnd={isScrollable && points[0].day !== null}
          scrollAnimation={false}
          onScroll={({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
            scrollOffset.set(nativeEvent.contentOffset.x)
          }
        />
      </View>
    </GestureDetector>
  );
}

/** Fits every point. A tap or a horizontal drag selects the nearest one. */
export function LinePlot(props: AxisPlotProps): ReactElement {
  const { points, selectedIndex, onSelect, width } = props;
  const { colors } = useTheme();
  const axis = getValueAxis(points.map(({ value }) => value));
  const { step, minTick, maxTick } = axis;
  const lastIndex = points.length - 1;
  const xPositions = useMemo(
    () => getLineXPositions(points, [Y_LABEL_WIDTH + LINE_INSET, width - LINE_INSET]),
    [points, width],
  );
  const data = useMemo(
    () =>
      points.map(({ value }, index) => ({
        value: value / step - minTick,
        spacing: (xPositions[index + 1] ?? width) - xPositions[index],
      })),
    [minTick, points, step, width, xPositions],
  );
  const markerIndex = selectedIndex ?? lastIndex;
  const markerHeight = (PLOT_HEIGHT * data[markerIndex].value) / (maxTick - minTick);
  const labelIndexes = Array.from(new Set([0, lastIndex]));

  function selectNearestPoint({ x }: { readonly x: number }): void {
    const distances = xPositions.map((position) => Math.abs(position - x));
    onSelect(distances.indexOf(Math.min(...distances)));
  }

  // The library's own pointer claims every touch, which would stop the list from scrolling.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .runOnJS(true)
      .onUpdate(selectNearestPoint),
    Gesture.Tap().maxDistance(DRAG_THRESHOLD).runOnJS(true).onStart(selectNearestPoint),
  );

  return (
    <View aria-hidden>
      <GestureDetector gesture={gesture}>
        <View testID="chart-plot" collapsable={false} style={styles.linePlot}>
          <LineChart
            {...getAxisProps(axis, minTick, props, colors)}
            data={data}
            initialSpacing={xPositions[0] - Y_LABEL_WIDTH}
            color={colors.primary}
            thickness={2.5}
            areaChart
            startFillColor={colors.primary}
            endFillColor={colors.primary}
            startOpacity={0.28}
            endOpacity={0.02}
            hideDataPoints
            disableScroll
          />
          <View
            className="absolute items-center"
            style={{
              left: xPositions[markerIndex] - MARKER_SIZE / 2,
              top: PLOT_MARGIN + PLOT_HEIGHT - markerHeight - MARKER_SIZE / 2,
              height: markerHeight + MARKER_SIZE / 2,
            }}
          >
            <View
              className="rounded-full border-2 border-surface bg-primary"
              style={styles.marker}
            />
            <View className="w-px flex-1 bg-primary" />
          </View>
        </View>
      </GestureDetector>
      <View
        className={clsx('flex-row gap-4', lastIndex === 0 ? 'justify-center' : 'justify-between')}
        style={styles.lineLabels}
      >
        {labelIndexes.map((index) => (
          <Text
            key={index}
            variant="small"
            weight="medium"
            color="textMuted"
            numberOfLines={1}
            className="shrink"
          >
            {points[index].label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  linePlot: {
    height: PLOT_HEIGHT + 2 * PLOT_MARGIN,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  lineLabels: { marginLeft: Y_LABEL_WIDTH },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
});
