import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { createOptionalTextSchema } from '../../features/forms/fieldSchemas';
import { useIsConnected } from '../../hooks/useIsConnected';

const MAX_REASON_LENGTH = 300;
const COMMON_REASONS = [
  'unreadableDocument',
  'invalidDocument',
  'differentPerson',
  'differentData',
] as const;

type RejectionForm = UseFormReturn<{ reason: string }>;

export function useRejectionForm(): RejectionForm {
  const { t } = useTranslation();
  const reason = createOptionalTextSchema(t, MAX_REASON_LENGTH).min(
    1,
    t('reviewer.rejection.required'),
  );
  return useForm({ resolver: zodResolver(z.object({ reason })), defaultValues: { reason: '' } });
}

interface RejectionSheetProps {
  form: RejectionForm;
  isLoading: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

export function RejectionSheet({
  form,
  isLoading,
  onSubmit,
  onClose,
}: RejectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  const submitButton = (
    <Button
      label={t('reviewer.rejection.confirm')}
      variant="destructive"
      isLoading={isLoading}
      isDisabled={!isConnected}
      onPress={form.handleSubmit(({ reason }) => onSubmit(reason))}
    />
  );

  return (
    <Sheet title={t('reviewer.rejection.title')} footer={submitButton} onClose={onClose}>
      <CommonReasons form={form} />
      <FormField
        control={form.control}
        name="reason"
        label={t('reviewer.rejection.reason')}
        placeholder={t('reviewer.rejection.placeholder')}
        hint={t('reviewer.rejection.hint')}
        multiline
      />
    </Sheet>
  );
}

/** Each chip fills the reason field with a text that the reviewer can then edit. */
function CommonReasons({ form }: { form: RejectionForm }): ReactNode {
  const { t } = useTranslation();
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <ChipGroup label={t('reviewer.rejection.commonReasons')}>
      {COMMON_REASONS.map((name) => {
        const text = t(`reviewer.reasons.${name}.text`);
        return (
          <Chip
            key={name}
            label={t(`reviewer.reasons.${name}.label`)}
            isSelected={reason.startsWith(text)}
            onPress={() => form.setValue('reason', text, { shouldValidate: true })}
          />
        );
      })}
    </ChipGroup>
  );
}
