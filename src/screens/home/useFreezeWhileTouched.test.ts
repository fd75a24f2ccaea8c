import { act, renderHook } from '@testing-library/react-native';
import { useFreezeWhileTouched } from './useFreezeWhileTouched';

/** Shows ['old'], sends the gesture events, and then receives ['new'] for `searchKey`. */
function refreshAfterEvents(eventNames: string[], searchKey = 'nearest') {
  const { result, rerender } = renderHook(
    (props) => useFreezeWhileTouched(props.items, props.searchKey),
    { initialProps: { items: ['old'], searchKey: 'nearest' } },
  );
  eventNames.forEach((eventName) => act(() => result.current.gestureHandlers[eventName]()));
  rerender({ items: ['new'], searchKey });
  return result;
}

it('keeps the items for as long as a finger is down', () => {
  const result = refreshAfterEvents(['onTouchStart']);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current.items).toEqual(['old']);
});

it('keeps the items during a scroll that cancelled its touch', () => {
  const result = refreshAfterEvents(['onTouchStart', 'onScrollBeginDrag', 'onTouchCancel']);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current.items).toEqual(['old']);
});

it.each([
  { elapsedMs: 1999, expectedItem: 'old' },
  { elapsedMs: 2000, expectedItem: 'new' },
])(
  'shows the $expectedItem items $elapsedMs ms after a touch ends',
  ({ elapsedMs, expectedItem }) => {
    const result = refreshAfterEvents(['onTouchStart', 'onTouchEnd']);

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current.items).toEqual([expectedItem]);
  },
);

it('shows the items of a new search at once', () => {
  const result = refreshAfterEvents(['onTouchStart'], 'cheapest');

  expect(result.current.items).toEqual(['new']);
});
