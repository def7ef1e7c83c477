import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { MAX_HEADER_FONT_SCALE } from '@/components/ui/header';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface TabsProps<Value> {
  readonly options: readonly { value: Value; label: string; icon?: IconName }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  function selectTab(nextValue: Value): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="tablist" className="flex-row border-b border-border px-4">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => selectTab(option.value)}
            className={clsx(
              'min-h-11 shrink grow flex-row items-center justify-center gap-1.5 rounded-t-xl px-2 active:opacity-70',
              isSelected ? 'bg-primary-container' : 'bg-transparent',
            )}
          >
            {option.icon && <Icon name={option.icon} size={19} color={color} />}
            <Text
              weight="semibold"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              className="shrink"
            >
              {option.label}
            </Text>
            {isSelected && <View className="absolute inset-x-0 bottom-0 h-[3px] bg-primary" />}
          </Pressable>
        );
      })}
    </View>
  );
}
