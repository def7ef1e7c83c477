import {
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClearSheetBackdrop, SheetBackdrop } from '@/components/ui/sheet-backdrop';
import { SheetLayer } from '@/components/ui/sheet-layers';
import { Text } from '@/components/ui/text';
import { incrementOpenSheetCount } from '@/stores/sheet-store';

const TOP_MARGIN = 24;
const BOTTOM_PADDING = 16;

export interface SheetProps {
  readonly isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  readonly onClose: () => void;
  readonly title: string;
  /** Leaves the screen undimmed, for a sheet whose effect shows there. */
  readonly hasClearBackdrop?: boolean;
  /** Only the handle then drags the sheet. */
  readonly hasDraggableContent?: boolean;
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

function PresentedSheet({
  onClose,
  title,
  hasClearBackdrop,
  hasDraggableContent,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  // Unlike `modalRef`, this keeps its value after an unmount.
  const presentedModalRef = useRef<BottomSheetModal>(null);
  const closeSheet = useEffectEvent(() => onClose());

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    presentedModalRef.current = modalRef.current;
  }, []);

  useEffect(() => incrementOpenSheetCount(), []);

  // A sheet lies above every screen, so it would cover the one that a link or a paywall opens.
  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  // Subscribing once keeps the listeners in stacking order, so Back closes the top sheet.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleDismiss(): void {
    // After an unmount, `onClose` could close a sheet that the parent has opened since.
    if (modalRef.current) {
      onClose();
    }
  }

  function handleChange(snapIndex: number): void {
    // BottomSheetModal still opens when it was unmounted before its first layout.
    if (snapIndex >= 0 && !modalRef.current) {
      presentedModalRef.current?.dismiss();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={handleChange}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={SheetLayer}
      enableContentPanningGesture={!hasDraggableContent}
      backdropComponent={hasClearBackdrop ? ClearSheetBackdrop : SheetBackdrop}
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
