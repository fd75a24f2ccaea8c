// The app creates a flow, the page completes it and receives a code, and the app consumes the code.
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import {
  passkeyFlows,
  type PasskeyFlowRow,
  type VerifiedCredential,
} from '../../db/schema/passkeys.js';
import type { Transaction } from '../../db/transaction.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError, createValidationError } from '../../errors.js';
import { hashSha256 } from '../../utils/hash.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import { generateToken } from '../../utils/tokens.js';
import type { ExchangeCodeInput, PasskeyFlow, PasskeyRedirect } from './schemas.js';

const APP_REDIRECT_URI = 'botija://passkey';
const FLOW_LIFETIME_MS = 10 * MINUTE_MS;
const CODE_LIFETIME_MS = 2 * MINUTE_MS;

type NewFlow = Omit<typeof passkeyFlows.$inferInsert, 'id' | 'expiresAt'>;
type CompletedFlow = PasskeyFlowRow & { credential: VerifiedCredential };

export async function createFlow(
  { db, clock, config }: ServiceContext,
  newFlow: NewFlow,
): Promise<PasskeyFlow> {
  if (![APP_REDIRECT_URI, config.PASSKEY_EXTRA_REDIRECT_URI].includes(newFlow.redirectUri)) {
    throw createValidationError({
      redirectUri: `Expected ${APP_REDIRECT_URI} or PASSKEY_EXTRA_REDIRECT_URI`,
    });
  }

  const id = generateToken();
  const expiresAt = addMilliseconds(clock.getNow(), FLOW_LIFETIME_MS);
  await db.insert(passkeyFlows).values({ ...newFlow, id, expiresAt });
  return { url: `${config.PUBLIC_URL}/auth/passkey/flows/${id}` };
}

export async function findFlow(
  { db }: ServiceContext,
  flowId: string,
): Promise<PasskeyFlowRow | undefined> {
  const [flow] = await db.select().from(passkeyFlows).where(eq(passkeyFlows.id, flowId));
  return flow;
}

export function isFlowPending(flow: PasskeyFlowRow, now: Date): boolean {
  return flow.codeHash === null && flow.expiresAt > now;
}

export function buildRedirectUrl(flow: PasskeyFlowRow, params: Record<string, string>): string {
  const url = new URL(flow.redirectUri);
  url.search = new URLSearchParams({ ...params, state: flow.state }).toString();
  return url.href;
}

/** Only the caller receives the code, so knowing the flow id is not enough to obtain it. */
export async function completeFlow(
  { db, clock }: ServiceContext,
  flow: PasskeyFlowRow,
  credential: VerifiedCredential,
): Promise<PasskeyRedirect> {
  const code = generateToken();
  const expiresAt = addMilliseconds(clock.getNow(), CODE_LIFETIME_MS);
  const { rowCount } = await db
    .update(passkeyFlows)
    .set({ credential, codeHash: hashSha256(code), expiresAt })
    .where(and(eq(passkeyFlows.id, flow.id), isNull(passkeyFlows.codeHash)));
  if (rowCount === 0) throw new ApiError('NOT_FOUND', 'The flow is already completed');
  return { redirectUrl: buildRedirectUrl(flow, { code }) };
}

/** Deletes and returns the unexpired flow that matches both `code` and `codeVerifier`. */
export async function consumeCode(
  { db, clock }: Transaction,
  { code, codeVerifier }: ExchangeCodeInput,
): Promise<CompletedFlow> {
  const [flow] = await db
    .delete(passkeyFlows)
    .where(
      and(
        eq(passkeyFlows.codeHash, hashSha256(code)),
        eq(passkeyFlows.codeChallenge, hashSha256(codeVerifier)),
        gt(passkeyFlows.expiresAt, clock.getNow()),
      ),
    )
    .returning();
  if (!flow?.credential) {
    throw new ApiError(
      'INVALID_PASSKEY_CODE',
      'code is unknown, used or expired, or codeVerifier does not match',
    );
  }
  return { ...flow, credential: flow.credential };
}

export async function deleteExpiredPasskeyFlows({ db, clock }: ServiceContext): Promise<void> {
  await db.delete(passkeyFlows).where(lte(passkeyFlows.expiresAt, clock.getNow()));
}
