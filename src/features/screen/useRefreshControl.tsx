import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useTheme } from '../../theme/ThemeProvider';

/** Pull to refresh. Its spinner shows only for the user's pull, never for a background refetch. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
  progressViewOffset?: number,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isConnected = useIsConnected();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isConnected}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={progressViewOffset}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
