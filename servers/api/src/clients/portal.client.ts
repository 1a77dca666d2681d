import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Settings } from '../settings/settings.schema';
import type { Bytes, CitySource } from './city.source';

const DATASET = '43nn-pn8j';
const MAX_TRIES = 7;
const MAX_WAIT_MS = 120_000;

/** 202 means that the portal is still preparing the answer. */
const isWorthRetrying = (status: number) => status === 202 || status === 429 || status >= 500;

/** The city's open data portal, through Socrata's SODA 2.1. Make one for each import. */
export function openCityPortal(settings: Settings['city']): CitySource {
  async function* download(path: string, query: Record<string, string> = {}, tries = 1): Bytes {
    const url = new URL(`${path}?${new URLSearchParams(query).toString()}`, settings.url);
    const stall = new AbortController();
    const timer = setTimeout(() => stall.abort(new Error('it stalled')), settings.stallMs);
    let waitMs: number;
    try {
      const response = await fetch(url, {
        headers: settings.appToken ? { 'X-App-Token': settings.appToken } : {},
        signal: stall.signal,
      });
      if (response.status === 200) {
        for await (const chunk of response.body ?? []) {
          yield chunk;
          timer.refresh();
        }
        return;
      }
      if (!isWorthRetrying(response.status) || tries === MAX_TRIES) {
        throw new Error(`it answered ${response.status}`);
      }
      const asked = Number(response.headers.get('retry-after')) * 1000;
      waitMs = Math.min(asked || settings.retryMs * 2 ** (tries - 1), MAX_WAIT_MS);
    } catch (cause) {
      throw new Error("The download from the city's portal failed", { cause });
    } finally {
      clearTimeout(timer);
      stall.abort();
    }
    await sleep(waitMs);
    yield* download(path, query, tries + 1);
  }

  async function describe() {
    const readJson = (bytes: Bytes) =>
      json(bytes).catch((error: unknown) => {
        if (error instanceof SyntaxError) return null;
        throw error;
      });
    const view = await readJson(download(`/api/views/${DATASET}.json`));
    const count = await readJson(download(`/resource/${DATASET}.json`, { $select: 'count(*)' }));
    const rows = Number(Object.values((count as object[] | null)?.[0] ?? {})[0]);
    if (!Number.isInteger(rows))
      throw new Error("The city's portal did not answer with a row count.");
    return { rows, updatedAt: (view as { rowsUpdatedAt?: number } | null)?.rowsUpdatedAt };
  }

  let before: Awaited<ReturnType<typeof describe>>;

  return {
    name: new URL(settings.url).host,

    async *documents() {
      before = await describe();
      for (let offset = 0; offset < before.rows; offset += settings.pageRows) {
        // Without these the portal gives 1,000 rows, in no fixed order.
        const page = { $order: ':id', $limit: String(settings.pageRows), $offset: String(offset) };
        yield download(`/resource/${DATASET}.csv`, page);
      }
    },

    // Nothing promises that the pages come from one version of the data.
    async confirm(rowsRead) {
      const after = await describe();
      if (after.rows !== before.rows || after.updatedAt !== before.updatedAt) {
        throw new Error("The city's data changed while it was being read.");
      }
      if (rowsRead !== before.rows) {
        throw new Error(`The portal counts ${before.rows} rows, but ${rowsRead} were downloaded.`);
      }
    },
  };
}
