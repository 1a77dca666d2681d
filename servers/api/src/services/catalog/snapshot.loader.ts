import { hash } from 'node:crypto';
import { addDays, MAX_FEED_DAYS, selectSupportedEvents } from '@placard/domain';
import {
  type Catalog,
  type CatalogData,
  createCatalogBuilder,
  EMPTY_CATALOG_DATA,
  openCatalog,
  toInspectionEntry,
} from '@placard/domain/catalog';
import { type Connection, type Database, runRepeatableRead } from '../../db/database';
import { loadEvents } from '../../db/repositories/event.repository';
import { type GoodRun, listGoodRuns } from '../../db/repositories/import-run.repository';
import {
  type DescriptionRecord,
  loadDescriptions,
  unpackHistory,
} from '../../db/repositories/inspection.repository';
import { loadChangedIds, streamRestaurants } from '../../db/repositories/restaurant.repository';
import { VERSION } from '../../support/version';

/** Changes are served to devices whose version is one of this many latest imports. */
const MAX_RUNS_BEHIND = 60;

/** The catalog of one import, with what is needed to list the changes since earlier imports. */
export interface Snapshot extends Catalog {
  runId: number;
  /** Changes whenever a response for the same URL can change. */
  etag: string;
  /** Newest first. */
  recentRuns: GoodRun[];
  /** The restaurants written after the oldest of `recentRuns`. */
  changedIds: { id: string; runId: number }[];
  descriptions: DescriptionRecord[];
}

/** `hasRatings` is part of the version, because it changes each restaurant's `placeId`. */
export function getCatalogVersion(run: GoodRun | undefined, hasRatings: boolean): string {
  return run ? `${run.version}.${Number(hasRatings)}` : '';
}

export const getRunVersion = (catalogVersion: string) => catalogVersion.split('.')[0]!;

export function selectDescriptions(descriptions: DescriptionRecord[], afterRunId: number) {
  return Object.fromEntries(
    descriptions
      .filter(({ runId }) => runId > afterRunId)
      .map(({ id, description }) => [id, description]),
  );
}

async function loadChanges(
  tx: Connection,
  base: { data: CatalogData; runId: number },
  header: CatalogData['header'],
) {
  const builder = createCatalogBuilder(base.data, header);
  const firstFeedDate = addDays(header.recordDate ?? '1970-01-01', -MAX_FEED_DAYS);
  const eventsById = await loadEvents(tx, firstFeedDate, base.runId);
  for await (const batch of streamRestaurants(tx, base.runId)) {
    await builder.addEntries(
      batch.map(({ restaurant, history: packedHistory }) => {
        const history = unpackHistory(restaurant.id, packedHistory);
        const events = eventsById.get(restaurant.id);
        return {
          inspections: history.map(toInspectionEntry),
          events: events ? selectSupportedEvents(events, history) : [],
          ...restaurant,
        };
      }),
    );
  }
  return builder;
}

/**
 * Reads the last import in one transaction. If `previous` is from an earlier import of the same
 * database, only the restaurants written since then are read.
 */
export async function loadSnapshot(
  db: Database,
  hasRatings: boolean,
  previous?: Snapshot,
): Promise<Snapshot> {
  const { builder, ...changeLog } = await runRepeatableRead(db, async tx => {
    const recentRuns = await listGoodRuns(tx, MAX_RUNS_BEHIND);
    const [run] = recentRuns;
    const previousVersion = previous?.recentRuns[0]?.version;
    const base =
      previous && recentRuns.some(({ version }) => version === previousVersion)
        ? previous
        : { data: EMPTY_CATALOG_DATA, runId: -1 };
    return {
      runId: run?.id ?? 0,
      recentRuns,
      changedIds: await loadChangedIds(tx, recentRuns.at(-1)?.id ?? 0),
      descriptions: await loadDescriptions(tx),
      builder: await loadChanges(tx, base, {
        version: getCatalogVersion(run, hasRatings),
        lastRefreshedAt: run?.finishedAt.toISOString() ?? null,
        recordDate: run?.recordDate ?? null,
        hasRatings,
      }),
    };
  });

  builder.addDescriptions(selectDescriptions(changeLog.descriptions, -1));
  const catalog = openCatalog(await builder.buildData());
  const etag = hash('sha1', `${VERSION} ${catalog.header.version}`, 'base64url').slice(0, 16);
  return { ...catalog, ...changeLog, etag };
}
