import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { Polyline, type Region as NativeRegion } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { Region } from '../../utils/geo';
import type { MapViewProps } from '../map';
import { convertToLatLng, NativeMapMarker } from './NativeMapMarker';

// Android measures a dash pattern in pixels, and iOS in points.
const DOT_PATTERN = [1, Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(6) : 10];

function convertToNativeRegion(region: Region): NativeRegion {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView({
  ref,
  label,
  initialRegion,
  markers = [],
  line,
  isLocked = false,
  coveredEdgeHeight = 0,
  onUserGesture,
  onCameraIdle,
}: MapViewProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [height, setHeight] = useState(Infinity);
  const [isReady, setIsReady] = useState(false);
  const [requestedRegion, setRequestedRegion] = useState<NativeRegion>();
  const durationMs = useReducedMotion() ? 0 : DURATIONS_MS.longest;
  const handleGesture = isLocked ? undefined : onUserGesture;

  // Padding lifts the provider's logo, which must stay visible. Padding the top too keeps the centre.
  const padding = { top: coveredEdgeHeight, bottom: coveredEdgeHeight, left: 0, right: 0 };

  useImperativeHandle(ref, () => ({
    // `region` spans the whole view, but the native map fits a region inside the padding.
    moveCamera(region) {
      const latDelta = region.latDelta * (1 - (2 * coveredEdgeHeight) / height);
      setRequestedRegion(convertToNativeRegion({ ...region, latDelta }));
    },
  }));

  // The native map drops a camera command that arrives before it is ready.
  useEffect(() => {
    if (isReady && requestedRegion) mapRef.current?.animateToRegion(requestedRegion, durationMs);
  }, [isReady, requestedRegion, durationMs]);

  // Apple Maps does not report `isGesture`, so a gesture is detected from the touches instead.
  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchMove={handleGesture}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <MapView
        // Android reads `userInterfaceStyle` only at mount. A remount would lose the user's panning.
        key={isLocked ? colorScheme : undefined}
        ref={mapRef}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToNativeRegion(initialRegion)}
        mapPadding={isReady ? padding : undefined}
        userInterfaceStyle={colorScheme}
        scrollEnabled={!isLocked}
        zoomEnabled={!isLocked}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsReady(true)}
        onPanDrag={handleGesture}
        onDoublePress={handleGesture}
        onRegionChangeComplete={({ latitude, longitude }) =>
          onCameraIdle?.({ lat: latitude, lng: longitude })
        }
      >
        {/* On Android, inserting a child overwrites the one at its index, which can then never be
            removed. Index keys, with the line last, make every insertion an append. */}
        {markers.map((marker, index) => (
          <NativeMapMarker key={index} marker={marker} zIndex={index} />
        ))}
        {line && (
          <Polyline
            coordinates={line.map(convertToLatLng)}
            strokeColor={colors.primary}
            strokeWidth={4}
            lineCap="round"
            lineDashPattern={DOT_PATTERN}
          />
        )}
      </MapView>
    </View>
  );
}
