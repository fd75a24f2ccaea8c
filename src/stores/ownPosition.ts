import { create } from 'zustand';
import type { Position } from '../platform/types';

/** Written by the location task, and null while that task is stopped. */
export const useOwnPositionStore = create<{ position: Position | null }>(() => ({
  position: null,
}));
