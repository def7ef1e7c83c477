import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const TONES = {
  primary: { className: 'bg-primary-container', color: 'primary' },
  neutral: { className: 'bg-track', color: 'textMuted' },
  warning: { className: 'bg-warning-container', color: 'warning' },
  danger: { className: 'bg-danger-container', color: 'danger' },
  premium: { className: 'bg-premium', color: 'onPremium' },
} as const;

interface BadgeProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly tone?: keyof typeof TONES;
  readonly numberOfLines?: number;
  readonly className?: string;
}

export function Badge({
  label,
  icon,
  tone = 'primary',
  numberOfLines = 1,
  className,
}: BadgeProps): ReactElement {
  const { color, className: toneClassName } = TONES[tone];
  return (
    <View
      className={clsx(
        'min-h-7 shrink flex-row items-center gap-1 rounded-chip px-2.5',
        toneClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
