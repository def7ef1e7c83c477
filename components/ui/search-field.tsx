import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';

interface SearchFieldProps {
  /** Also the placeholder. */
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly onFocus?: () => void;
  readonly className?: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
  className,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-button border border-border bg-surface pl-3',
        value === '' && 'pr-3',
        className,
      )}
    >
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="cancel"
          label={t('clearSearch')}
          color="textMuted"
          size={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
