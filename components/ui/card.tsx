import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

const CARD_CLASSES = 'overflow-hidden rounded-card border border-border bg-surface';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  readonly onPress?: () => void;
  /** Requires `onPress`. */
  readonly onLongPress?: () => void;
}

export function Card({ onPress, className, ...props }: CardProps): ReactElement {
  if (!onPress) {
    return <View className={clsx(CARD_CLASSES, className)} {...props} />;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(CARD_CLASSES, 'active:opacity-80', className)}
      {...props}
    />
  );
}
