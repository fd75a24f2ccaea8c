import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { OverlayProvider } from '../components/Overlay';
import { NotificationPressHandler } from '../features/notifications/NotificationPressHandler';
import { CurrentUserContext, useCurrentUser } from '../hooks/useCurrentUser';
import { useRealtimeSync } from '../hooks/useRealtimeSync';
import { useSessionStore } from '../stores/session';
import { useTheme } from '../theme/ThemeProvider';
import { AuthNavigator } from './AuthNavigator';
import { BuyerNavigator } from './BuyerNavigator';
import { ReviewerNavigator } from './ReviewerNavigator';
import { SellerLinkProvider, useSellerLinks } from './sellerLinks';
import { SellerNavigator } from './SellerNavigator';

const NAVIGATORS = { buyer: BuyerNavigator, seller: SellerNavigator, reviewer: ReviewerNavigator };

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const user = useSessionStore((state) => state.session?.user ?? null);
  const isDark = colorScheme === 'dark';
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  // The key unmounts every screen and overlay of an account when its session ends.
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SellerLinkProvider>
        <CurrentUserContext key={user?.id} value={user}>
          <OverlayProvider>{user ? <SignedInNavigator /> : <AuthNavigator />}</OverlayProvider>
        </CurrentUserContext>
      </SellerLinkProvider>
    </NavigationContainer>
  );
}

function SignedInNavigator(): ReactNode {
  const Navigator = NAVIGATORS[useCurrentUser().role];
  useRealtimeSync();
  useSellerLinks();
  return (
    <>
      <Navigator />
      <NotificationPressHandler />
    </>
  );
}
