import { DAY_MS } from '../../utils/time.js';

export const RATING_PERIOD_DAYS = 7;

export function isWithinRatingPeriod(deliveredAt: Date | null, now: Date): boolean {
  return (
    deliveredAt !== null && now.getTime() - deliveredAt.getTime() <= RATING_PERIOD_DAYS * DAY_MS
  );
}
