import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

const VARIANTS = {
  filled: { className: 'bg-primary', color: 'onPrimary' },
  tonal: { className: 'bg-primary-container', color: 'primary' },
  text: { className: 'bg-transparent', color: 'primary' },
  danger: { className: 'bg-danger', color: 'onPrimary' },
  dangerText: { className: 'bg-transparent', color: 'danger' },
} as const;

const SIZES = {
  large: {
    className: 'min-h-[52px] gap-2 rounded-button px-4 py-2',
    textVariant: 'headline',
    iconSize: 20,
  },
  pill: {
    className: 'min-h-9 gap-1.5 rounded-full px-3.5 py-1',
    textVariant: 'label',
    iconSize: 17,
  },
} as const;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  readonly size?: keyof typeof SIZES;
  readonly icon?: IconName;
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
  /** For a `label` that is ambiguous without its surroundings. */
  readonly accessibilityLabel?: string;
  readonly className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { color, className: variantClassName } = VARIANTS[variant];
  const { iconSize, textVariant, className: sizeClassName } = SIZES[size];
  // A pill is as wide as its content, so a spinner beside its label would move its neighbours.
  const isLabelHidden = isLoading && size === 'pill' && !icon;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 justify-center active:opacity-70',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <View
        className={clsx('flex-row items-center justify-center', variantClassName, sizeClassName)}
      >
        {isLoading && (
          <View className={clsx(isLabelHidden && 'absolute inset-0 justify-center')}>
            <Spinner color={color} />
          </View>
        )}
        {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
        <Text
          variant={textVariant}
          color={color}
          className={clsx('shrink text-center', isLabelHidden && 'opacity-0')}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
