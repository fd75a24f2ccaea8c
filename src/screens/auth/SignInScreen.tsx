import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../config/routes';
import { Wordmark } from './AuthHero';
import { AuthLayout } from './AuthLayout';
import { AuthTabs, type AuthTab } from './AuthTabs';
import { NewProfileForm, useNewProfileForm } from './NewProfileForm';
import { SignInForm, useSignInForm } from './SignInForm';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<AuthTab>('signIn');
  // The screen holds both forms' state, so switching tabs keeps what was typed.
  const [rememberMe, setRememberMe] = useState(route.params?.rememberMe ?? true);
  const signInForm = useSignInForm(route.params?.email ?? '');
  const newProfileForm = useNewProfileForm();

  return (
    <AuthLayout leading={<Wordmark />} title={t('auth.tagline')} artwork="scooter">
      <AuthTabs value={tab} onChange={setTab} />
      {tab === 'signIn' ? (
        <SignInForm form={signInForm} rememberMe={rememberMe} onRememberMeChange={setRememberMe} />
      ) : (
        <NewProfileForm
          form={newProfileForm}
          onSubmit={(profile) => navigation.navigate('SignUp', { ...profile, rememberMe })}
        />
      )}
    </AuthLayout>
  );
}
