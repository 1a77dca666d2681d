import { buildApp } from './app';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import type { Importer } from './jobs/import.job';
import { startJobs } from './jobs/runner';
import { startCatalogService } from './services/catalog/catalog.service';
import type { Context } from './services/context';

/** A request gives up on a silent database well before the app's own 15 s. */
const REQUEST_QUERY_MS = 5000;
const CATALOG_QUERY_MS = 15_000;

export interface ServerParts extends Omit<Context, 'db' | 'catalog'> {
  importer: Importer;
  webRoot?: string;
}

/** Migrates, loads the city, listens and starts the jobs. Every entry point starts the server here. */
export async function startServer({ importer, webRoot, ...parts }: ServerParts) {
  const { settings, log, ratings } = parts;
  const { url, poolSize } = settings.database;
  // Apart, so that neither a busy hour nor a long job can starve the others of connections.
  const db = openDatabase(url, { max: poolSize, query_timeout: REQUEST_QUERY_MS });
  const catalogDb = openDatabase(url, { max: 1, query_timeout: CATALOG_QUERY_MS });
  const jobsDb = openDatabase(url, { max: settings.jobs.poolSize });

  const cleanUps: (() => Promise<unknown>)[] = [db, catalogDb, jobsDb].map(
    pool => () => pool.end(),
  );
  const stop = async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };

  try {
    for (const name of await migrate(jobsDb)) log.info(`Applied migration ${name}`);
    const catalog = await startCatalogService(catalogDb, log, ratings !== null);
    cleanUps.push(() => catalog.close());

    const context: Context = { ...parts, db, catalog };
    const app = await buildApp(context, webRoot);
    cleanUps.push(await startJobs({ ...context, db: jobsDb }, importer), () => app.close());
    const address = await app.listen({ host: settings.server.host, port: settings.server.port });
    return { app, context, address, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
