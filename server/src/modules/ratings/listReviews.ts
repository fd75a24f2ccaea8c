import { and, desc, eq } from 'drizzle-orm';
import { buildCursorFilter, buildPage, PAGE_QUERY_LIMIT, type Page } from '../../db/pagination.js';
import { ratings } from '../../db/schema/ratings.js';
import { sellerProfiles } from '../../db/schema/sellers.js';
import { users } from '../../db/schema/users.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { VISIBLE_SELLER_FILTER } from '../sellers/sellerDetail.js';
import type { Review } from './schemas.js';

export async function listReviews(
  { db }: ServiceContext,
  sellerId: string,
  cursor?: string,
): Promise<Page<Review>> {
  const [seller] = await db
    .select({ id: users.id })
    .from(sellerProfiles)
    .innerJoin(users, eq(users.id, sellerProfiles.userId))
    .where(and(eq(users.id, sellerId), VISIBLE_SELLER_FILTER));
  if (!seller) throw new ApiError('NOT_FOUND', `sellerId=${sellerId} does not exist`);

  const rows = await db
    .select()
    .from(ratings)
    .where(and(eq(ratings.sellerId, sellerId), buildCursorFilter(ratings.sequence, cursor)))
    .orderBy(desc(ratings.sequence))
    .limit(PAGE_QUERY_LIMIT);
  return buildPage(rows, ({ stars, comment, createdAt }) => ({ stars, comment, createdAt }));
}
