import { TRANSLATORS } from '@placard/api/support/translators';
import { EVENT_KINDS } from '@placard/domain';
import {
  applyParts,
  deserializeCatalog,
  EMPTY_CATALOG_DATA,
  openCatalog,
  serializeCatalog,
} from '@placard/domain/catalog';
import {
  describeStanding,
  formatName,
  formatFullAddress,
  listReportNotes,
} from '@placard/messages';

/** Downloads, updates, stores, reopens and queries a catalog as the app does. It runs on any engine. */
export async function runCatalogScenario({ blocks, changes, searches, ids, today }) {
  const downloaded = await applyParts(EMPTY_CATALOG_DATA, blocks);
  const chunks = Array.from(serializeCatalog(await applyParts(downloaded, [changes])));
  const catalog = openCatalog(
    (await deserializeCatalog(chunks.length, async index => chunks[index])).data,
  );
  const details = ids.map(id => catalog.findDetail(id));
  return {
    chunks,
    details,
    searches: searches.map(query => catalog.searchRestaurants(query)),
    feeds: EVENT_KINDS.map(kind => catalog.listGradeEvents({ kind, days: 366 }, today)),
    alternatives: ids.map(id => catalog.findAlternatives(id)),
    branches: ids.map(id => catalog.findBranches(id)),
    texts: Object.values(TRANSLATORS).flatMap(t =>
      details.map(detail => [
        formatName(t, detail),
        formatFullAddress(t, detail),
        describeStanding(t, detail),
        detail.inspections.map(inspection => listReportNotes(t, inspection)),
      ]),
    ),
  };
}
