import { beforeEach, describe, expect, it } from 'vitest';
import { createOnTheWayOrder } from '../../test/factories/orders.js';
import { createPhoto } from '../../test/factories/photos.js';
import { createOnlineSeller } from '../../test/factories/sellers.js';
import { anonymousClient } from '../../test/testServer.js';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

describe('a JSON body', () => {
  it('is refused over 100 KB', async () => {
    const response = await anonymousClient
      .post('/auth/sign-in')
      .send({ email: 'a'.repeat(100 * 1024) });

    expect(response).toMatchObject({ status: 413, body: { code: 'PAYLOAD_TOO_LARGE' } });
  });

  it.each(['{"email":', '[]', 'null', ''])('is refused when it is %j', async (body) => {
    const response = await anonymousClient.post('/auth/sign-in').type('json').send(body);

    expect(response).toMatchObject({ status: 400, body: { code: 'VALIDATION_FAILED' } });
  });
});

describe('a multipart body', () => {
  let seller;
  let uploadPath;

  /** Uploads a valid JPEG that is padded with zeros to `byteCount`. */
  async function uploadPhoto(byteCount) {
    const photo = Buffer.concat([await createPhoto()], byteCount);
    return seller.client.post(uploadPath).attach('proof', photo, 'proof.jpg');
  }

  beforeEach(async () => {
    seller = await createOnlineSeller();
    const order = await createOnTheWayOrder({ seller });
    uploadPath = `/orders/${order.id}/deliver`;
  });

  it('is accepted with a photo of 5 MB', async () => {
    const response = await uploadPhoto(MAX_PHOTO_BYTES);

    expect(response.status).toBe(200);
  });

  it('is refused with a photo over 5 MB', async () => {
    const response = await uploadPhoto(MAX_PHOTO_BYTES + 1);

    expect(response).toMatchObject({ status: 413, body: { code: 'PAYLOAD_TOO_LARGE' } });
  });

  it('is refused with text in place of a file', async () => {
    const response = await seller.client.post(uploadPath).field('proof', 'file:///proof.jpg');

    expect(response.body.fieldErrors).toEqual({ proof: 'Expected a file' });
  });

  it('is refused without its closing boundary', async () => {
    const response = await seller.client
      .post(uploadPath)
      .type('multipart/form-data; boundary=part')
      .send('--part\r\nContent-Disposition: form-data; name="proof"; filename="a.jpg"\r\n\r\nabc');

    expect(response).toMatchObject({ status: 400, body: { code: 'VALIDATION_FAILED' } });
  });
});
