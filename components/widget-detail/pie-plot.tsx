import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/text';
import { dimUnselected, type PlotProps } from '@/components/widget-detail/plot-props';
import { getSeriesColor } from '@/engine/scene/chart-slices';
import { ensureContrast } from '@/engine/scene/colors';
import { sumNumbers } from '@/engine/scene/frames';
import { formatNumber, PERCENT_FORMAT } from '@/engine/scene/number-format';
import { useTheme } from '@/hooks/use-theme';

const MAX_RADIUS = 108;
const HOLE_SHARE = 0.64;
const SLICE_GAP = 3;

interface PiePlotProps extends PlotProps {
  readonly isDoughnut: boolean;
  readonly formatValue: (value: number) => string;
}

export function PiePlot({
  points,
  selectedIndex,
  onSelect,
  width,
  locale,
  isDoughnut,
  formatValue,
}: PiePlotProps): ReactElement {
  const { colors } = useTheme();
  const radius = Math.min(MAX_RADIUS, width / 2 - SLICE_GAP);
  const total = sumNumbers(points.map(({ value }) => value));
  const slices = points.map((point, index) => ({
    ...point,
    color: getSeriesColor(index, colors.surface),
    percent: formatNumber(total === 0 ? 0 : point.value / total, PERCENT_FORMAT, locale),
    onPress: () => onSelect(index === selectedIndex ? null : index),
  }));
  const centerSlice = slices[selectedIndex ?? 0];

  function renderCenterLabel(): ReactElement {
    return (
      <View className="max-w-28 items-center">
        <Text variant="title">{centerSlice.percent}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {centerSlice.label}
        </Text>
      </View>
    );
  }

  return (
    <>
      {total > 0 && (
        <View aria-hidden testID="chart-plot" className="self-center">
          <PieChart
            data={slices
              .map(({ value, color, onPress }, index) => ({
                value,
                onPress,
                color: dimUnselected(color, colors.surface, index, selectedIndex),
              }))
              .filter(({ value }) => value > 0)}
            radius={radius}
            donut={isDoughnut}
            innerRadius={radius * HOLE_SHARE}
            innerCircleColor={colors.surface}
            innerCircleBorderWidth={0}
            strokeColor={colors.surface}
            strokeWidth={SLICE_GAP}
            centerLabelComponent={isDoughnut ? renderCenterLabel : undefined}
          />
        </View>
      )}
      <View className="-mx-2 -mb-2">
        {slices.map(({ label, value, color, textColor, percent, onPress }, index) => {
          const ruleStyle = textColor
            ? { color: ensureContrast(textColor, colors.primaryContainer) }
            : undefined;
          return (
            <Pressable
              key={index}
              role="button"
              aria-label={`${label}, ${formatValue(value)}, ${percent}`}
              aria-selected={index === selectedIndex}
              onPress={onPress}
              className={clsx(
                'min-h-11 flex-row items-center gap-2.5 rounded-button px-2.5 active:opacity-60',
                index === selectedIndex ? 'bg-primary-container' : 'bg-transparent',
              )}
            >
              <View className="h-3 w-3 rounded-full" style={{ backgroundColor: color }} />
              <Text weight="medium" numberOfLines={2} className="shrink py-1" style={ruleStyle}>
                {label}
              </Text>
              <Text variant="caption" color="textMuted" className="grow">
                {percent}
              </Text>
              <Text weight="semibold" style={ruleStyle}>
                {formatValue(value)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
