import { DrizzleQueryError } from 'drizzle-orm';

/** Runs a command with DATABASE_URL. A failure prints its cause and sets the exit code to 1. */
export async function runCommand(command: (databaseUrl: string) => Promise<void>): Promise<void> {
  try {
    const databaseUrl = process.env.DATABASE_URL;
    if (!databaseUrl) throw new Error('DATABASE_URL is not set');
    await command(databaseUrl);
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}

export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
