import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';

const TOP_MARGIN = 24;
const BOTTOM_PADDING = 16;

export interface SheetProps {
  readonly isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  readonly onClose: () => void;
  readonly title: string;
  readonly children: ReactNode;
}

/**
 * A scrollable bottom sheet as tall as its content. `children` mount each time it opens, in a
 * portal: they see the app's providers, but not a context that their screen provides.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  // BottomSheetModal animates out with its last content when it unmounts.
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ onClose, title, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // Subscribing once keeps the listeners in stacking order, so Back closes the top sheet.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  function handleDismiss(): void {
    // After an unmount, `onClose` could close a sheet that the parent has opened since.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-4 px-5"
          style={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
        >
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-sheet border-t border-border bg-background" />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-[5px] w-10 rounded-full bg-text-muted opacity-40" />
    </View>
  );
}
