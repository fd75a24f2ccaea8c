import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ScreenIntro } from '../../components/ScreenIntro';
import type { ScreenProps } from '../../config/routes';
import { DiscardGuard } from '../../features/forms/DiscardGuard';
import { createFieldErrorHandler } from '../../features/forms/fieldErrors';
import { createNewPasswordSchema, createPasswordSchema } from '../../features/forms/fieldSchemas';
import { NewPasswordField, PasswordField } from '../../features/forms/PasswordField';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useChangePassword } from '../../hooks/queries/profile';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsConnected } from '../../hooks/useIsConnected';
import { showToast } from '../../services/feedback';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const changePassword = useChangePassword();
  // Fixed at mount, so saving a first password adds no field while the screen closes.
  const [hasPassword] = useState(useCurrentUser().hasPassword);
  const schema = z.object({
    currentPassword: hasPassword ? createPasswordSchema(t) : z.string(),
    newPassword: createNewPasswordSchema(t),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = form.handleSubmit((passwords) => {
    if (changePassword.isPending) return;
    changePassword.mutate(passwords, {
      onError: createFieldErrorHandler(form.setError, 'currentPassword', 'WRONG_PASSWORD'),
      onSuccess() {
        showToast('success', t('account.password.saved'));
        navigation.popTo('SignInMethods');
      },
    });
  });

  return (
    <Screen title={t(`account.password.${hasPassword ? 'change' : 'create'}.title`)}>
      <ScreenScroll
        footer={
          <Button
            label={t('account.password.save')}
            isLoading={changePassword.isPending}
            isDisabled={!isConnected}
            onPress={submitForm}
          />
        }
      >
        <ScreenIntro
          artwork="padlock"
          title={t('account.password.heading')}
          message={t('account.password.message')}
        />
        {hasPassword && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t('account.password.current')}
            placeholder={t('auth.passwordPlaceholder')}
            hint={t('account.password.currentHint')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
        <NewPasswordField
          control={form.control}
          name="newPassword"
          onSubmitEditing={() => submitForm()}
        />
      </ScreenScroll>
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
