import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingButton } from '@/components/ui/floating-button';
import { playSelectionHaptic } from '@/components/ui/haptics';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SHADOWS } from '@/constants/theme';

/** Separates the menu from the cards of a similar colour behind it. */
const SCRIM_COLOR = 'rgba(0, 0, 0, 0.25)';

interface QuickMenuProps<Value> {
  readonly items: readonly { value: Value; label: string; icon: IconName }[];
  readonly onSelect: (value: Value) => void;
}

/** A floating button that opens a menu above itself. The menu scrolls when its parent is short. */
export function QuickMenu<Value extends string>({
  items,
  onSelect,
}: QuickMenuProps<Value>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  function selectItem(value: Value): void {
    playSelectionHaptic();
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      {isOpen && (
        <View
          accessibilityViewIsModal
          className="absolute inset-0 items-end justify-end pb-[88px] pr-5 pt-2"
        >
          <Pressable
            role="button"
            aria-label={t('common:dismiss')}
            onPress={() => setIsOpen(false)}
            className="absolute inset-x-0"
            // The negative offsets extend it through the screen's safe-area padding.
            style={{ backgroundColor: SCRIM_COLOR, top: -insets.top, bottom: -insets.bottom }}
          />
          <View
            role="menu"
            className="w-[232px] shrink overflow-hidden rounded-card bg-surface-raised"
            style={SHADOWS.floating}
          >
            <ScrollView className="grow-0">
              {items.map(({ value, label, icon }, index) => (
                <ListRow
                  key={value}
                  role="menuitem"
                  icon={icon}
                  title={label}
                  hasChevron={false}
                  onPress={() => selectItem(value)}
                  className={index > 0 ? 'border-t border-border' : undefined}
                />
              ))}
            </ScrollView>
          </View>
        </View>
      )}
      <FloatingButton
        icon={isOpen ? 'close' : 'menu-open'}
        label={t('style.menu')}
        onPress={() => setIsOpen(!isOpen)}
      />
    </>
  );
}
