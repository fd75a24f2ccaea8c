import type { cart as english } from '../en/cart';

export const cart: typeof english = {};
