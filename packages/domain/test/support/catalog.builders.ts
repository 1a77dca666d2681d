import {
  applyParts,
  EMPTY_CATALOG_DATA,
  encodePart,
  openCatalog,
  toInspectionEntry,
} from '../../src/catalog';
import { DEFAULT_IDENTITY } from './builders';

const HEADER = {
  version: 'v1',
  lastRefreshedAt: '2026-07-20T01:00:00.000Z',
  recordDate: '2026-07-19',
  hasRatings: false,
};

/** `history` is a result of `buildHistory`, whose visits may have `citations` and a `revision`. */
export function buildEntry({ history = [], ...fields } = {}) {
  return {
    ...DEFAULT_IDENTITY,
    nta: null,
    listed: true,
    updatedAt: HEADER.lastRefreshedAt,
    inspections: history.map((visit, index) =>
      toInspectionEntry({ revision: null, citations: [], ...visit, id: `type${index}` }),
    ),
    events: [],
    ...fields,
  };
}

export function buildPart(entries, headerFields = {}) {
  return encodePart(
    { header: { ...HEADER, ...headerFields }, descriptions: { 1: 'Signs of mice.' } },
    entries,
  );
}

export async function buildCatalog(entries, headerFields = {}) {
  return openCatalog(
    await applyParts(EMPTY_CATALOG_DATA, [await buildPart(entries, headerFields)]),
  );
}
