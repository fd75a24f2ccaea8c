import type { Position } from '../platform/types';
import { useOwnPositionStore } from '../stores/ownPosition';

/** The seller's latest position. It can change every second, so call it in a leaf. */
export function useOwnPosition(): Position | null {
  return useOwnPositionStore((state) => state.position);
}
