import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import { ChipRow } from '@/components/add-row/chip-row';
import type { KeyboardFieldProps } from '@/components/add-row/field-props';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { type FieldKind, parseAmount, toggleSign } from '@/engine/rows/new-row';
import { createSuggester } from '@/engine/rows/suggestions';
import { formatNumber } from '@/engine/scene/number-format';
import type { Table } from '@/engine/table/table';
import { useLocale } from '@/hooks/use-locale';

const KEYBOARD_PROPS: Partial<Record<FieldKind, TextInputProps>> = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { inputMode: 'tel' },
};

export function SuggestingField({
  field,
  table,
  ...inputProps
}: KeyboardFieldProps & { readonly table: Table }): ReactElement {
  const { value, onChangeText } = inputProps;
  const getSuggestions = useMemo(() => createSuggester(table, field), [field, table]);
  const suggestions = getSuggestions(value);
  return (
    <View>
      <TextField label={field.column.name} {...KEYBOARD_PROPS[field.kind]} {...inputProps} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              isSelected={text === value}
              onPress={() => onChangeText(text)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

export function NumberField({
  field: { column },
  ...inputProps
}: KeyboardFieldProps): ReactElement {
  const { t } = useTranslation('widget-detail', { keyPrefix: 'addRow' });
  const { locale } = useLocale();
  const { value, onChangeText } = inputProps;
  const { prefix = '', suffix = '' } = column.numberFormat ?? {};
  // A separator can mark decimals or thousands, so the hint shows which reading applies.
  const separatedAmount = /[.,]/.test(value) ? parseAmount(value, column, locale) : null;
  return (
    <TextField
      label={column.name}
      inputMode="decimal"
      hint={
        separatedAmount === null
          ? undefined
          : t('numberPreview', {
              value: formatNumber(separatedAmount, column.numberFormat, locale),
            })
      }
      leading={
        prefix !== '' && (
          <Text variant="headline" color="textMuted" className="pr-1.5">
            {prefix.trim()}
          </Text>
        )
      }
      trailing={
        <View className="-mr-2 flex-row items-center gap-2">
          {suffix !== '' && (
            <Text variant="headline" color="textMuted">
              {suffix.trim()}
            </Text>
          )}
          {/* The decimal keypad has no minus sign. */}
          <Chip
            label="+/−"
            aria-label={t('toggleSign', { column: column.name })}
            onPress={() => onChangeText(toggleSign(value))}
          />
        </View>
      }
      {...inputProps}
    />
  );
}
