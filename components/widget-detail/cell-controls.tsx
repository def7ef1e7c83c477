import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { useReducedMotion } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_RATING } from '@/engine/table/cell-values';
import { useTheme } from '@/hooks/use-theme';

interface CellCheckboxProps {
  readonly label: string;
  readonly isChecked: boolean;
  readonly onToggle: () => void;
}

export function CellCheckbox({ label, isChecked, onToggle }: CellCheckboxProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isChecked={isChecked}
      useBuiltInState={false}
      disableText
      size={24}
      fillColor={colors.primary}
      innerIconStyle={{
        borderWidth: 1.5,
        borderColor: isChecked ? colors.primary : colors.textMuted,
      }}
      iconComponent={<View>{isChecked && <Icon name="check" size={17} color="onPrimary" />}</View>}
      bounceEffectIn={isMotionReduced ? 1 : undefined}
      style={styles.checkbox}
      onPress={() => {
        playSelectionHaptic();
        onToggle();
      }}
    />
  );
}

interface SpeechButtonProps {
  readonly text: string;
  readonly onPress: () => void;
  readonly className?: string;
}

export function SpeechButton({ text, ...props }: SpeechButtonProps): ReactElement {
  const { t } = useTranslation('widget');
  return <IconButton icon="play-circle" size={28} label={t('speak', { text })} {...props} />;
}

export function RatingStars({ rating }: { readonly rating: number }): ReactElement {
  const { t } = useTranslation('widget-detail');
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating', { rating, max: MAX_RATING })}
      className="flex-row"
    >
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Icon
          key={index}
          name={index < rating ? 'star' : 'star-border'}
          size={16}
          color="primary"
        />
      ))}
    </View>
  );
}

interface CellImageProps {
  readonly uri: string | null;
  readonly contentFit?: 'cover' | 'contain';
  /** Sets the size. */
  readonly className: string;
}

/** The placeholder stays visible while the image is loading, and when it fails. */
export function CellImage({ uri, contentFit = 'cover', className }: CellImageProps): ReactElement {
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden rounded-chip bg-track',
        className,
      )}
    >
      <Icon name="image" />
      {uri !== null && (
        <Image source={{ uri }} contentFit={contentFit} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: 44, height: 44, justifyContent: 'center' },
});
