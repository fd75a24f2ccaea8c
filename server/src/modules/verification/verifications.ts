import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import {
  buildPage,
  buildQueueCursorFilter,
  PAGE_QUERY_LIMIT,
  type Page,
} from '../../db/pagination.js';
import { sellerProfiles, verificationDocs } from '../../db/schema/sellers.js';
import { users } from '../../db/schema/users.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { readPhoto } from '../files/photos.js';
import type { Verification } from './schemas.js';

type VerificationRow = typeof verificationDocs.$inferSelect &
  Omit<Verification, 'selfiePath' | 'documentPath'>;

export async function listPendingVerifications(
  context: ServiceContext,
  cursor?: string,
): Promise<Page<Verification>> {
  const filter = and(
    isNull(verificationDocs.reviewedAt),
    buildQueueCursorFilter(verificationDocs.sequence, cursor),
  );
  return buildPage(await findVerificationRows(context, filter), presentVerification);
}

export async function getVerification(
  context: ServiceContext,
  sellerId: string,
): Promise<Verification> {
  return presentVerification(await getVerificationRow(context, sellerId));
}

export async function readVerificationPhoto(
  context: ServiceContext,
  sellerId: string,
  photoId: string,
): Promise<Buffer> {
  const { selfiePhotoId, documentPhotoId } = await getVerificationRow(context, sellerId);
  if (photoId !== selfiePhotoId && photoId !== documentPhotoId) {
    throw new ApiError('NOT_FOUND', `sellerId=${sellerId} has no photoId=${photoId}`);
  }
  return readPhoto(context, photoId);
}

async function getVerificationRow(
  context: ServiceContext,
  sellerId: string,
): Promise<VerificationRow> {
  const [row] = await findVerificationRows(context, eq(verificationDocs.sellerId, sellerId));
  if (!row) throw new ApiError('NOT_FOUND', `sellerId=${sellerId} has no verification`);
  return row;
}

function findVerificationRows(
  { db }: ServiceContext,
  filter: SQL | undefined,
): Promise<VerificationRow[]> {
  return db
    .select({
      ...getTableColumns(verificationDocs),
      ...getTableColumns(sellerProfiles),
      name: users.name,
      phone: users.phone,
    })
    .from(verificationDocs)
    .innerJoin(sellerProfiles, eq(sellerProfiles.userId, verificationDocs.sellerId))
    .innerJoin(users, eq(users.id, verificationDocs.sellerId))
    .where(filter)
    .orderBy(verificationDocs.sequence)
    .limit(PAGE_QUERY_LIMIT);
}

// A path contains the photo's id, so a client's image cache never shows a replaced photo.
function presentVerification(row: VerificationRow): Verification {
  return {
    ...row,
    selfiePath: `/verifications/${row.sellerId}/photos/${row.selfiePhotoId}`,
    documentPath: `/verifications/${row.sellerId}/photos/${row.documentPhotoId}`,
  };
}
