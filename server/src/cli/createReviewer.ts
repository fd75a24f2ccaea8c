import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runInTransaction } from '../db/transaction.js';
import { emailSchema, nameSchema } from '../modules/accounts/schemas.js';
import { createUser } from '../modules/accounts/users.js';
import { hashPassword } from '../modules/auth/passwords.js';
import { signUpSchema } from '../modules/auth/schemas.js';
import { runServiceCommand } from './runServiceCommand.js';

const USAGE = 'Usage: REVIEWER_PASSWORD=... npm run create-reviewer -- --email EMAIL --name NAME';

// The password is not an argument, because every local user can list a process's arguments.
const inputSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  REVIEWER_PASSWORD: signUpSchema.shape.password,
});

await runServiceCommand(async (dependencies) => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  const result = inputSchema.safeParse({
    ...values,
    REVIEWER_PASSWORD: process.env.REVIEWER_PASSWORD,
  });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);

  const { email, name, REVIEWER_PASSWORD } = result.data;
  const passwordHash = await hashPassword(REVIEWER_PASSWORD);
  await runInTransaction(dependencies, (transaction) =>
    createUser(transaction, { role: 'reviewer', email, name, phone: '', passwordHash }),
  );
  console.log(`Created the reviewer ${email}.`);
});
