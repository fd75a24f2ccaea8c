import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { sellerProfiles } from '../../db/schema/sellers.js';
import type { ServiceContext } from '../../dependencies.js';

// Without O and I, which are misread as 0 and 1.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;

export async function generateUnusedReferralCode(context: ServiceContext): Promise<string> {
  const indexes = Array.from({ length: CODE_LENGTH }, () => randomInt(ALPHABET.length));
  const code = indexes.map((index) => ALPHABET[index]).join('');

  const ownerCount = await context.db.$count(sellerProfiles, eq(sellerProfiles.referralCode, code));
  return ownerCount === 0 ? code : generateUnusedReferralCode(context);
}
