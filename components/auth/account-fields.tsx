import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@/components/auth/field-schemas';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/form-text-field';

type AccountFieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'>;

export function NameField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.name')}
      hint={t('fields.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      // iOS offers a saved password only for a `username` field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      isPassword
      hint={t('fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
