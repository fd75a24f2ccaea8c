import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Covers the momentum of a scroll and the tap that usually follows it. */
const UNFREEZE_DELAY_MS = 2000;

// A native scroll cancels the touch that started it, so the two are tracked separately.
type Gesture = 'touch' | 'drag';

/** Props of the list. */
export type GestureHandlers = Pick<
  ScrollViewProps,
  'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScrollBeginDrag' | 'onScrollEndDrag'
>;

interface FrozenList<Item> {
  items: Item[];
  gestureHandlers: GestureHandlers;
  unfreezeItems: () => void;
}

/**
 * Keeps a list's items unchanged from the start of a gesture until UNFREEZE_DELAY_MS after its end,
 * so that a refresh moves no row under a finger. A new `searchKey` shows `latestItems` at once.
 */
export function useFreezeWhileTouched<Item>(
  latestItems: Item[],
  searchKey: string,
): FrozenList<Item> {
  const [frozen, setFrozen] = useState<{ searchKey: string; items: Item[] } | null>(null);
  const activeGestures = useRef(new Set<Gesture>());
  const unfreezeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const items = frozen?.searchKey === searchKey ? frozen.items : latestItems;

  useEffect(() => () => clearTimeout(unfreezeTimer.current), []);

  function startGesture(gesture: Gesture): void {
    activeGestures.current.add(gesture);
    clearTimeout(unfreezeTimer.current);
    if (items.length > 0) setFrozen({ searchKey, items });
  }

  function endGesture(gesture: Gesture): void {
    activeGestures.current.delete(gesture);
    clearTimeout(unfreezeTimer.current);
    if (activeGestures.current.size > 0) return;
    unfreezeTimer.current = setTimeout(() => setFrozen(null), UNFREEZE_DELAY_MS);
  }

  return {
    items,
    gestureHandlers: {
      onTouchStart: () => startGesture('touch'),
      onTouchEnd: () => endGesture('touch'),
      onTouchCancel: () => endGesture('touch'),
      onScrollBeginDrag: () => startGesture('drag'),
      onScrollEndDrag: () => endGesture('drag'),
    },
    unfreezeItems: () => setFrozen(null),
  };
}
