import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIR } from '../paths';
import { type Database, withLock } from './database';

const quiet = () => undefined;

/** Brings our tables and the job queue's up to date. Replicas that start together take turns. */
export function migrate(db: Database): Promise<string[]> {
  return withLock(db, 'placard.migrate', async dbClient => {
    await runMigrations({ pgPool: db, logger: new Logger(() => quiet) });
    const applied = await runner({
      dbClient,
      dir: MIGRATIONS_DIR,
      migrationsTable: 'migrations',
      direction: 'up',
      noLock: true,
      log: quiet,
    });
    return applied.map(migration => migration.name);
  });
}
