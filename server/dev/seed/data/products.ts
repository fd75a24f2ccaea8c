import type { CatalogItem } from '../../../src/modules/catalog/schemas.js';

type Product = Pick<CatalogItem, 'category' | 'name' | 'sizeLabel' | 'isRefill'>;

export type CatalogItemSeed = Product & Pick<CatalogItem, 'priceCents' | 'stock'>;

export const GAS_13_KG: Product = {
  category: 'gas',
  name: 'Gás de cozinha',
  sizeLabel: '13 kg',
  isRefill: true,
};
export const GAS_5_KG: Product = { ...GAS_13_KG, sizeLabel: '5 kg' };
export const GAS_20_KG: Product = {
  ...GAS_13_KG,
  name: 'Gás para empilhadeira',
  sizeLabel: '20 kg',
};
export const GAS_45_KG: Product = { ...GAS_13_KG, sizeLabel: '45 kg' };
export const NEW_CYLINDER: Product = { ...GAS_13_KG, name: 'Gás com botijão', isRefill: false };

export const WATER_20_L: Product = {
  category: 'water',
  name: 'Água mineral',
  sizeLabel: '20 L',
  isRefill: true,
};
export const WATER_10_L: Product = { ...WATER_20_L, sizeLabel: '10 L' };
export const NEW_JUG: Product = { ...WATER_20_L, name: 'Água com galão', isRefill: false };
