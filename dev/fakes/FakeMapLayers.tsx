import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Polyline, Svg } from 'react-native-svg';
import { MARKER_IMAGES, type MapMarker } from '../../src/platform/map';
import { useTheme } from '../../src/theme/ThemeProvider';
import type { Point, Size } from './mapProjection';

const TILE_SIZE = 1100;
const TILE_SOURCES = {
  light: require('./images/map-tile-light.png'),
  dark: require('./images/map-tile-dark.png'),
};

const MARKER_SOURCES = {
  home: require('./images/marker-home.png'),
  seller: require('./images/marker-seller.png'),
  sellerDot: require('./images/marker-seller-dot.png'),
  scooterLeft: require('./images/marker-scooter-left.png'),
  scooterRight: require('./images/marker-scooter-right.png'),
};

interface ViewportProps {
  /** The point at the centre of the view. */
  center: Point;
  size: Size;
}

/** The four tiles nearest to `center`, which cover any phone-sized view. */
export function FakeMapTiles({ center }: Pick<ViewportProps, 'center'>): ReactNode {
  const getTileOffsets = (coordinate: number): number[] =>
    [-0.5, 0.5].map((shift) => (Math.floor(coordinate / TILE_SIZE) + shift) * TILE_SIZE);

  return getTileOffsets(center.x).flatMap((left) =>
    getTileOffsets(center.y).map((top) => (
      <FakeMapTile key={`${left},${top}`} left={left} top={top} />
    )),
  );
}

/** Both themes' images stay mounted, because a browser cannot load one while it is offline. */
function FakeMapTile({ left, top }: { left: number; top: number }): ReactNode {
  const { colorScheme } = useTheme();
  return Object.entries(TILE_SOURCES).map(([scheme, source]) => (
    <Image
      key={scheme}
      accessibilityLabel=""
      source={source}
      style={[styles.layer, styles.tile, { left, top, opacity: scheme === colorScheme ? 1 : 0 }]}
    />
  ));
}

export function FakeMapLine({
  points,
  center,
  size,
}: ViewportProps & { points: Point[] }): ReactNode {
  const { colors } = useTheme();
  const left = center.x - size.width / 2;
  const top = center.y - size.height / 2;
  return (
    <View style={[styles.layer, { left, top }]}>
      <Svg
        width={size.width}
        height={size.height}
        viewBox={`${left} ${top} ${size.width} ${size.height}`}
      >
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="1 10"
        />
      </Svg>
    </View>
  );
}

export function FakeMapMarker({ marker, point }: { marker: MapMarker; point: Point }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const { size } = MARKER_IMAGES[marker.image];
  const image = (
    <View style={styles.image}>
      <Image
        accessible
        accessibilityLabel={marker.label}
        source={MARKER_SOURCES[marker.image]}
        style={{ width: size, height: size }}
      />
    </View>
  );

  return (
    <Animated.View
      style={{
        position: 'absolute',
        left: point.x - size / 2,
        top: point.y - size / 2,
        transitionProperty: ['left', 'top'],
        transitionTimingFunction: 'linear',
        transitionDuration: isMotionReduced ? 0 : (marker.glideDurationMs ?? 0),
      }}
    >
      {marker.onPress ? (
        <Pressable role="button" aria-label={marker.label} onPress={marker.onPress}>
          {image}
        </Pressable>
      ) : (
        image
      )}
    </Animated.View>
  );
}

// Without pointer events, dragging pans the map instead of starting the browser's image drag.
const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  image: { pointerEvents: 'none' },
});
