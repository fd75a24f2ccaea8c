import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image, Platform } from 'react-native';
import { Marker, type LatLng, type MapMarker as MarkerInstance } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinates } from '../../utils/geo';
import { MARKER_IMAGES, type MapMarker } from '../map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// The native animation starts and ends a few frames after its JavaScript times.
const GLIDE_MARGIN_MS = 100;

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function NativeMapMarker({
  marker,
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}): ReactNode {
  const { position, glideDurationMs = 0 } = marker;
  const { source, size } = MARKER_IMAGES[marker.image];
  const isGliding = !useReducedMotion() && glideDurationMs > 0;
  const markerRef = useRef<MarkerInstance>(null);
  const [initialPosition] = useState(position);
  const targetPosition = useRef(position);
  const glideEndsAtMs = useRef(0);

  // Animating to the first position can crash, because the native marker may not exist yet.
  useEffect(() => {
    const { lat, lng } = targetPosition.current;
    if (!isGliding || (position.lat === lat && position.lng === lng)) return undefined;

    function startGlide(): void {
      // iOS truncates the duration to whole seconds.
      const durationMs = Math.ceil(glideDurationMs / 1000) * 1000;
      targetPosition.current = position;
      glideEndsAtMs.current = Date.now() + durationMs + GLIDE_MARGIN_MS;
      markerRef.current?.animateMarkerToCoordinate(convertToLatLng(position), durationMs);
    }

    // iOS discards an animation that is requested while another runs.
    const timer = setTimeout(startGlide, Math.max(glideEndsAtMs.current - Date.now(), 0));
    return () => clearTimeout(timer);
  }, [position, isGliding, glideDurationMs]);

  // Google Maps clips a child view and redraws it on every frame, so Android uses `image`. On iOS
  // `image` never loads: it needs RCTBridge.currentBridge, which is nil in the New Architecture.
  const isAndroid = Platform.OS === 'android';
  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={convertToLatLng(isGliding ? initialPosition : position)}
      anchor={CENTER_ANCHOR}
      image={isAndroid ? source : undefined}
      tracksViewChanges={false}
      zIndex={zIndex}
      onPress={marker.onPress}
    >
      {!isAndroid && (
        <Image testID="markerImage" source={source} style={{ width: size, height: size }} />
      )}
    </Marker>
  );
}
