import { setTimeout } from 'node:timers/promises';
import type { Session } from '../../src/modules/auth/schemas.js';
import { getPassword, type UserSeed } from '../seed/data/users.js';
import { createRequestSender, type SendRequest } from './apiClient.js';

export interface SimulationOptions {
  apiUrl: string;
  pixWebhookSecret: string | undefined;
  /** The interval between a simulated user's actions, pings included. */
  tickMs: number;
  signal: AbortSignal;
}

/** A signed-in user of the public API. */
export interface SimulatedUser extends SimulationOptions {
  token: string;
  sendRequest: SendRequest;
  /** Rejects once `signal` is aborted, which ends the simulation. */
  waitForTick(): Promise<void>;
}

/** Runs `simulate` until `signal` is aborted. After a failure it signs in and starts again. */
export async function runSimulation(
  options: SimulationOptions,
  user: UserSeed,
  simulate: (user: SimulatedUser) => Promise<void>,
): Promise<void> {
  while (!options.signal.aborted) {
    try {
      await simulate(await signIn(options, user));
    } catch (error) {
      if (options.signal.aborted) return;
      console.warn(`Restarting the simulation of ${user.name}. ${error}`);
      await setTimeout(options.tickMs);
    }
  }
}

async function signIn(options: SimulationOptions, user: UserSeed): Promise<SimulatedUser> {
  const { apiUrl, tickMs, signal } = options;
  const credentials = { email: user.email, password: getPassword(user), rememberMe: false };
  const sendAnonymousRequest = createRequestSender(apiUrl);
  const { token } = await sendAnonymousRequest<Session>('POST', '/auth/sign-in', credentials);
  return {
    ...options,
    token,
    sendRequest: createRequestSender(apiUrl, token),
    waitForTick: () => setTimeout(tickMs, undefined, { signal }),
  };
}
