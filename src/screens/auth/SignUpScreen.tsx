import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../config/routes';
import { DiscardGuard } from '../../features/forms/DiscardGuard';
import { createFieldErrorHandler } from '../../features/forms/fieldErrors';
import { createEmailSchema, createNewPasswordSchema } from '../../features/forms/fieldSchemas';
import { NewPasswordField } from '../../features/forms/PasswordField';
import { useSignUp } from '../../hooks/queries/auth';
import { useStartPasskeySession } from '../../hooks/queries/passkeys';
import { getFirstName } from '../../utils/names';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { RememberMeRow } from './RememberMeRow';

interface NewCredentials {
  /** Set by the button that submits the form. A passkey needs no password. */
  method: 'password' | 'passkey';
  email: string;
  password: string;
}

function useNewCredentialsForm(): UseFormReturn<NewCredentials> {
  const { t } = useTranslation();
  const email = createEmailSchema(t);
  const schema: z.ZodType<NewCredentials, NewCredentials> = z.discriminatedUnion('method', [
    z.object({ method: z.literal('password'), email, password: createNewPasswordSchema(t) }),
    z.object({ method: z.literal('passkey'), email, password: z.string() }),
  ]);
  return useForm<NewCredentials>({
    resolver: zodResolver(schema),
    defaultValues: { method: 'password', email: '', password: '' },
  });
}

/** The second step of signing up. The route's params hold the values of the first. */
export function SignUpScreen({ navigation, route: { params } }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const passkeySignUp = useStartPasskeySession();
  const form = useNewCredentialsForm();
  const { dirtyFields, errors } = form.formState;

  function createAccount({ method, email, password }: NewCredentials): void {
    const onError = createFieldErrorHandler(form.setError, 'email', 'EMAIL_TAKEN');
    if (method === 'password') signUp.mutate({ ...params, email, password }, { onError });
    else passkeySignUp.mutate({ ...params, email, intent: 'sign_up' }, { onError });
  }

  function submitForm(method: NewCredentials['method']): void {
    if (signUp.isPending || passkeySignUp.isPending) return;
    form.setValue('method', method);
    void form.handleSubmit(createAccount)();
  }

  function openSignIn(): void {
    const signInParams = { email: form.getValues('email'), rememberMe: params.rememberMe };
    navigation.reset({ routes: [{ name: 'SignIn', params: signInParams }] });
  }

  return (
    <AuthLayout
      title={t('auth.signUp.title', { name: getFirstName(params.name) })}
      artwork={params.role === 'buyer' ? 'gasCylinder' : 'scooter'}
      footer={
        <TextButton
          label={t('auth.signUp.privacy')}
          onPress={() => navigation.navigate('SignUpPrivacy', { role: params.role })}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {errors.email?.type === 'EMAIL_TAKEN' && (
        <Button
          label={t('auth.signUp.signInInstead')}
          variant="tonal"
          size="small"
          onPress={openSignIn}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={() => submitForm('password')}
      />
      <RememberMeRow
        isOn={params.rememberMe}
        onChange={(rememberMe) => navigation.setParams({ rememberMe })}
      />
      <Button
        label={t('auth.signUp.action')}
        isLoading={signUp.isPending}
        onPress={() => submitForm('password')}
      />
      <Button
        label={t('auth.signUp.withPasskey')}
        variant="outline"
        icon="finger-print"
        isLoading={passkeySignUp.isPending}
        onPress={() => submitForm('passkey')}
      />
      <DiscardGuard hasChanges={Boolean(dirtyFields.email || dirtyFields.password)} />
    </AuthLayout>
  );
}
