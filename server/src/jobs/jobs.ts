import type { Dependencies } from '../dependencies.js';
import { deleteExpiredSessions } from '../modules/auth/sessions.js';
import { expirePendingOrders } from '../modules/orders/expirePendingOrders.js';
import { markSilentSellersOffline } from '../modules/sellers/markSilentSellersOffline.js';

const CRON = { everySecond: '* * * * * *', everyMinute: '* * * * *', hourly: '0 * * * *' };

interface Job {
  cronPattern: string;
  /** Idempotent: it may run twice, late, or on several instances at once. */
  runJob(dependencies: Dependencies): Promise<void>;
}

export const jobs: Job[] = [
  // Each job reads its deadlines from the database.
  { cronPattern: CRON.everySecond, runJob: expirePendingOrders },
  { cronPattern: CRON.everyMinute, runJob: markSilentSellersOffline },
  { cronPattern: CRON.hourly, runJob: deleteExpiredSessions },
];
