import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { OfflineBanner } from '../../features/screen/OfflineBanner';
import { SupportLink } from '../../features/support/SupportLink';
import { useIsSmallScreen } from '../../theme/screenSize';
import { AuthHero, type AuthHeroProps } from './AuthHero';

// Keeps the submit button above the keyboard while the last field is focused.
const SPACE_BELOW_CARET = 170;

interface AuthLayoutProps extends AuthHeroProps {
  /** Replaces the support link under the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A signed-out screen: the orange header above a card that holds the form. */
export function AuthLayout({
  footer = <SupportLink />,
  children,
  ...hero
}: AuthLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isCompact = useIsSmallScreen();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bottomOffset={SPACE_BELOW_CARET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        <AuthHero {...hero} />
        <Card className={`mx-4 -mt-8 ${isCompact ? 'gap-2 p-3.5' : 'gap-3.5 p-5'}`}>
          <OfflineBanner />
          {children}
        </Card>
        <View className={isCompact ? 'min-h-4 px-4' : 'p-4'}>{footer}</View>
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
