import { useWindowDimensions } from 'react-native';

/** The screen margin, a card's border and the padding of its backdrop. */
const PREVIEW_INSET = 16 + 1 + 16;

/** Returns the width that widgets can take inside a card on a screen. */
export function usePreviewWidth(): number {
  return useWindowDimensions().width - 2 * PREVIEW_INSET;
}
