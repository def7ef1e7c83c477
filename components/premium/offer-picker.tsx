import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Offer } from '@/services/app-services';

interface OfferPickerProps {
  readonly offers: readonly Offer[];
  readonly selectedOffer: Offer;
  readonly onSelect: (offerId: string) => void;
}

export function OfferPicker({ offers, selectedOffer, onSelect }: OfferPickerProps): ReactElement {
  const { t } = useTranslation('premium');

  function selectOffer(offerId: string): void {
    playSelectionHaptic();
    onSelect(offerId);
  }

  return (
    <View className="gap-2">
      {/* The cards wrap, so a long price or large text is never truncated. */}
      <View role="radiogroup" aria-label={t('offers')} className="flex-row flex-wrap gap-2">
        {offers.map(({ id, period, price }) => {
          const isSelected = id === selectedOffer.id;
          return (
            <Pressable
              key={id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOffer(id)}
              className={clsx(
                'grow items-center rounded-card border-2 px-1 py-2 active:opacity-70',
                isSelected ? 'border-primary bg-primary-container' : 'border-border bg-surface',
              )}
            >
              <Text variant="caption" color="textMuted">
                {t(`periods.${period}`)}
              </Text>
              <Text variant="headline" weight="bold" className="min-w-[76px] text-center">
                {price}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Text variant="caption" color="textMuted" className="text-center">
        {t(`terms.${selectedOffer.period}`, { price: selectedOffer.price })}
      </Text>
    </View>
  );
}

/** The placeholder of the offers, their terms and the purchase button. */
export function OffersSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <View aria-hidden className="items-center gap-3.5">
        <View className="flex-row gap-2 self-stretch">
          <Skeleton className="h-[60px] flex-1" />
          <Skeleton className="h-[60px] flex-1" />
          <Skeleton className="h-[60px] flex-1" />
        </View>
        <Skeleton className="h-3 w-2/3" />
      </View>
      <Skeleton className="h-[52px]" />
    </View>
  );
}
