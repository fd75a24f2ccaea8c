import { defineRoute } from '../../http/route.js';
import { createListSchema, pageQuerySchema } from '../../http/schemas.js';
import { jpegSchema } from '../files/photos.js';
import { sellerProfileSchema } from '../sellers/schemas.js';
import { checkSelfie } from './checkSelfie.js';
import { approveVerification, rejectVerification } from './reviewVerification.js';
import {
  approvalSchema,
  photoParamsSchema,
  rejectionSchema,
  selfieCheckSchema,
  sellerIdParamsSchema,
  verificationInputSchema,
  verificationSchema,
} from './schemas.js';
import { submitVerification } from './submitVerification.js';
import {
  getVerification,
  listPendingVerifications,
  readVerificationPhoto,
} from './verifications.js';

export const verificationRoutes = [
  defineRoute({
    method: 'post',
    path: '/verification/selfie-check',
    summary: 'Check that a selfie shows exactly one face, without storing it',
    roles: ['seller'],
    input: { body: selfieCheckSchema },
    isMultipart: true,
    errorCodes: ['INVALID_FACE_COUNT', 'INVALID_IMAGE', 'RATE_LIMITED'],
    async handler(dependencies, { user, body }) {
      await checkSelfie(dependencies, user.id, body.selfie);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/verification',
    summary: 'Submit data and photos for review, at first or after a rejection',
    roles: ['seller'],
    input: { body: verificationInputSchema },
    isMultipart: true,
    response: sellerProfileSchema,
    errorCodes: [
      'INVALID_FACE_COUNT',
      'INVALID_IMAGE',
      'CPF_TAKEN',
      'ALREADY_SUBMITTED',
      'ALREADY_REVIEWED',
      'RATE_LIMITED',
    ],
    handler: (dependencies, { user, body }) => submitVerification(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/verifications',
    summary: 'List the verifications pending review, oldest first',
    roles: ['reviewer'],
    input: { query: pageQuerySchema },
    response: createListSchema(verificationSchema),
    handler: (dependencies, { query }) => listPendingVerifications(dependencies, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/verifications/:sellerId',
    summary: "Get a seller's latest verification",
    roles: ['reviewer'],
    input: { params: sellerIdParamsSchema },
    response: verificationSchema,
    handler: (dependencies, { params }) => getVerification(dependencies, params.sellerId),
  }),
  defineRoute({
    method: 'get',
    path: '/verifications/:sellerId/photos/:photoId',
    summary: "Get the photo at a verification's selfiePath or documentPath",
    roles: ['reviewer'],
    input: { params: photoParamsSchema },
    response: jpegSchema,
    responseContentType: 'image/jpeg',
    handler: (dependencies, { params }) =>
      readVerificationPhoto(dependencies, params.sellerId, params.photoId),
  }),
  defineRoute({
    method: 'post',
    path: '/verifications/:sellerId/approve',
    summary: "Approve a verification and generate the seller's referral code",
    roles: ['reviewer'],
    input: { params: sellerIdParamsSchema, body: approvalSchema },
    response: verificationSchema,
    errorCodes: ['ALREADY_REVIEWED'],
    handler: (dependencies, { user, params, body }) =>
      approveVerification(dependencies, { ...params, ...body, reviewerId: user.id }),
  }),
  defineRoute({
    method: 'post',
    path: '/verifications/:sellerId/reject',
    summary: 'Reject a verification, with a reason that the seller reads',
    roles: ['reviewer'],
    input: { params: sellerIdParamsSchema, body: rejectionSchema },
    response: verificationSchema,
    errorCodes: ['ALREADY_REVIEWED'],
    handler: (dependencies, { user, params, body }) =>
      rejectVerification(dependencies, { ...params, ...body, reviewerId: user.id }, body.reason),
  }),
];
