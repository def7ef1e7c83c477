import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Figure } from '@/components/widget-detail/figure';
import { RowPager, type RowPagerProps } from '@/components/widget-detail/row-pager';
import { getCurrentRow } from '@/engine/layouts/layout';
import { countSkippedCells, getGaugeColor } from '@/engine/layouts/totals';
import { formatRowTexts } from '@/engine/rows/row-outline';
import { ensureContrast } from '@/engine/scene/colors';
import { formatGauge, getGaugeReading } from '@/engine/scene/gauge-reading';
import { useTheme } from '@/hooks/use-theme';
import type { ViewRows } from '@/hooks/use-view-rows';

const RADIUS = 104;
const STROKE_WIDTH = 22;
const CENTER = RADIUS + STROKE_WIDTH / 2;
const ARC_PATH = `M ${CENTER - RADIUS} ${CENTER} A ${RADIUS} ${RADIUS} 0 0 1 ${CENTER + RADIUS} ${CENTER}`;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PROPS = {
  d: ARC_PATH,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;
const SWEEP_DURATION_MS = 900;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface GaugeArcProps {
  readonly fraction: number;
  readonly ruleColor: string | undefined;
}

function GaugeArc({ fraction, ruleColor }: GaugeArcProps): ReactElement {
  const { colors } = useTheme();
  const sweptFraction = useSharedValue(0);
  const sweepProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - sweptFraction.get()),
  }));

  useEffect(() => {
    // `withTiming` jumps to its target when the system reduces motion.
    sweptFraction.set(
      withTiming(fraction, { duration: SWEEP_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [fraction, sweptFraction]);

  return (
    <Svg width={2 * CENTER} height={RADIUS + STROKE_WIDTH}>
      <Path {...ARC_PROPS} stroke={colors.track} />
      {fraction > 0 && (
        <AnimatedPath
          {...ARC_PROPS}
          stroke={ruleColor ? ensureContrast(ruleColor, colors.surface) : colors.primary}
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={sweepProps}
        />
      )}
    </Svg>
  );
}

interface GaugeCardProps extends RowPagerProps {
  readonly rows: ViewRows;
}

export function GaugeCard({ rows, result, onAction }: GaugeCardProps): ReactElement | null {
  const { t } = useTranslation(['widget', 'widget-detail']);
  const { view, outline, context } = rows;
  const reading = getGaugeReading(view, result, context.locale);
  if (reading === null) {
    return null;
  }
  const texts = formatGauge(reading, view, result, context.locale);
  const isPaged = result.totals === null;
  const title = isPaged ? formatRowTexts(getCurrentRow(result), outline, view, context).title : '';
  const skippedCellCount = countSkippedCells(result);

  return (
    <Card className="mt-4 gap-5 p-4 pt-5">
      {title !== '' && (
        <Text variant="headline" numberOfLines={2} className="text-center">
          {title}
        </Text>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={title || view.name}
        aria-valuetext={texts.percent}
        className="items-center"
      >
        <GaugeArc
          fraction={reading.fraction}
          ruleColor={getGaugeColor({ ...context, view, result })}
        />
        <View className="absolute bottom-0 items-center">
          <Text variant="largeTitle">{texts.percent}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} className="max-w-40">
            {t('ofTarget', { value: texts.max })}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-3 border-t border-border pt-4">
        <Figure
          variant="title"
          label={t('current')}
          value={texts.value}
          className="flex-1 items-center"
        />
        <Figure
          variant="title"
          label={t('remaining')}
          value={texts.remaining}
          className="flex-1 items-center"
        />
      </View>
      {skippedCellCount > 0 && (
        <Notice
          tone="warning"
          message={t('widget-detail:chart.skipped', { count: skippedCellCount })}
        />
      )}
      {isPaged && <RowPager result={result} onAction={onAction} />}
    </Card>
  );
}
