import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { registerSheet, useSheetStore } from '@/stores/sheet-store';

/**
 * Renders every sheet above `children`. TalkBack has no modal views, so each covered layer hides
 * itself from it.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.length > 0);
  return (
    <BottomSheetModalProvider>
      <View
        // Otherwise this view would exist only while covered, and the native screens be re-parented.
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Holds one sheet and its backdrop. Screen readers reach only the top layer. */
export function SheetLayer({ children }: PropsWithChildren): ReactElement {
  const sheetId = useId();
  const isOnTop = useSheetStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);

  useEffect(() => registerSheet(sheetId), [sheetId]);

  return (
    <View
      collapsable={false}
      // View ignores `aria-modal`.
      accessibilityViewIsModal={isOnTop}
      importantForAccessibility={isOnTop ? 'auto' : 'no-hide-descendants'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
