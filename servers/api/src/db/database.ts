import { userInfo } from 'node:os';
import pg from 'pg';
import { isDatabaseOutage } from '../support/errors';

export type Database = pg.Pool;

/** A pool, or one connection inside a transaction. Repositories take either. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

// As psql does, where neither the address nor the environment names a role.
pg.defaults.user ??= userInfo().username;

const types = new pg.TypeOverrides();
// A calendar date stays text, so that no time zone can move it.
types.setTypeParser(pg.types.builtins.DATE, text => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

const ignore = () => undefined;

export function openDatabase(url: string, options: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
    ...options,
  });
  // A lost connection also fails the query that used it. Unheard, the event would end the process.
  return pool.on('error', ignore).on('connect', client => client.on('error', ignore));
}

export type Connection = pg.PoolClient;

/** Runs `work` between BEGIN and COMMIT on a connection that the caller holds. */
export async function transact<T>(
  tx: Connection,
  work: (tx: Connection) => Promise<T>,
): Promise<T> {
  await tx.query('BEGIN');
  try {
    const result = await work(tx);
    await tx.query('COMMIT');
    return result;
  } catch (error) {
    // A broken connection is dropped by its holder, which also rolls back.
    if (!isDatabaseOutage(error)) await tx.query('ROLLBACK');
    throw error;
  }
}

export async function inTransaction<T>(
  db: Database,
  work: (tx: Connection) => Promise<T>,
): Promise<T> {
  const tx = await db.connect();
  let isBroken = false;
  try {
    return await transact(tx, work);
  } catch (error) {
    isBroken = isDatabaseOutage(error);
    throw error;
  } finally {
    tx.release(isBroken);
  }
}

/** For a large read, all of whose queries must see the same moment. */
export function runRepeatableRead<T>(
  db: Database,
  work: (tx: Connection) => Promise<T>,
): Promise<T> {
  return inTransaction(db, async tx => {
    // Compiling such a query takes longer than running it.
    await tx.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ; SET LOCAL jit = off');
    return work(tx);
  });
}

/** Runs `work` once no other process on this database holds the same name. */
export async function withLock<T>(
  db: Database,
  name: string,
  work: (holder: Connection) => Promise<T>,
): Promise<T> {
  const holder = await db.connect();
  try {
    await holder.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    return await work(holder);
  } finally {
    // The lock lasts as long as its connection, so a killed process gives it back too.
    holder.release(true);
  }
}

export async function firstRow<T extends pg.QueryResultRow>(
  db: Queryable,
  sql: string,
  values?: unknown[],
): Promise<T | undefined> {
  return (await db.query<T>(sql, values)).rows[0];
}

/** SQL that writes a timestamp column as the API does. */
export const isoInstant = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
