import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are argon2id with OWASP's parameters: 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);

  // The same work as a verification, so the response time does not reveal an unknown email.
  await hashPassword(password);
  return false;
}
