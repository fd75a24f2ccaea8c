import { inArray } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { countOutcomes } from '../../../test/concurrency.js';
import { createApprovedSeller, createDraftSeller } from '../../../test/factories/sellers.js';
import {
  createPendingSeller,
  createRejectedSeller,
  submitVerification,
} from '../../../test/factories/verifications.js';
import { db, faceDetector } from '../../../test/testServer.js';
import { photos } from '../../db/schema/photos.js';
import { sellerProfiles, verificationDocs } from '../../db/schema/sellers.js';
import { users } from '../../db/schema/users.js';

const CPF = '12345678909';

function readTables() {
  const tables = [users, sellerProfiles, verificationDocs, photos];
  return Promise.all(tables.map((table) => db.select().from(table)));
}

describe('a first submission', () => {
  it('sets the verification to pending_review', async () => {
    const response = await submitVerification(await createDraftSeller());

    expect(response.body.verification).toBe('pending_review');
  });

  it("updates the account's name and phone", async () => {
    const seller = await createDraftSeller();

    await submitVerification(seller, { name: ' João Conceição ', phone: '+55 (51) 99000-0000' });

    const { body: user } = await seller.client.get('/me');
    expect(user).toMatchObject({ name: 'João Conceição', phone: '51990000000' });
  });

  it.each([
    ['cpf', ' 123.456.789-09 ', CPF],
    ['cpf', '123 456 789 09', CPF],
    ['vehiclePlate', 'jab-2c34', 'JAB2C34'],
    ['vehiclePlate', 'ABC 1234', 'ABC1234'],
    ['vehiclePlate', ' ', null],
    ['anpAuthorizationNumber', ' GLP/RS0012345 ', 'GLP/RS0012345'],
    ['anpAuthorizationNumber', '', null],
  ])('stores %s "%s" as %s', async (field, value, expectedValue) => {
    const response = await submitVerification(await createDraftSeller(), { [field]: value });

    expect(response.body[field]).toBe(expectedValue);
  });

  it.each([
    ['cpf', '123.456.789-00'],
    ['cpf', '111.111.111-11'],
    ['cpf', '123.456.789-091'],
    ['vehiclePlate', 'AB-1234'],
    ['vehiclePlate', 'ABC-12345'],
    ['vehicle', 'truck'],
  ])('names the field when %s is "%s"', async (field, value) => {
    const response = await submitVerification(await createDraftSeller(), { [field]: value });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('gives a CPF to only one of two concurrent sellers', async () => {
    const sellers = [await createDraftSeller(), await createDraftSeller()];

    const responses = await Promise.all(
      sellers.map((seller) => submitVerification(seller, { cpf: CPF })),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 1, CPF_TAKEN: 1 });
  });
});

describe.each([
  ['a selfie with no face', 'INVALID_FACE_COUNT', { faceCount: 0 }],
  ['a selfie with two faces', 'INVALID_FACE_COUNT', { faceCount: 2 }],
  ['a document that is not an image', 'INVALID_IMAGE', { document: Buffer.from('%PDF-1.7') }],
  ["another seller's CPF", 'CPF_TAKEN', { cpf: '123.456.789-09' }],
])('a submission with %s', (_description, expectedCode, { faceCount = 1, ...fields }) => {
  beforeEach(async () => {
    await createPendingSeller({ cpf: CPF });
    faceDetector.countFaces.mockResolvedValue(faceCount);
  });

  it(`is refused with ${expectedCode}`, async () => {
    const response = await submitVerification(await createDraftSeller(), fields);

    expect(response.body.code).toBe(expectedCode);
  });

  it('stores nothing', async () => {
    const seller = await createDraftSeller();
    const expectedTables = await readTables();

    await submitVerification(seller, { name: 'Paulo Teixeira', ...fields });

    expect(await readTables()).toEqual(expectedTables);
  });
});

describe('a resubmission', () => {
  it('returns a rejected seller to pending_review, with the same CPF', async () => {
    const seller = await createRejectedSeller({ cpf: CPF });

    const response = await submitVerification(seller, { cpf: CPF });

    expect(response.body).toMatchObject({ verification: 'pending_review', rejectReason: null });
  });

  it('clears an optional field that is now omitted', async () => {
    const seller = await createRejectedSeller({ vehiclePlate: 'ABC1234' });

    const response = await submitVerification(seller);

    expect(response.body.vehiclePlate).toBeNull();
  });

  it('deletes the previous photos', async () => {
    const seller = await createRejectedSeller();
    const previousPhotoIds = (await db.select().from(photos)).map((photo) => photo.id);

    await submitVerification(seller);

    expect(await db.$count(photos, inArray(photos.id, previousPhotoIds))).toBe(0);
  });

  it('is refused while a review is pending', async () => {
    const response = await submitVerification(await createPendingSeller());

    expect(response).toMatchObject({ status: 409, body: { code: 'ALREADY_SUBMITTED' } });
  });

  it('is refused after approval', async () => {
    const response = await submitVerification(await createApprovedSeller());

    expect(response).toMatchObject({ status: 409, body: { code: 'ALREADY_REVIEWED' } });
  });

  it("does not change an approved seller's name", async () => {
    const seller = await createApprovedSeller({ name: 'Carlos Lima' });

    await submitVerification(seller, { name: 'Paulo Teixeira' });

    expect((await seller.client.get('/me')).body.name).toBe('Carlos Lima');
  });
});
