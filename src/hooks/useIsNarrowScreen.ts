import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;

/** Whether a row must drop a detail or shrink its text to stay on one line. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
