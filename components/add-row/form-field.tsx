import type { ComponentType, ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxField, DateField, SelectField } from '@/components/add-row/choice-fields';
import type { FieldProps } from '@/components/add-row/field-props';
import { NumberField, SuggestingField } from '@/components/add-row/keyboard-fields';
import { RatingField } from '@/components/add-row/rating-field';
import type { TextFieldProps } from '@/components/ui/text-field';
import {
  type FieldKind,
  findFieldError,
  MAX_CELL_TEXT_LENGTH,
  type NewRowField,
} from '@/engine/rows/new-row';
import type { Table } from '@/engine/table/table';
import { formatNumberInput } from '@/engine/views/operands';
import { useLocale } from '@/hooks/use-locale';

const EXAMPLE_NUMBER = 12.5;

const CHOICE_FIELDS: Partial<Record<FieldKind, ComponentType<FieldProps>>> = {
  date: DateField,
  select: SelectField,
  checkbox: CheckboxField,
};

/** Keyed by field index, since react-hook-form reads dots and brackets in a name as a path. */
export interface RowFormValues {
  readonly texts: string[];
}

export interface RowFormField extends NewRowField {
  readonly isRating: boolean;
}

export function usesKeyboard({ kind, isRating }: RowFormField): boolean {
  return !isRating && CHOICE_FIELDS[kind] === undefined;
}

interface FormFieldProps extends Omit<TextFieldProps, 'label'> {
  readonly control: Control<RowFormValues>;
  readonly index: number;
  readonly field: RowFormField;
  readonly table: Table;
}

export function FormField({
  control,
  index,
  field,
  table,
  ...keyboardProps
}: FormFieldProps): ReactElement {
  const { t } = useTranslation('widget-detail', { keyPrefix: 'addRow.errors' });
  const { locale } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: `texts.${index}`,
    rules: {
      validate: (text) => {
        const error = findFieldError(field, text, locale);
        return (
          error === null ||
          t(error, {
            example: formatNumberInput(EXAMPLE_NUMBER, null, locale),
            length: MAX_CELL_TEXT_LENGTH,
          })
        );
      },
    },
  });
  const fieldProps = { field, value, onChangeText: onChange };
  if (field.isRating) {
    return <RatingField {...fieldProps} />;
  }
  const ChoiceField = CHOICE_FIELDS[field.kind];
  if (ChoiceField) {
    return <ChoiceField {...fieldProps} />;
  }
  const inputProps = {
    ...keyboardProps,
    ...fieldProps,
    ref,
    onBlur,
    error: fieldState.error?.message,
  };
  return field.kind === 'number' ? (
    <NumberField {...inputProps} />
  ) : (
    <SuggestingField {...inputProps} table={table} />
  );
}
