import type pg from 'pg';

interface AdapterPool extends pg.Pool {
  waitForPendingQueries(): Promise<void>;
}

/**
 * The two methods of `pool` that socket.io's PostgreSQL adapter calls. The adapter reconnects after
 * its LISTEN connection ends, but never releases the old client, which would exhaust the pool.
 * It also offers no way to wait for an event's NOTIFY query.
 */
export function createAdapterPool(pool: pg.Pool): AdapterPool {
  const pendingQueries = new Set<Promise<pg.QueryResult>>();

  async function connect(): Promise<pg.PoolClient> {
    // The adapter retries a rejected call even after it was closed, which would prevent the exit.
    if (pool.ending) return new Promise(() => undefined);

    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  }

  function query(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    const result = pool.query(text, values).finally(() => pendingQueries.delete(result));
    pendingQueries.add(result);
    return result;
  }

  async function waitForPendingQueries(): Promise<void> {
    // A large event takes a second query, which starts when its first has finished.
    while (pendingQueries.size > 0) await Promise.allSettled(pendingQueries);
  }

  return { connect, query, waitForPendingQueries } as AdapterPool;
}
