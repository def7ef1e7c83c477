import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { AVATAR_COLORS } from '@/constants/theme';

const SIZES = {
  small: { className: 'h-[34px] w-[34px]', textVariant: 'label' },
  large: { className: 'h-12 w-12', textVariant: 'title' },
} as const;

interface AvatarProps {
  readonly name: string;
  readonly size?: keyof typeof SIZES;
}

export function Avatar({ name, size = 'small' }: AvatarProps): ReactElement {
  const characters = Array.from(name.trim());
  const nameHash = characters.reduce(
    (sum, character) => sum + character.charCodeAt(0),
    characters.length,
  );
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full', SIZES[size].className)}
      style={{ backgroundColor: AVATAR_COLORS[nameHash % AVATAR_COLORS.length] }}
    >
      <Text
        variant={SIZES[size].textVariant}
        weight="bold"
        color="onPremium"
        allowFontScaling={false}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
