import { describe, expect, it } from 'vitest';
import { createAuthenticator } from '../../../test/authenticator.js';
import { countOutcomes, runConcurrently } from '../../../test/concurrency.js';
import { createPasswordUser } from '../../../test/factories/accounts.js';
import {
  addPasskey,
  createPasskey,
  createPasskeyUser,
  exchangeCode,
  listPasskeys,
  obtainCode,
  openPage,
  startAddFlow,
  startSignInFlow,
} from '../../../test/factories/passkeys.js';
import { createBuyer } from '../../../test/factories/users.js';
import { setClock } from '../../../test/testServer.js';

function removePasskey(user, passkey) {
  return user.client.delete(`/me/passkeys/${passkey.id}`);
}

describe('adding', () => {
  it('lets the user sign in with the added passkey', async () => {
    const user = await createBuyer();
    const authenticator = createAuthenticator();
    await createPasskey(user, authenticator);

    const response = await exchangeCode(await obtainCode(startSignInFlow(), authenticator));

    expect(response.body.user.id).toBe(user.id);
  });

  it('stores nothing before the exchange', async () => {
    const user = await createBuyer();

    await obtainCode(startAddFlow(user));

    expect(await listPasskeys(user)).toEqual([]);
  });

  it("excludes the user's existing credentials", async () => {
    const user = await createPasskeyUser();

    const { options } = await openPage(startAddFlow(user));

    const id = user.authenticator.credentialId.toString('base64url');
    expect(options.excludeCredentials).toMatchObject([{ id }]);
  });

  it("refuses another session's code", async () => {
    const code = await obtainCode(startAddFlow(await createBuyer()));

    const response = await addPasskey(await createBuyer(), code);

    expect(response.body.code).toBe('INVALID_PASSKEY_CODE');
  });

  it('does not exchange the code for a session', async () => {
    const code = await obtainCode(startAddFlow(await createBuyer()));

    const response = await exchangeCode(code);

    expect(response.body.code).toBe('INVALID_PASSKEY_CODE');
  });
});

describe('the limit of 10 passkeys', () => {
  it('refuses the 11th before the ceremony', async () => {
    const user = await createBuyer();
    await runConcurrently(10, () => createPasskey(user));

    const response = await startAddFlow(user);

    expect(response).toMatchObject({ status: 409, body: { code: 'PASSKEY_LIMIT_REACHED' } });
  });

  it('refuses one of 11 concurrent exchanges', async () => {
    const user = await createBuyer();
    const codes = await runConcurrently(11, () => obtainCode(startAddFlow(user)));

    const responses = await Promise.all(codes.map((code) => addPasskey(user, code)));

    expect(countOutcomes(responses)).toEqual({ OK: 10, PASSKEY_LIMIT_REACHED: 1 });
  });
});

describe('listing', () => {
  it('shows when a passkey was created and last used', async () => {
    const [createdAt, lastUsedAt] = ['2027-03-01T00:00:00.000Z', '2027-03-05T00:00:00.000Z'];
    setClock(createdAt);
    const user = await createPasskeyUser();
    setClock(lastUsedAt);

    await exchangeCode(await obtainCode(startSignInFlow(), user.authenticator));

    expect(await listPasskeys(user)).toEqual([{ id: expect.any(String), createdAt, lastUsedAt }]);
  });

  it("omits other users' passkeys", async () => {
    await createPasskeyUser();

    expect(await listPasskeys(await createBuyer())).toEqual([]);
  });
});

describe('removing', () => {
  it('removes the only passkey of an account with a password', async () => {
    const user = await createPasswordUser();

    await removePasskey(user, await createPasskey(user));

    expect(await listPasskeys(user)).toEqual([]);
  });

  it('refuses to remove the last way to sign in', async () => {
    const user = await createPasskeyUser();
    const [passkey] = await listPasskeys(user);

    const response = await removePasskey(user, passkey);

    expect(response.body.code).toBe('LAST_SIGN_IN_METHOD');
  });

  it('keeps one passkey when the last two are removed concurrently', async () => {
    const user = await createPasskeyUser();
    await createPasskey(user);
    const passkeys = await listPasskeys(user);

    await Promise.all(passkeys.map((passkey) => removePasskey(user, passkey)));

    expect(await listPasskeys(user)).toHaveLength(1);
  });

  it("does not find another user's passkey", async () => {
    const passkey = await createPasskey(await createBuyer());

    const response = await removePasskey(await createPasswordUser(), passkey);

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it('invalidates a code that the passkey obtained earlier', async () => {
    const user = await createPasswordUser();
    const authenticator = createAuthenticator();
    const passkey = await createPasskey(user, authenticator);
    const code = await obtainCode(startSignInFlow(), authenticator);

    await removePasskey(user, passkey);

    expect((await exchangeCode(code)).body.code).toBe('INVALID_CREDENTIALS');
  });
});
