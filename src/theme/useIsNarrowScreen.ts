import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 375;

/** Whether a row must stack its parts, because the phone is narrow or the text is enlarged. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
