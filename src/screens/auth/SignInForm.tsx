import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { createFieldErrorHandler } from '../../features/forms/fieldErrors';
import { createEmailSchema, createPasswordSchema } from '../../features/forms/fieldSchemas';
import { PasswordField } from '../../features/forms/PasswordField';
import { useSignIn } from '../../hooks/queries/auth';
import { useStartPasskeySession } from '../../hooks/queries/passkeys';
import { getFailureCode } from '../../services/api/errors';
import { EmailField } from './EmailField';
import { RememberMeRow } from './RememberMeRow';
import { SupportButton } from './SupportButton';

type CredentialsForm = UseFormReturn<{ email: string; password: string }>;

export function useSignInForm(initialEmail: string): CredentialsForm {
  const { t } = useTranslation();
  const schema = z.object({ email: createEmailSchema(t), password: createPasswordSchema(t) });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail, password: '' },
  });
}

interface SignInFormProps {
  form: CredentialsForm;
  rememberMe: boolean;
  onRememberMeChange: (rememberMe: boolean) => void;
}

export function SignInForm({ form, rememberMe, onRememberMeChange }: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signIn = useSignIn();
  const passkeySignIn = useStartPasskeySession();
  const lastAttempt = passkeySignIn.submittedAt > signIn.submittedAt ? passkeySignIn : signIn;

  const submitForm = form.handleSubmit((credentials) => {
    if (lastAttempt.isPending) return;
    const onError = createFieldErrorHandler(form.setError, 'password', 'INVALID_CREDENTIALS');
    signIn.mutate({ ...credentials, rememberMe }, { onError });
  });

  function openPasswordReset(): void {
    navigation.navigate('ForgotPassword', { email: form.getValues('email'), rememberMe });
  }

  return (
    <>
      {getFailureCode(lastAttempt.error) === 'ACCOUNT_SUSPENDED' && (
        <Notice tone="error" message={t('errors.ACCOUNT_SUSPENDED')}>
          <SupportButton variant="outline" size="small" />
        </Notice>
      )}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        placeholder={t('auth.passwordPlaceholder')}
        onSubmitEditing={() => submitForm()}
      />
      <RememberMeRow isOn={rememberMe} onChange={onRememberMeChange}>
        <TextButton label={t('auth.signIn.forgotPassword')} onPress={openPasswordReset} />
      </RememberMeRow>
      <Button label={t('auth.signIn.action')} isLoading={signIn.isPending} onPress={submitForm} />
      <Button
        label={t('auth.signIn.withPasskey')}
        variant="outline"
        icon="finger-print"
        isLoading={passkeySignIn.isPending}
        isDisabled={signIn.isPending}
        onPress={() => passkeySignIn.mutate({ intent: 'sign_in', rememberMe })}
      />
    </>
  );
}
