import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/text';
import { CellImage, SpeechButton } from '@/components/widget-detail/cell-controls';
import { RowPager, type RowPagerProps } from '@/components/widget-detail/row-pager';
import { FONT_NAMES } from '@/constants/fonts';
import { SHADOWS } from '@/constants/theme';
import { getCurrentRow } from '@/engine/layouts/layout';
import type { FormattedRow } from '@/engine/pipeline/pipeline-result';
import { formatCell } from '@/engine/scene/cell-format';
import { ensureContrast, resolveColors } from '@/engine/scene/colors';
import { getCell, getImageUrl } from '@/engine/table/cell-values';
import { useTheme } from '@/hooks/use-theme';
import type { ViewRows } from '@/hooks/use-view-rows';

const FLIP_DURATION_MS = 420;
const PERSPECTIVE = 1200;
const HIDDEN_ANGLES = { front: 180, back: -180 };
const EDGE_ON_ANGLE = 90;
const MAX_HEADLINE_LENGTH = 32;

interface FlipCardProps extends RowPagerProps {
  readonly rows: ViewRows;
  readonly isFlipped: boolean;
}

export function FlipCard({ rows, result, isFlipped, onAction }: FlipCardProps): ReactElement {
  const row = getCurrentRow(result);

  function flipCard(): void {
    playSelectionHaptic();
    onAction({ type: 'flip' });
  }

  return (
    <View testID="flip-card" className="gap-3">
      {/* A new card mounts face up, since turning it back would show its answer. */}
      <View key={row.id} className="flex-row">
        <CardFace rows={rows} row={row} slot="front" isVisible={!isFlipped} onPress={flipCard} />
        <CardFace rows={rows} row={row} slot="back" isVisible={isFlipped} onPress={flipCard} />
      </View>
      <RowPager result={result} onAction={onAction} />
    </View>
  );
}

interface CardFaceProps {
  readonly rows: ViewRows;
  readonly row: FormattedRow;
  readonly slot: 'front' | 'back';
  readonly isVisible: boolean;
  readonly onPress: () => void;
}

function CardFace({ rows, row, slot, isVisible, onPress }: CardFaceProps): ReactElement {
  const { view, result, context } = rows;
  const colors = resolveColors(view.style, useTheme().colorScheme);
  const { column, mapping } = result.slots[slot] ?? {};
  const text = column ? formatCell(row, column, context, view.recurrence) : '';
  const imageUrl =
    column && mapping?.render === 'image' ? getImageUrl(getCell(row, column.name)) : null;
  const captionStyle = { color: colors.accent };
  const textStyle = {
    color: row.textColor ? ensureContrast(row.textColor, colors.background) : colors.text,
    fontFamily: FONT_NAMES[view.style.fontFamily].bold,
  };

  const targetAngle = isVisible ? 0 : HIDDEN_ANGLES[slot];
  const angle = useSharedValue(targetAngle);
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(angle.get()) < EDGE_ON_ANGLE ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));

  useEffect(() => {
    // `withTiming` jumps to its target when the system reduces motion.
    angle.set(withTiming(targetAngle, { duration: FLIP_DURATION_MS }));
  }, [angle, targetAngle]);

  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles[slot], !isVisible && styles.hidden, rotationStyle]}
    >
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-[200px] grow items-center justify-between gap-3 rounded-widget p-5 active:opacity-90"
        style={[SHADOWS.widget, { backgroundColor: colors.background }]}
      >
        <Text variant="overline" numberOfLines={1} style={captionStyle}>
          {column?.name}
        </Text>
        {imageUrl === null ? (
          <Text
            variant={text.length > MAX_HEADLINE_LENGTH ? 'title' : 'largeTitle'}
            className="max-w-full text-center"
            style={textStyle}
          >
            {text}
          </Text>
        ) : (
          <CellImage
            uri={rows.getImageUri(imageUrl)}
            contentFit="contain"
            className="h-44 w-full"
          />
        )}
        <Text variant="caption" style={captionStyle}>
          {slot === 'front' ? context.labels.flip : context.labels.flipBack}
        </Text>
      </Pressable>
      {mapping?.render === 'speech' && text !== '' && (
        <SpeechButton
          text={text}
          className="absolute bottom-2.5 right-2.5 bg-surface"
          onPress={() => rows.speakCell(row.id, slot)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  front: { width: '100%' },
  // Both faces stay in the layout, so the card is as tall as the longer text needs.
  back: { width: '100%', marginStart: '-100%' },
  hidden: { pointerEvents: 'none' },
});
