import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/text';

interface Tile<Value> {
  readonly value: Value;
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly picture: ReactNode;
}

interface TileGridProps<Value> {
  readonly label: string;
  readonly tiles: readonly Tile<Value>[];
  /** The share of the window's width that one tile needs at the default text size, in points. */
  readonly minTileWidth: number;
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function TileGrid<Value extends string>({
  label,
  tiles,
  minTileWidth,
  value,
  onChange,
}: TileGridProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(width / (minTileWidth * fontScale)));
  // Rounding down keeps the last tile of a row from wrapping.
  const tileWidthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {tiles.map((tile) => {
        const isSelected = tile.value === value;
        return (
          <Pressable
            key={tile.value}
            role="radio"
            aria-label={tile.accessibilityLabel ?? tile.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(tile.value);
            }}
            className="p-1 active:opacity-70"
            style={{ width: `${tileWidthPercent}%` }}
          >
            <View
              className={clsx(
                'min-h-[68px] grow items-center justify-center gap-1 rounded-button py-2',
                isSelected
                  ? 'border-2 border-primary bg-primary-container'
                  : 'border border-border bg-surface px-px',
              )}
            >
              {tile.picture}
              <Text
                variant="small"
                color={isSelected ? 'primary' : 'textMuted'}
                numberOfLines={2}
                className="text-center"
              >
                {tile.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
