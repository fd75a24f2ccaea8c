import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import type { ScreenProps } from '../../config/routes';
import { OfflineBanner } from '../../features/screen/OfflineBanner';
import { SupportLink } from '../../features/support/SupportLink';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AuthHero } from './AuthHero';
import { AuthTabs, type AuthTab } from './AuthTabs';
import { NewProfileForm, useNewProfileForm } from './NewProfileForm';
import { SignInForm, useSignInForm } from './SignInForm';

// Keeps the submit button above the keyboard while the last field is focused.
const SPACE_BELOW_CARET = 170;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [isScrolled, setIsScrolled] = useState(false);
  const [tab, setTab] = useState<AuthTab>('signIn');
  // The screen holds both forms' state, so switching tabs keeps what was typed.
  const [rememberMe, setRememberMe] = useState(true);
  const signInForm = useSignInForm();
  const newProfileForm = useNewProfileForm();

  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bottomOffset={SPACE_BELOW_CARET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        <AuthHero />
        <Card className={`mx-4 -mt-8 ${isShortScreen ? 'gap-2 p-3.5' : 'gap-3.5 p-5'}`}>
          <AuthTabs value={tab} onChange={setTab} />
          <OfflineBanner />
          {tab === 'signIn' ? (
            <SignInForm
              form={signInForm}
              rememberMe={rememberMe}
              onRememberMeChange={setRememberMe}
            />
          ) : (
            <NewProfileForm
              form={newProfileForm}
              onSubmit={(profile) => navigation.navigate('SignUp', { ...profile, rememberMe })}
            />
          )}
        </Card>
        <View className="min-h-4 grow justify-center px-4">
          <SupportLink />
        </View>
      </KeyboardAwareScrollView>
      {isScrolled && (
        // The status bar's white icons would be invisible over the card.
        <View className="absolute inset-x-0 top-0" style={{ height: insets.top }}>
          <Gradient name="header" />
        </View>
      )}
    </View>
  );
}
