import type { rating as english } from '../en/rating';

export const rating: typeof english = {};
