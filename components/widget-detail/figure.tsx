import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/text';

interface FigureProps {
  readonly label: string;
  readonly value: string;
  readonly variant?: TextProps['variant'];
  readonly className?: string;
}

/** A number below its name in small capitals. */
export function Figure({
  label,
  value,
  variant = 'largeTitle',
  className,
}: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`} aria-live="polite" className={className}>
      <Text variant="overline" color="textMuted" numberOfLines={1}>
        {label}
      </Text>
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}
