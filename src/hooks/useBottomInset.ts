import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../theme/metrics';

const TAB_BAR_GAP = 12;

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The space under a screen's last element that clears the home bar and the floating tab bar. */
export function useBottomInset(): number {
  const safeInset = Math.max(useSafeAreaInsets().bottom + 4, SCREEN_MARGIN);
  return useIsTabScreen() ? safeInset + TAB_BAR_HEIGHT + TAB_BAR_GAP : safeInset;
}
