import { expect, it } from 'vitest';
import { anonymousClient } from '../../../test/testServer.js';

it('answers /config with the public settings only', async () => {
  const response = await anonymousClient.get('/config');

  expect(response.body).toEqual({
    supportContact: 'ajuda@botija.example',
    isPasswordResetEnabled: true,
  });
});
