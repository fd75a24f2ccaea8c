import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** The server's time in ms. It re-renders the caller every `intervalMs`, so call it in a leaf. */
export function useServerNow(intervalMs: number): number {
  const { serverClock } = useServices();
  const [nowMs, setNowMs] = useState(serverClock.getNowMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(serverClock.getNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [serverClock, intervalMs]);

  return nowMs;
}
