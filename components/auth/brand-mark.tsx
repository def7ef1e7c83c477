import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

const ICON_STYLE = { width: 28, height: 28, borderRadius: 7 };

/** The app's icon and name. */
export function BrandMark(): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-2 pr-2">
      <Image source={require('@/assets/images/icon.png')} style={ICON_STYLE} />
      <Text variant="headline" weight="bold" allowFontScaling={false}>
        Pinrow
      </Text>
    </View>
  );
}
