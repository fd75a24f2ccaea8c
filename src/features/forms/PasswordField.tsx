import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MIN_PASSWORD_LENGTH } from './fieldSchemas';

export function PasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <Touchable
          aria-label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          className="-ml-4 h-12 w-12 items-center justify-center"
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color="textMuted" />
        </Touchable>
      }
      {...props}
    />
  );
}

/** States the length rule, and lets a password manager suggest a password. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'> & { label?: string },
): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      autoComplete="new-password"
      placeholder={t('auth.newPasswordPlaceholder')}
      hint={t('auth.passwordRule', { min: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}
