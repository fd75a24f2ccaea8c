import { parseArgs } from 'node:util';
import { emailSchema } from '../modules/accounts/schemas.js';
import { restoreUser, suspendUser } from '../modules/accounts/suspension.js';
import { runServiceCommand } from './runServiceCommand.js';

const USAGE = 'Usage: npm run suspend-user -- --email EMAIL [--undo]';

await runServiceCommand(async (dependencies) => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, undo: { type: 'boolean' } },
  });
  const { data: email } = emailSchema.safeParse(values.email);
  if (!email) throw new Error(`--email is missing or invalid.\n${USAGE}`);

  if (values.undo) {
    await restoreUser(dependencies, email);
    console.log(`Restored ${email}.`);
  } else {
    await suspendUser(dependencies, email);
    console.log(`Suspended ${email}: tokens revoked and open orders cancelled.`);
  }
});
