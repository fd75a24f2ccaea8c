import type { referral as english } from '../en/referral';

export const referral: typeof english = {};
