import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorToken | 'white';
}

/** Hidden from screen readers: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 22, color = 'textMuted' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color === 'white' ? color : colors[color]}
    />
  );
}
