import { expect, it } from 'vitest';
import { createPasswordUser, signIn } from '../../test/factories/accounts.js';
import { createAcceptedOrder } from '../../test/factories/orders.js';
import { createOnlineSeller } from '../../test/factories/sellers.js';
import { createBuyer } from '../../test/factories/users.js';
import { runCli } from '../../test/runCli.js';
import { connectSocket, recordEvents, waitForEvent } from '../../test/sockets.js';
import { dependencies } from '../../test/testServer.js';
import { suspendUser } from '../modules/accounts/suspension.js';

function runSuspendUser(...args) {
  return runCli('suspendUser', args);
}

it("disconnects the user's socket on a running instance", async () => {
  const user = await createBuyer({ email: 'ana@example.com' });
  const disconnectReason = waitForEvent(await connectSocket(user), 'disconnect');

  await runSuspendUser('--email', 'Ana@Example.com');

  expect(await disconnectReason).toBe('io server disconnect');
});

it("emits the cancelled order to the other party's socket", async () => {
  const buyer = await createBuyer();
  const seller = await createOnlineSeller();
  await createAcceptedOrder({ buyer, seller });
  const events = recordEvents(await connectSocket(buyer));

  await runSuspendUser('--email', seller.email);

  await expect.poll(() => events.map(({ payload }) => payload.status)).toContain('cancelled');
});

it('restores the sign-in with --undo', async () => {
  const { email } = await createPasswordUser();
  await suspendUser(dependencies, email);

  await runSuspendUser('--email', email, '--undo');

  expect((await signIn()).status).toBe(200);
});

it('fails with the cause for an unknown email', async () => {
  await expect(runSuspendUser('--email', 'unknown@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: 'No account has email=unknown@example.com\n',
  });
});

it('prints the usage without --email', async () => {
  await expect(runSuspendUser()).rejects.toThrow('Usage: npm run suspend-user');
});
