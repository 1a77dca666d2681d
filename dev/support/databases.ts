import { randomBytes } from 'node:crypto';
import { openDatabase } from '@placard/api/db/database';
import { migrate } from '@placard/api/db/migrate';
import { SetupError } from '@placard/api/support/errors';
import pg from 'pg';

const serverUrl = () => new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres');

async function administer(sql: string, values: string[] = []) {
  const server = openDatabase(serverUrl().href);
  try {
    return await server.query(sql, values);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${serverUrl().host} (${message || code}): start it, or set DATABASE_URL to a server where you may create databases.`,
    );
  } finally {
    await server.end();
  }
}

/** Makes the database on the developer's PostgreSQL server if it is new, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const found = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (!found.rowCount) {
    await administer(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING UTF8 TEMPLATE template0`,
    );
  }
  return Object.assign(serverUrl(), { pathname: name }).href;
}

async function dropDatabase(name: string): Promise<void> {
  await administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

/** A database for one test file or benchmark. */
export async function scratchDatabase({ migrated = true } = {}) {
  const name = `placard_scratch_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  const db = openDatabase(url);
  if (migrated) await migrate(db);
  const drop = async () => {
    await db.end();
    await dropDatabase(name);
  };
  return { url, db, drop };
}
