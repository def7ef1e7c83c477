import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

// iOS sends no touches to a view whose opacity is below 0.01.
const MIN_TOUCHABLE_OPACITY = 0.02;

export function SheetBackdrop(
  props: BottomSheetBackdropProps & { readonly opacity?: number },
): ReactElement {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {/* Without an action, a screen reader taps the centre, where a tall sheet has its controls. */}
      <View
        accessible
        role="button"
        aria-label={t('dismiss')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => close()}
        onAccessibilityTap={() => close()}
        className="flex-1"
      />
    </BottomSheetBackdrop>
  );
}

export function ClearSheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <SheetBackdrop {...props} opacity={MIN_TOUCHABLE_OPACITY} />;
}
