import { Platform } from 'react-native';
import type { OrderAddress } from '../../services/api/schema';
import { formatLocalityLine, formatStreetLine } from '../../utils/address';

/** A buyer whose build has no map could not place the pin, so the typed address is also offered. */
export type RouteTarget = 'pin' | 'address';

interface NavigationLink {
  appName: string;
  url: string;
}

/** Each link opens its app when installed, and the app's website otherwise. */
export function buildNavigationLinks(address: OrderAddress, target: RouteTarget): NavigationLink[] {
  const isPin = target === 'pin';
  const destination = encodeURIComponent(
    isPin
      ? `${address.lat},${address.lng}`
      : `${formatStreetLine(address)}, ${formatLocalityLine(address)}`,
  );
  const links = [
    {
      appName: 'Google Maps',
      url: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    },
    {
      appName: 'Waze',
      url: `https://waze.com/ul?navigate=yes&${isPin ? 'll' : 'q'}=${destination}`,
    },
  ];
  const appleLink = { appName: 'Apple Maps', url: `https://maps.apple.com/?daddr=${destination}` };
  return Platform.OS === 'ios' ? [...links, appleLink] : links;
}
