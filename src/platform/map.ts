import type { Ref } from 'react';
import type { Coordinates, Region } from '../utils/geo';

/** Each image is square and centred on its position. */
export const MARKER_IMAGES = {
  home: { source: require('../../assets/markers/home.png'), size: 72 },
  seller: { source: require('../../assets/markers/seller.png'), size: 48 },
  sellerDot: { source: require('../../assets/markers/seller-dot.png'), size: 44 },
  scooterLeft: { source: require('../../assets/markers/scooter-left.png'), size: 76 },
  scooterRight: { source: require('../../assets/markers/scooter-right.png'), size: 76 },
} satisfies Record<string, { source: number; size: number }>;

export interface MapMarker {
  id: string;
  image: keyof typeof MARKER_IMAGES;
  position: Coordinates;
  label: string;
  /** The marker moves to each new position over this time instead of jumping. */
  glideDurationMs?: number;
  onPress?: () => void;
}

export interface MapHandle {
  moveCamera(region: Region): void;
}

/** The map fills its parent. After `initialRegion`, only `moveCamera` and the user move it. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialRegion: Region;
  /** Later markers are drawn above earlier ones. */
  markers?: MapMarker[];
  /** A dotted line through these points. */
  line?: Coordinates[];
  /** Disables panning and zooming. Markers can still be pressed. */
  isLocked?: boolean;
  /** The height of the bottom edge that a panel or control covers. */
  coveredEdgeHeight?: number;
  /** The user started to pan or zoom. May be called several times in one gesture. */
  onUserGesture?: () => void;
  /** The camera stopped, after a gesture or `moveCamera`. */
  onCameraIdle?: (center: Coordinates) => void;
}
