import { Image } from 'expo-image';
import type { ReactNode } from 'react';

const SOURCES = {
  approved: require('../../assets/images/approved.png'),
  bell: require('../../assets/images/bell.png'),
  camera: require('../../assets/images/camera.png'),
  cancelled: require('../../assets/images/cancelled.png'),
  car: require('../../assets/images/car.png'),
  connectionError: require('../../assets/images/connection-error.png'),
  delivered: require('../../assets/images/delivered.png'),
  emptyCart: require('../../assets/images/empty-cart.png'),
  envelope: require('../../assets/images/envelope.png'),
  gasCylinderTall: require('../../assets/images/gas-cylinder-tall.png'),
  gasCylinder: require('../../assets/images/gas-cylinder.png'),
  house: require('../../assets/images/house.png'),
  logo: require('../../assets/images/logo.png'),
  map: require('../../assets/images/map.png'),
  padlock: require('../../assets/images/padlock.png'),
  paid: require('../../assets/images/paid.png'),
  passkey: require('../../assets/images/passkey.png'),
  receipt: require('../../assets/images/receipt.png'),
  rejected: require('../../assets/images/rejected.png'),
  reviews: require('../../assets/images/reviews.png'),
  scooter: require('../../assets/images/scooter.png'),
  shield: require('../../assets/images/shield.png'),
  stopwatch: require('../../assets/images/stopwatch.png'),
  truck: require('../../assets/images/truck.png'),
  underReview: require('../../assets/images/under-review.png'),
  waterJug: require('../../assets/images/water-jug.png'),
};

export type ArtworkName = keyof typeof SOURCES;

/** A decorative picture from assets/artwork, fitted into a square. */
export function Artwork({ name, size }: { name: ArtworkName; size: number }): ReactNode {
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      source={SOURCES[name]}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
