import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapMarker } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { RADII } from '../../theme/metrics';
import type { Coordinates } from '../../utils/geo';
import { MapButton } from './MapButton';
import { RouteIllustration } from './RouteIllustration';
import { useRouteCamera } from './useRouteCamera';
import { WaitingRings } from './WaitingRings';

const GLIDE_DURATION_MS = 2000;

interface SellerPosition extends Coordinates {
  heading: number | null;
  /** To the destination. Only a position from the server has it. */
  distanceKm?: number;
}

interface RouteMapProps {
  destination: Coordinates;
  /** Unknown until the order is accepted. */
  seller?: SellerPosition;
}

/** The destination, the scooter and the straight line between them. */
export function RouteMap({ destination, seller }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { mapRef, initialRegion, isFollowing, stopFollowing, recenterMap } = useRouteCamera(
    destination,
    seller,
  );
  if (!MapView) return <RouteIllustration distanceKm={seller?.distanceKm} />;

  const markers: MapMarker[] = [
    {
      id: 'destination',
      image: 'home',
      position: destination,
      label: t('tracking.map.destination'),
    },
  ];
  if (seller) {
    markers.push({
      id: 'seller',
      image: isHeadingWest(seller, destination) ? 'scooterLeft' : 'scooterRight',
      position: seller,
      label: t('tracking.map.seller'),
      glideDurationMs: GLIDE_DURATION_MS,
    });
  }

  return (
    <>
      <MapView
        ref={mapRef}
        coveredEdgeHeight={RADII.sheet}
        label={t('tracking.map.label')}
        initialRegion={initialRegion}
        markers={markers}
        line={seller && [seller, destination]}
        onUserGesture={stopFollowing}
      />
      {isFollowing && !seller && <WaitingRings />}
      {!isFollowing && (
        <View className="absolute bottom-10 right-4">
          <MapButton icon="locate" label={t('tracking.map.recenter')} onPress={recenterMap} />
        </View>
      )}
    </>
  );
}

/** A phone that stands still reports no heading, so the scooter then faces its destination. */
function isHeadingWest({ heading, lng }: SellerPosition, destination: Coordinates): boolean {
  return heading === null ? destination.lng < lng : heading > 180;
}
