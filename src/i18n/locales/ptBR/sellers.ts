import type { sellers as english } from '../en/sellers';

export const sellers: typeof english = {};
