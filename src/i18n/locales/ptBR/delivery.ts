import type { delivery as english } from '../en/delivery';

export const delivery: typeof english = {};
