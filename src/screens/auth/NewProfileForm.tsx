import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { PhoneField } from '../../components/PhoneField';
import { createNameSchema, createPhoneSchema } from '../../features/forms/fieldSchemas';
import { NameField } from '../../features/forms/NameField';
import type { SignUpInput } from '../../services/api/schema';
import { RolePicker } from './RolePicker';

type NewProfile = Pick<SignUpInput, 'role' | 'name' | 'phone'>;

export function useNewProfileForm(): UseFormReturn<NewProfile> {
  const { t } = useTranslation();
  const schema = z.object({
    role: z.enum(['buyer', 'seller']),
    name: createNameSchema(t),
    phone: createPhoneSchema(t),
  });
  return useForm<NewProfile>({
    resolver: zodResolver(schema),
    defaultValues: { role: 'buyer', name: '', phone: '' },
  });
}

interface NewProfileFormProps {
  form: UseFormReturn<NewProfile>;
  onSubmit: (profile: NewProfile) => void;
}

/** The first step of signing up. SignUpScreen is the second. */
export function NewProfileForm({ form, onSubmit }: NewProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const submitForm = form.handleSubmit(onSubmit);

  return (
    <>
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
      <NameField
        control={form.control}
        name="name"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        returnKeyType="next"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.continue')} className="mt-1" onPress={submitForm} />
    </>
  );
}
