import type { Coordinates } from '../../utils/geo.js';
import { MINUTE_MS } from '../../utils/time.js';
import type { SellerProfile } from './schemas.js';

export const PRESENCE_TIMEOUT_MINUTES = 2;

/** Null unless the seller is `online` and their last ping is within the presence timeout. */
export function getOnlinePosition(profile: SellerProfile, now: Date): Coordinates | null {
  const { online, lastLat, lastLng, lastSeenAt } = profile;
  if (!online || lastLat === null || lastLng === null || lastSeenAt === null) return null;

  const silenceMs = now.getTime() - lastSeenAt.getTime();
  return silenceMs < PRESENCE_TIMEOUT_MINUTES * MINUTE_MS ? { lat: lastLat, lng: lastLng } : null;
}
