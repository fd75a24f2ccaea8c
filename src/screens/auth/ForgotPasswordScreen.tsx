import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { createEmailSchema } from '../../features/forms/fieldSchemas';
import { useRequestResetCode } from '../../hooks/queries/auth';
import { usePublicConfig } from '../../hooks/queries/publicConfig';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { SupportButton } from './SupportButton';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const { data: config } = usePublicConfig();

  if (config?.isPasswordResetEnabled === false) {
    return <ResetUnavailable supportContact={config.supportContact} onBack={navigation.goBack} />;
  }
  return (
    <AuthLayout title={t('auth.reset.request.title')} artwork="padlock">
      <CodeRequestForm
        initialEmail={route.params.email}
        onSent={(email) => navigation.navigate('ResetPassword', { ...route.params, email })}
      />
    </AuthLayout>
  );
}

interface CodeRequestFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

function CodeRequestForm({ initialEmail, onSent }: CodeRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestResetCode();
  const form = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
    defaultValues: { email: initialEmail },
  });
  const submitForm = form.handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: () => onSent(email) });
  });

  return (
    <>
      <Text color="textMuted">{t('auth.reset.request.message')}</Text>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('auth.reset.request.action')}
        className="mt-1"
        isLoading={requestCode.isPending}
        onPress={submitForm}
      />
    </>
  );
}

interface ResetUnavailableProps {
  supportContact: string | null;
  onBack: () => void;
}

function ResetUnavailable({ supportContact, onBack }: ResetUnavailableProps): ReactNode {
  const { t } = useTranslation();
  const message = supportContact
    ? t('auth.reset.unavailable.withSupport', { contact: supportContact })
    : t('auth.reset.unavailable.withoutSupport');

  return (
    <AuthLayout title={t('auth.reset.request.title')} artwork="padlock" footer={null}>
      <Text role="heading" variant="subtitle">
        {t('auth.reset.unavailable.title')}
      </Text>
      <Text color="textMuted" className="-mt-2 mb-1">
        {message}
      </Text>
      <SupportButton />
      <Button label={t('auth.reset.unavailable.back')} variant="outline" onPress={onBack} />
    </AuthLayout>
  );
}
