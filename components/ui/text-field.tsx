import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput, type TextInputProps } from '@/components/ui/text-input';

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
  /** Masks the text and adds a button that reveals it. */
  readonly isPassword?: boolean;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  hint,
  error,
  isPassword = false,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text aria-hidden variant="label" className="px-1">
        {label}
      </Text>
      <View
        className={clsx(
          'min-h-[52px] flex-row items-center rounded-button border-[1.5px] bg-surface px-3.5',
          error ? 'border-danger' : validBorderClass,
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
        />
        {trailing}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            color="textMuted"
            size={22}
            onPress={() => setIsRevealed(!isRevealed)}
            className="-mr-2.5"
          />
        )}
      </View>
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger" className="px-1">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textMuted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
