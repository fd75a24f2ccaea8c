import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Artwork, type ArtworkName } from './Artwork';

const LARGEST_SHORT_CYLINDER_KG = 13;
const ARTWORK_SCALE = 0.8;

interface Product {
  category: 'gas' | 'water';
  sizeLabel: string;
}

export function getProductArtwork({ category, sizeLabel }: Product): ArtworkName {
  if (category === 'water') return 'waterJug';
  return Number.parseFloat(sizeLabel) > LARGEST_SHORT_CYLINDER_KG
    ? 'gasCylinderTall'
    : 'gasCylinder';
}

interface ProductTileProps {
  product: Product;
  /** The height and minimum width. In a column, the tile stretches to the column's width. */
  size: number;
  isUnavailable?: boolean;
}

export function ProductTile({ product, size, isUnavailable }: ProductTileProps): ReactNode {
  const categoryClass = product.category === 'gas' ? 'bg-primaryContainer' : 'bg-infoContainer';
  return (
    <View
      className={`items-center justify-center rounded-input ${isUnavailable ? 'bg-surfaceVariant' : categoryClass}`}
      style={{ minWidth: size, height: size }}
    >
      <View className={isUnavailable ? 'opacity-40' : 'opacity-100'}>
        <Artwork name={getProductArtwork(product)} size={size * ARTWORK_SCALE} />
      </View>
    </View>
  );
}
