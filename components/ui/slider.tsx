import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import type { RangeInputProps } from '@/components/ui/stepper';
import { useTheme } from '@/hooks/use-theme';

const SLIDER_STYLE = { flexGrow: 1, height: 44 };

/** Selects an integer. It fills the free width of a row. */
export function Slider({ label, value, min, max, onChange }: RangeInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.primary}
      style={SLIDER_STYLE}
    />
  );
}
