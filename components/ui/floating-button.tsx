import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { SHADOWS } from '@/constants/theme';

interface FloatingButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
}

/** The round button at its parent's bottom right. A list beneath it needs `pb-24`. */
export function FloatingButton({
  label,
  onPress,
  icon = 'add',
}: FloatingButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={SHADOWS.floating}
      className="absolute bottom-5 right-5 h-[58px] w-[58px] items-center justify-center rounded-full bg-primary active:opacity-80"
    >
      <Icon name={icon} size={28} color="onPrimary" />
    </Pressable>
  );
}
