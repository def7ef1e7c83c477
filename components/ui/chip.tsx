import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface ChipProps extends AccessibilityProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  ...accessibilityProps
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'primary';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={handlePress}
      className="min-h-11 max-w-64 justify-center active:opacity-70"
      {...accessibilityProps}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-chip px-3',
          isSelected ? 'bg-primary' : 'bg-primary-container',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
