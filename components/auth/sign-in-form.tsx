import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField } from '@/components/auth/account-fields';
import { createFieldSchemas } from '@/components/auth/field-schemas';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ErrorNotice } from '@/components/ui/notice';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSignIn } from '@/hooks/use-session';
import type { SignInRequest } from '@/services/api/accounts';
import { hasErrorCode } from '@/services/api/api-error';

export function SignInForm({ initialEmail }: { readonly initialEmail: string }): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const signIn = useSignIn();
  const { email, currentPassword } = createFieldSchemas(t);
  const { control, getValues, handleSubmit, setFocus } = useForm<SignInRequest>({
    defaultValues: { email: initialEmail, password: '' },
    resolver: joiResolver(Joi.object({ email, password: currentPassword })),
  });
  const submitForm = handleSubmit((request) => signIn.mutate(request));

  return (
    <>
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <FormTextField
        control={control}
        name="password"
        label={t('fields.password')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice
        title={hasErrorCode(signIn.error, 'unreachable') ? t('offline') : undefined}
        error={signIn.error}
      />
      <View className="gap-1 pt-2">
        <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={submitForm} />
        <Button
          label={t('signIn.forgotPassword')}
          variant="text"
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      </View>
      <Button
        label={t('signIn.noAccount')}
        variant="tonal"
        onPress={() => navigation.replace('SignUp', { email: getValues('email') })}
        className="mt-auto"
      />
    </>
  );
}
