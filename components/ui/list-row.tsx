import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const ROW_CLASSES = 'min-h-[50px] flex-row items-center gap-3 px-3.5';
/** Below this window width, divided by the font scale, a value beside the title breaks mid-word. */
const MIN_WIDTH_FOR_INLINE_VALUE = 280;

const VARIANTS = {
  plain: { textVariant: 'body', weight: 'regular', color: 'text', iconColor: 'primary' },
  strong: { textVariant: 'headline', weight: 'semibold', color: 'text', iconColor: 'primary' },
  action: { textVariant: 'body', weight: 'semibold', color: 'primary', iconColor: 'primary' },
  danger: { textVariant: 'body', weight: 'regular', color: 'danger', iconColor: 'danger' },
} as const;

export interface ListRowProps extends AccessibilityProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Muted text before `trailing`, or below the title when the text is large. */
  readonly value?: string;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconName;
  readonly leading?: ReactNode;
  /** Screen readers cannot reach a control in here when the row has `onPress`. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  /** Defaults to true for a `plain` or `strong` row with `onPress`. */
  readonly hasChevron?: boolean;
  readonly isDisabled?: boolean;
  readonly className?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  variant = 'plain',
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = variant === 'plain' || variant === 'strong',
  isDisabled = false,
  className,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { textVariant, weight, color, iconColor } = VARIANTS[variant];
  const { width, fontScale } = useWindowDimensions();
  const isValueInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_VALUE;
  // The subtitle keeps its contrast, because it says why the row is disabled.
  const disabledClass = clsx(isDisabled && 'opacity-40');
  const valueText = Boolean(value) && (
    <Text
      variant="label"
      weight="regular"
      color="textMuted"
      numberOfLines={2}
      className={clsx(isValueInline && 'max-w-[40%] text-right', disabledClass)}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && (
        <View className={disabledClass}>
          <Icon name={icon} color={iconColor} />
        </View>
      )}
      {Boolean(leading) && <View className={disabledClass}>{leading}</View>}
      <View className="min-w-[25%] flex-1 py-3">
        <Text
          variant={textVariant}
          weight={weight}
          color={color}
          numberOfLines={3}
          className={disabledClass}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {!isValueInline && valueText}
      </View>
      {isValueInline && valueText}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View className={clsx(ROW_CLASSES, className)} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:bg-track', className)}
      {...accessibilityProps}
    >
      {content}
      {hasChevron && !isDisabled && (
        <View className="-mx-1">
          <Icon name="chevron-right" />
        </View>
      )}
    </Pressable>
  );
}
