import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { FieldProps } from '@/components/add-row/field-props';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MAX_RATING } from '@/engine/table/cell-values';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** A tap on the selected rating clears it. */
export function RatingField({ field: { column }, value, onChangeText }: FieldProps): ReactElement {
  const { t } = useTranslation('widget-detail');
  const selectedRating = Number(value);

  function toggleRating(rating: number): void {
    playSelectionHaptic();
    onChangeText(rating === selectedRating ? '' : String(rating));
  }

  return (
    <View className="gap-1.5">
      <Text variant="label" className="px-1">
        {column.name}
      </Text>
      <View
        role="radiogroup"
        aria-label={column.name}
        className="min-h-[52px] flex-row rounded-button border-[1.5px] border-border bg-surface px-1"
      >
        {RATINGS.map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-label={t('rating', { rating, max: MAX_RATING })}
            aria-checked={rating === selectedRating}
            onPress={() => toggleRating(rating)}
            className="w-11 items-center justify-center active:opacity-70"
          >
            <Icon
              name={rating <= selectedRating ? 'star' : 'star-border'}
              size={28}
              color="primary"
            />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
