import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { PhoneField } from '../../components/PhoneField';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../config/routes';
import { DiscardGuard } from '../../features/forms/DiscardGuard';
import { createFieldErrorHandler } from '../../features/forms/fieldErrors';
import { createNameSchema, createPhoneSchema } from '../../features/forms/fieldSchemas';
import { NameField } from '../../features/forms/NameField';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useUpdateProfile } from '../../hooks/queries/profile';
import { useSellerProfile } from '../../hooks/queries/sellerProfile';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsConnected } from '../../hooks/useIsConnected';
import { showToast } from '../../services/feedback';
import { formatPhone } from '../../utils/phone';
import { ProfileCard } from './ProfileCard';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isConnected = useIsConnected();
  const updateProfile = useUpdateProfile(['NAME_LOCKED']);
  const form = useForm({
    resolver: zodResolver(z.object({ name: createNameSchema(t), phone: createPhoneSchema(t) })),
    defaultValues: { name: user.name, phone: formatPhone(user.phone) },
  });
  const focusPhone = (): void => form.setFocus('phone');

  const submitForm = form.handleSubmit((changes) => {
    updateProfile.mutate(changes, {
      onError: createFieldErrorHandler(form.setError, 'name', 'NAME_LOCKED'),
      onSuccess() {
        showToast('success', t('account.profile.saved'));
        navigation.popTo('Tabs');
      },
    });
  });

  return (
    <Screen title={t('account.profile.title')}>
      <ScreenScroll
        footer={
          <Button
            label={t('common.save')}
            isLoading={updateProfile.isPending}
            isDisabled={!isConnected}
            onPress={submitForm}
          />
        }
      >
        <ProfileCard user={user} />
        {user.role === 'seller' ? (
          <SellerNameField control={form.control} onSubmitEditing={focusPhone} />
        ) : (
          <NameField control={form.control} name="name" onSubmitEditing={focusPhone} />
        )}
        <PhoneField
          control={form.control}
          name="phone"
          label={t('auth.phone')}
          hint={t(`account.profile.phoneHints.${user.role}`)}
          returnKeyType="done"
        />
        <TextField
          readOnly
          label={t('auth.email')}
          icon="mail-outline"
          value={user.email}
          hint={t('account.profile.emailHint')}
        />
      </ScreenScroll>
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}

interface SellerNameFieldProps {
  control: Control<{ name: string; phone: string }>;
  onSubmitEditing: () => void;
}

function SellerNameField(props: SellerNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const verification = useSellerProfile().data?.verification;
  const isLocked = verification === 'pending_review' || verification === 'approved';
  return (
    <NameField
      name="name"
      readOnly={isLocked}
      hint={isLocked ? t('account.profile.lockedNameHint') : undefined}
      {...props}
    />
  );
}
