import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

export interface RangeInputProps {
  /** Names the value for screen readers. */
  readonly label: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: RangeInputProps): ReactElement {
  const { t } = useTranslation();

  function addToValue(delta: number): void {
    playSelectionHaptic();
    onChange(value + delta);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="remove-circle-outline"
        label={t('decrease', { label })}
        isDisabled={value <= min}
        onPress={() => addToValue(-1)}
      />
      <Text variant="headline" aria-live="polite" className="min-w-7 text-center">
        {value}
      </Text>
      <IconButton
        icon="add-circle-outline"
        label={t('increase', { label })}
        isDisabled={value >= max}
        onPress={() => addToValue(1)}
      />
    </View>
  );
}
