import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  /** An option with an `icon` shows it instead of its label. */
  readonly options: readonly { value: Value; label: string; icon?: IconName }[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  readonly className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} className={clsx('flex-row px-[3px]', className)}>
      {/* The track is shorter than the segments' 44-point touch targets. */}
      <View className="absolute inset-x-0 inset-y-[3px] rounded-xl bg-track" />
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            className="min-h-11 shrink grow py-1.5 active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-chip px-1.5 py-1',
                isSelected ? 'bg-surface' : 'bg-transparent',
              )}
            >
              {option.icon ? (
                <Icon name={option.icon} size={20} color={color} />
              ) : (
                <Text
                  variant="caption"
                  weight="semibold"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {option.label}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
