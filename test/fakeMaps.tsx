// Replaces react-native-maps, which throws on import without its native module.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();
export const animateMarkerToCoordinate = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="nativeMap" {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateMarkerToCoordinate }));
  return <View {...props} />;
}

export const Polyline = View;
