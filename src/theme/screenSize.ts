import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;
const NARROW_SCREEN_WIDTH = 360;
const WIDE_ROW_WIDTH = 375;

/** Enlarged text leaves a row as little room as a narrower phone does. */
function useTextRelativeWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether maps and artwork must shrink to keep the main content in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

/** Whether a row must drop a detail or shrink its text to stay on one line. */
export function useIsNarrowScreen(): boolean {
  return useTextRelativeWidth() < NARROW_SCREEN_WIDTH;
}

/** Whether a header or an empty state must shrink, for lack of either height or width. */
export function useIsSmallScreen(): boolean {
  const isShortScreen = useIsShortScreen();
  const isNarrowScreen = useIsNarrowScreen();
  return isShortScreen || isNarrowScreen;
}

/** Whether a wide row, such as three tiles or a line with a stepper, must stack its parts. */
export function useShouldStackRow(): boolean {
  return useTextRelativeWidth() < WIDE_ROW_WIDTH;
}
