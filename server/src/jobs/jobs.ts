import type { Dependencies } from '../dependencies.js';
import { deleteExpiredPings } from '../modules/accounts/deleteExpiredPings.js';
import { purgeAccounts } from '../modules/accounts/purgeAccounts.js';
import { deleteExpiredResetCodes } from '../modules/auth/resetCodes.js';
import { deleteExpiredSessions, disconnectRevokedSessions } from '../modules/auth/sessions.js';
import { runBillingCycle } from '../modules/billing/runBillingCycle.js';
import { expirePendingOrders } from '../modules/orders/expirePendingOrders.js';
import { deleteExpiredPasskeyFlows } from '../modules/passkeys/flows.js';
import { markSilentSellersOffline } from '../modules/sellers/markSilentSellersOffline.js';

const CRON = { everySecond: '* * * * * *', everyMinute: '* * * * *', hourly: '0 * * * *' };

interface Job {
  cronPattern: string;
  /** For a job whose missed or interrupted run must not wait for the next scheduled time. */
  runsAtStartup?: boolean;
  /** Idempotent: it may run twice, late, or on several instances at once. */
  runJob(dependencies: Dependencies): Promise<void>;
}

export const jobs: Job[] = [
  // Each job reads its deadlines from the database.
  { cronPattern: CRON.everySecond, runJob: expirePendingOrders },
  { cronPattern: CRON.everyMinute, runJob: markSilentSellersOffline },
  { cronPattern: CRON.everyMinute, runJob: disconnectRevokedSessions },
  { cronPattern: CRON.hourly, runJob: deleteExpiredSessions },
  { cronPattern: CRON.hourly, runJob: deleteExpiredResetCodes },
  { cronPattern: CRON.hourly, runJob: deleteExpiredPasskeyFlows },
  { cronPattern: CRON.hourly, runJob: deleteExpiredPings },
  { cronPattern: CRON.hourly, runJob: purgeAccounts },
  // One minute past the hour, so that the month has also ended on an instance whose clock lags.
  { cronPattern: '1 * * * *', runsAtStartup: true, runJob: runBillingCycle },
];
