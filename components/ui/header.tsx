import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';

const LEADING_ICONS = {
  back: Platform.OS === 'android' ? 'arrow-back' : 'arrow-back-ios-new',
  close: 'close',
} as const;

/** Like the system's own bars, this one grows less than the content, so that its title fits. */
export const MAX_HEADER_FONT_SCALE = 1.2;

interface HeaderProps {
  readonly title?: string;
  readonly leading?: keyof typeof LEADING_ICONS;
  /** Defaults to going back. */
  readonly onLeadingPress?: () => void;
  readonly trailing?: ReactNode;
}

/** The compact bar of a stack screen. */
export function Header({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Equal widths on both sides centre the title.
  const sideWidthClass = trailing ? 'min-w-14' : 'min-w-8';
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 px-4">
      <View className={sideWidthClass}>
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(leading)}
          size={22}
          onPress={onLeadingPress ?? navigation.goBack}
          className="-ml-3"
        />
      </View>
      <View className="flex-1">
        {Boolean(title) && (
          <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="text-center"
          >
            {title}
          </Text>
        )}
      </View>
      <View className={clsx(sideWidthClass, 'flex-row items-center justify-end gap-1')}>
        {trailing}
      </View>
    </View>
  );
}

interface LargeHeaderProps {
  readonly title: string;
  readonly trailing?: ReactNode;
}

/** The large title of a tab, or of a stack screen below its Header. */
export function LargeHeader({ title, trailing }: LargeHeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row flex-wrap content-center items-center gap-x-2 px-4 py-2">
      <Text role="heading" variant="largeTitle" numberOfLines={2} className="max-w-full grow">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
