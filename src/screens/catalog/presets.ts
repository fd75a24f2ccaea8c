import type { Category } from '../../services/api/schema';

export const CATEGORIES = ['gas', 'water'] as const;

export const PRESET_SIZES: Record<Category, string[]> = {
  gas: ['5 kg', '13 kg', '20 kg', '45 kg'],
  water: ['10 L', '20 L'],
};

export const DEFAULT_SIZES: Record<Category, string> = { gas: '13 kg', water: '20 L' };
