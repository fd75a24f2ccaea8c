import type pg from 'pg';

/**
 * The two methods of `pool` that socket.io's PostgreSQL adapter calls. The adapter reconnects after
 * its LISTEN connection ends, but never releases the old client, which would exhaust the pool.
 */
export function createAdapterPool(pool: pg.Pool): pg.Pool {
  async function connect(): Promise<pg.PoolClient> {
    // The adapter retries a rejected call even after it was closed, which would prevent the exit.
    if (pool.ending) return new Promise(() => undefined);

    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  }
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}
