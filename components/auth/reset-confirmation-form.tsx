import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewPasswordField } from '@/components/auth/account-fields';
import { createFieldSchemas, RESET_CODE_LENGTH } from '@/components/auth/field-schemas';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useConfirmPasswordReset, useRequestPasswordReset } from '@/hooks/use-session';
import { hasErrorCode } from '@/services/api/api-error';

export function ResetConfirmationForm({ email }: { readonly email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const resetRequest = useRequestPasswordReset();
  const confirmation = useConfirmPasswordReset();
  const { code, newPassword } = createFieldSchemas(t);
  const { control, handleSubmit, resetField, setError } = useForm<{
    code: string;
    password: string;
  }>({
    defaultValues: { code: '', password: '' },
    resolver: joiResolver(Joi.object({ code, password: newPassword })),
  });

  const submitForm = handleSubmit((values) => {
    resetRequest.reset();
    confirmation.mutate({ ...values, email }, { onError: moveErrorToField });
  });

  function moveErrorToField(error: Error): void {
    if (hasErrorCode(error, 'invalid_reset_code')) {
      confirmation.reset();
      setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  function resendCode(): void {
    confirmation.reset();
    resetField('code');
    resetRequest.mutate({ email });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('fields.code')}
        hint={t('fields.codeHint', { length: RESET_CODE_LENGTH })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('fields.newPassword')}
        onSubmitEditing={submitForm}
      />
      {resetRequest.isSuccess && (
        <Notice icon="mark-email-read" message={t('reset.resent')} shouldAnnounce />
      )}
      <ErrorNotice error={confirmation.error ?? resetRequest.error} />
      <View className="gap-1 pt-2">
        <Button label={t('reset.submit')} isLoading={confirmation.isPending} onPress={submitForm} />
        <Button
          label={t('reset.resend')}
          variant="text"
          isLoading={resetRequest.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}
