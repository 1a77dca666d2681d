import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Settings } from '../settings/settings.schema';
import type { Bytes, CitySource } from './city.source';

const DATASET = '43nn-pn8j';
const MAX_ATTEMPTS = 7;
const MAX_RETRY_DELAY_MS = 120_000;
const METADATA_TIMEOUT_MS = 10_000;

/** 202 means that the portal is still preparing the response. */
const isRetryable = (status: number) => status === 202 || status === 429 || status >= 500;

/** The city's open data portal, through Socrata's SODA 2.1. Create one for each import. */
export function openCityPortal(settings: Settings['city']): CitySource {
  const headers: Record<string, string> = settings.appToken
    ? { 'X-App-Token': settings.appToken }
    : {};
  const lastModifiedValues = new Set<string>();
  /** Starts with the first request, so that waiting for another import does not count. */
  let deadline: AbortSignal;
  let initialVersion: Awaited<ReturnType<typeof fetchVersion>>;

  async function* downloadWithRetries(url: URL, attempt: number): Bytes {
    const stall = new AbortController();
    const timer = setTimeout(() => stall.abort(new Error('it stalled')), settings.stallMs);
    let retryDelayMs: number;
    try {
      const response = await fetch(url, {
        headers,
        signal: AbortSignal.any([stall.signal, deadline]),
      });
      if (response.status === 200) {
        const lastModified = response.headers.get('last-modified');
        if (lastModified) lastModifiedValues.add(lastModified);
        for await (const chunk of response.body ?? []) {
          yield chunk;
          timer.refresh();
        }
        return;
      }
      if (!isRetryable(response.status) || attempt === MAX_ATTEMPTS) {
        throw new Error(`it answered ${response.status}`);
      }
      const retryAfterMs = Number(response.headers.get('retry-after')) * 1000;
      retryDelayMs = Math.min(
        retryAfterMs || settings.retryMs * 2 ** (attempt - 1),
        MAX_RETRY_DELAY_MS,
      );
    } finally {
      clearTimeout(timer);
      stall.abort();
    }
    await sleep(retryDelayMs, undefined, { signal: deadline });
    yield* downloadWithRetries(url, attempt + 1);
  }

  async function* download(format: 'csv' | 'json', query: Record<string, string>): Bytes {
    const path = `/resource/${DATASET}.${format}?${new URLSearchParams(query).toString()}`;
    try {
      yield* downloadWithRetries(new URL(path, settings.url), 1);
    } catch (error) {
      const outcome = deadline.aborted
        ? `exceeded its timeout of ${settings.timeoutMs / 1000} s`
        : 'failed';
      throw new Error(`The download from the city's portal ${outcome}`, { cause: error });
    }
  }

  /** The portal does not promise this route, so any failure gives undefined. */
  function fetchUpdateTime(): Promise<number | undefined> {
    const signal = AbortSignal.timeout(Math.min(METADATA_TIMEOUT_MS, settings.stallMs));
    return fetch(new URL(`/api/views/${DATASET}.json`, settings.url), { headers, signal })
      .then(response => response.json())
      .then(view => (view as { rowsUpdatedAt?: number }).rowsUpdatedAt)
      .catch(() => undefined);
  }

  async function fetchVersion() {
    const updateTime = await fetchUpdateTime();
    const result = await json(download('json', { $select: 'count(*)' })).catch((error: unknown) => {
      if (error instanceof SyntaxError) return null;
      throw error;
    });
    const rowCount = Number(Object.values((result as object[] | null)?.[0] ?? {})[0]);
    if (!Number.isInteger(rowCount))
      throw new Error("The city's portal did not answer with a row count.");
    return { rowCount, updateTime };
  }

  return {
    name: new URL(settings.url).host,

    async *documents() {
      deadline = AbortSignal.timeout(settings.timeoutMs);
      initialVersion = await fetchVersion();
      for (let offset = 0; offset < initialVersion.rowCount; offset += settings.pageRows) {
        // Without these the portal gives 1,000 rows, in no fixed order.
        yield download('csv', {
          $order: ':id',
          $limit: String(settings.pageRows),
          $offset: String(offset),
        });
      }
    },

    // Nothing promises that the pages come from one version of the data.
    async confirm(rowsRead) {
      const { rowCount, updateTime } = await fetchVersion();
      const updateTimes = new Set([initialVersion.updateTime, updateTime].filter(Boolean));
      if (
        rowCount !== initialVersion.rowCount ||
        updateTimes.size > 1 ||
        lastModifiedValues.size > 1
      ) {
        throw new Error("The city's data changed while it was being read.");
      }
      if (rowsRead !== rowCount) {
        throw new Error(`The portal counts ${rowCount} rows, but ${rowsRead} were downloaded.`);
      }
    },
  };
}
