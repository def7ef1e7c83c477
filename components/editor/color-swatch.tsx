import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';

interface ColorSwatchProps {
  readonly label: string;
  readonly color: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly children?: ReactNode;
}

export function ColorSwatch({
  label,
  color,
  isSelected,
  onPress,
  children,
}: ColorSwatchProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={clsx(
        'h-11 w-11 rounded-full border-2 p-0.5 active:opacity-70',
        isSelected ? 'border-primary' : 'border-transparent',
      )}
    >
      <View
        className="flex-1 items-center justify-center rounded-full border border-border"
        style={{ backgroundColor: color }}
      >
        {children}
      </View>
    </Pressable>
  );
}

export function ColorDot({ color }: { readonly color: string }): ReactElement {
  return (
    <View
      className="h-6 w-6 rounded-full border border-border"
      style={{ backgroundColor: color }}
    />
  );
}
