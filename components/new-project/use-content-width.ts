import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCREEN_MARGIN = 16;

/** The width between the screen's margins. Unlike `onLayout`, it is known on the first render. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return width - left - right - 2 * SCREEN_MARGIN;
}
