import type { reviewer as english } from '../en/reviewer';

export const reviewer: typeof english = {};
