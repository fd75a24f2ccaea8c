import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../config/routes';
import { DiscardGuard } from '../../features/forms/DiscardGuard';
import { createFieldErrorHandler } from '../../features/forms/fieldErrors';
import { createNewPasswordSchema } from '../../features/forms/fieldSchemas';
import { NewPasswordField } from '../../features/forms/PasswordField';
import { useRequestResetCode, useResetPassword } from '../../hooks/queries/auth';
import { showToast } from '../../services/feedback';
import { AuthLayout } from './AuthLayout';

const CODE_LENGTH = 6;

// `maxLength` would cut a pasted "123 456" before its space is removed.
function formatCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function ResetPasswordScreen({
  route: { params },
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const resetPassword = useResetPassword();
  const schema = z.object({
    code: z.string().length(CODE_LENGTH, t('auth.reset.confirm.incompleteCode')),
    newPassword: createNewPasswordSchema(t),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', newPassword: '' },
  });

  const submitForm = form.handleSubmit((values) => {
    if (resetPassword.isPending) return;
    const onError = createFieldErrorHandler(form.setError, 'code', 'INVALID_RESET_CODE');
    resetPassword.mutate({ ...params, ...values }, { onError });
  });

  return (
    <AuthLayout title={t('auth.reset.confirm.title')} artwork="envelope">
      <View accessible className="rounded-input bg-surfaceVariant p-3">
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {params.email}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('auth.reset.confirm.message')}
        </Text>
      </View>
      <FormField
        control={form.control}
        name="code"
        label={t('auth.reset.confirm.code')}
        hint={t('auth.reset.confirm.codeHint')}
        icon="keypad-outline"
        placeholder="000000"
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        formatOnChange={formatCode}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('auth.reset.confirm.action')}
        isLoading={resetPassword.isPending}
        onPress={submitForm}
      />
      <ResendCodeButton email={params.email} />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </AuthLayout>
  );
}

function ResendCodeButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestResetCode();

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => showToast('success', t('auth.reset.confirm.resent')),
    });
  }

  return (
    <TextButton
      label={t('auth.reset.confirm.resend')}
      isDisabled={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
