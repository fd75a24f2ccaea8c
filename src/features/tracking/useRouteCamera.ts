import { useEffect, useRef, useState, type RefObject } from 'react';
import type { MapHandle } from '../../platform/map';
import type { Coordinates, Region } from '../../utils/geo';
import { getRouteRegion, shouldRefitRegion } from './routeRegion';

interface RouteCamera {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: Region;
  isFollowing: boolean;
  stopFollowing(): void;
  recenterMap(): void;
}

/** Keeps the seller and the destination in view until the user moves the map. */
export function useRouteCamera(destination: Coordinates, seller?: Coordinates): RouteCamera {
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(() => getRouteRegion(destination, seller));
  const [isFollowing, setIsFollowing] = useState(true);
  // Null after a gesture, which leaves the camera at an unknown region.
  const shownRegionRef = useRef<Region | null>(initialRegion);

  useEffect(() => {
    if (!isFollowing) return;
    const shownRegion = shownRegionRef.current;
    if (shownRegion && !shouldRefitRegion(shownRegion, destination, seller ?? destination)) return;

    shownRegionRef.current = getRouteRegion(destination, seller);
    mapRef.current?.moveCamera(shownRegionRef.current);
  }, [isFollowing, destination, seller]);

  return {
    mapRef,
    initialRegion,
    isFollowing,
    stopFollowing() {
      shownRegionRef.current = null;
      setIsFollowing(false);
    },
    recenterMap: () => setIsFollowing(true),
  };
}
