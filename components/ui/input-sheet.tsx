import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

interface InputFormProps extends Pick<TextFieldProps, 'label' | 'hint' | 'inputMode'> {
  readonly initialText: string;
  /** Returns the message for invalid text. It and `onSubmit` receive the trimmed text. */
  readonly findError: (text: string) => string | undefined;
  readonly onSubmit: (text: string) => void;
  readonly onClose: () => void;
}

/** Edits one value. The sheet stays above the keyboard. */
export function InputSheet({
  isOpen,
  title,
  ...formProps
}: InputFormProps & Pick<SheetProps, 'isOpen' | 'title'>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <InputForm {...formProps} />
    </Sheet>
  );
}

function InputForm({
  initialText,
  findError,
  onSubmit,
  onClose,
  ...fieldProps
}: InputFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { text: initialText } });
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => findError(text.trim()) },
  });
  const submitForm = handleSubmit(({ text }) => {
    onClose();
    onSubmit(text.trim());
  });

  return (
    <>
      <TextField
        {...fieldProps}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('done')} onPress={submitForm} />
    </>
  );
}
