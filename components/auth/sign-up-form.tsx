import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField, NameField, NewPasswordField } from '@/components/auth/account-fields';
import { createFieldSchemas } from '@/components/auth/field-schemas';
import { Button } from '@/components/ui/button';
import { LegalLinks } from '@/components/ui/legal-links';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSignUp } from '@/hooks/use-session';
import type { SignUpRequest } from '@/services/api/accounts';
import { hasErrorCode } from '@/services/api/api-error';

export function SignUpForm({ initialEmail }: { readonly initialEmail: string }): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const signUp = useSignUp();
  const { displayName, email, newPassword } = createFieldSchemas(t);
  const { control, getValues, handleSubmit, setError, setFocus } = useForm<SignUpRequest>({
    defaultValues: { displayName: '', email: initialEmail, password: '' },
    resolver: joiResolver(Joi.object({ displayName, email, password: newPassword })),
  });
  const submitForm = handleSubmit((request) =>
    signUp.mutate(request, { onError: moveErrorToField }),
  );

  function moveErrorToField(error: Error): void {
    if (hasErrorCode(error, 'email_taken')) {
      signUp.reset();
      setError('email', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return (
    <>
      <NameField control={control} name="displayName" onSubmitEditing={() => setFocus('email')} />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField
        control={control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={signUp.error} />
      <View className="pt-2">
        <Button label={t('signUp.submit')} isLoading={signUp.isPending} onPress={submitForm} />
        <Text variant="caption" color="textMuted" className="pt-3 text-center">
          {t('signUp.consent')}
        </Text>
        <LegalLinks />
      </View>
      <Button
        label={t('signUp.hasAccount')}
        variant="tonal"
        onPress={() => navigation.replace('SignIn', { email: getValues('email') })}
        className="mt-auto"
      />
    </>
  );
}
