import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../../components/FormField';

/** A person's name. `onSubmitEditing` moves to the next field, with the keyboard still open. */
export function NameField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.name')}
      icon="person-outline"
      placeholder={t('auth.namePlaceholder')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
