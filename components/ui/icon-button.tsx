import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import type { ColorToken } from '@/constants/theme';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorToken;
  readonly size?: number;
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
  readonly className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  size = 24,
  isLoading = false,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={size} color={color} />}
    </Pressable>
  );
}
