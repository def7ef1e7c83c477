import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';

/** The window width that each segment needs at the default text size, in points. */
const MIN_SEGMENT_WIDTH = 72;

interface OptionControlProps<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly { value: Value; label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A segmented control, or wrapping chips where segments would cut off their labels. */
export function OptionControl<Value extends string>(
  props: OptionControlProps<Value>,
): ReactElement {
  const { label, options, value, onChange } = props;
  const { width, fontScale } = useWindowDimensions();
  if (width >= options.length * MIN_SEGMENT_WIDTH * fontScale) {
    return <SegmentedControl {...props} />;
  }
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-selected={undefined}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
