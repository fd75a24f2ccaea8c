import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { OverlayProvider } from '../components/Overlay';
import { NotificationPressHandler } from '../features/notifications/NotificationPressHandler';
import { useTrayCleanup } from '../features/notifications/useTrayCleanup';
import { useProfileSync } from '../hooks/queries/profile';
import { CurrentUserContext, useCurrentUser } from '../hooks/useCurrentUser';
import { useRealtimeSync } from '../hooks/useRealtimeSync';
import { DeletionPendingScreen } from '../screens/account/DeletionPendingScreen';
import type { User } from '../services/api/schema';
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
          <OverlayProvider>
            <SessionContent user={user} />
          </OverlayProvider>
        </CurrentUserContext>
      </SellerLinkProvider>
    </NavigationContainer>
  );
}

function SessionContent({ user }: { user: User | null }): ReactNode {
  if (!user) return <AuthNavigator />;
  if (user.deletionRequestedAt)
    return <DeletionPendingScreen requestedAt={user.deletionRequestedAt} />;
  return <SignedInNavigator />;
}

function SignedInNavigator(): ReactNode {
  const Navigator = NAVIGATORS[useCurrentUser().role];
  useRealtimeSync();
  useProfileSync();
  useSellerLinks();
  useTrayCleanup();
  return (
    <>
      <Navigator />
      <NotificationPressHandler />
    </>
  );
}
