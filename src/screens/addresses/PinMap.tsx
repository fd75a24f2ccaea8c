import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import type { MapHandle } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import type { GeocodingPrecision } from '../../services/api/schema';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { getRegionAround, type Coordinates } from '../../utils/geo';
import { CenterPin } from './CenterPin';
import { LocatorDialog } from './LocatorDialog';
import { useLocator } from './useLocator';

const RADIUS_KM_BY_PRECISION = { house: 0.12, street: 0.25, district: 0.6, city: 2 };
// About 3 m. A tap or a zoom shifts the centre by less.
const MIN_MOVE_DEGREES = 0.00003;

interface PinMapProps {
  position: Coordinates;
  precision: GeocodingPrecision;
  pinLabel: string;
  /** The buyer dragged the map, or moved it to the phone's position. */
  onMove: (position: Coordinates) => void;
}

/** A map that moves under a fixed pin. */
export function PinMap({ position, precision, pinLabel, onMove }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapView } = usePlatform();
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(getRegionAround(position, RADIUS_KM_BY_PRECISION[precision]));
  const [hasGesture, setHasGesture] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const locator = useLocator((phonePosition) => {
    mapRef.current?.moveCamera(getRegionAround(phonePosition, RADIUS_KM_BY_PRECISION.house));
    onMove(phonePosition);
  });

  function handleUserGesture(): void {
    setHasGesture(true);
    setIsDragging(true);
  }

  function handleCameraIdle(center: Coordinates): void {
    setIsDragging(false);
    const offsetDegrees = Math.hypot(center.lat - position.lat, center.lng - position.lng);
    // A native map also reports its centre after the first layout, which is not a move.
    if (hasGesture && offsetDegrees >= MIN_MOVE_DEGREES) onMove(center);
  }

  if (!MapView) return null;
  return (
    <>
      <MapView
        ref={mapRef}
        coveredEdgeHeight={RADII.sheet}
        label={t('addresses.pin.map')}
        initialRegion={initialRegion}
        onUserGesture={handleUserGesture}
        onCameraIdle={handleCameraIdle}
      />
      <CenterPin label={pinLabel} isLifted={isDragging} />
      <View className="absolute bottom-11 right-4">
        {locator.isLocating ? (
          <View className="h-11 w-11 justify-center rounded-full bg-surface">
            <ActivityIndicator
              aria-label={t('addresses.location.locating')}
              color={colors.primary}
            />
          </View>
        ) : (
          <IconButton
            icon="locate"
            label={t('addresses.location.action')}
            onPress={locator.requestPosition}
          />
        )}
      </View>
      <LocatorDialog locator={locator} alternativeLabel={t('addresses.location.movePinInstead')} />
    </>
  );
}
