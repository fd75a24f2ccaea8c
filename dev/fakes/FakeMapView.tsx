import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { MapViewProps } from '../../src/platform/map';
import { FakeMapLine, FakeMapMarker, FakeMapTiles } from './FakeMapLayers';
import { createProjection, type Point } from './mapProjection';

const ORIGIN = { x: 0, y: 0 };

/** A schematic street pattern that pans freely. It does not show real streets. */
export function FakeMapView({
  ref,
  label,
  initialRegion,
  markers = [],
  line,
  isLocked,
  onUserGesture,
  onCameraIdle,
}: MapViewProps): ReactNode {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [region, setRegion] = useState(initialRegion);
  const [center, setCenter] = useState(ORIGIN);
  const grabbedPoint = useRef(ORIGIN);
  const { projectPosition, unprojectPoint } = createProjection(region, size);

  useImperativeHandle(ref, () => ({
    moveCamera(newRegion) {
      setRegion(newRegion);
      setCenter(ORIGIN);
      onCameraIdle?.({ lat: newRegion.lat, lng: newRegion.lng });
    },
  }));

  function getDraggedCenter({ nativeEvent }: GestureResponderEvent): Point {
    return {
      x: grabbedPoint.current.x - nativeEvent.pageX,
      y: grabbedPoint.current.y - nativeEvent.pageY,
    };
  }

  return (
    <View
      role="group"
      aria-label={label}
      className="absolute inset-0 select-none overflow-hidden bg-surfaceVariant"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onStartShouldSetResponder={() => !isLocked}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grabbedPoint.current = { x: center.x + nativeEvent.pageX, y: center.y + nativeEvent.pageY };
      }}
      onResponderMove={(event) => {
        onUserGesture?.();
        setCenter(getDraggedCenter(event));
      }}
      onResponderRelease={(event) => onCameraIdle?.(unprojectPoint(getDraggedCenter(event)))}
    >
      <View
        key={size.width}
        style={{
          position: 'absolute',
          left: size.width / 2 - center.x,
          top: size.height / 2 - center.y,
        }}
      >
        <FakeMapTiles center={center} />
        {line && <FakeMapLine points={line.map(projectPosition)} center={center} size={size} />}
        {markers.map((marker) => (
          <FakeMapMarker key={marker.id} marker={marker} point={projectPosition(marker.position)} />
        ))}
      </View>
    </View>
  );
}
