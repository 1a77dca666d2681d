import type { SearchColumns } from '../search.columns';
import type { Region, RowPage, SearchRequest } from '../search.types';
import { isSimilar, type Tiers } from './match.tiers';
import { createBoundsMetric, createPointMetric, createRegionMetric } from './region.distance';
import { createSortKey } from './sort.keys';
import { selectTop } from './top.selector';

const MAX_NEARBY_MATCHES = 20;

const TIER_ORDER = ['good', 'weak', 'nearby', 'elsewhere', 'similar'] as const;

/** Orders the matches within each tier, and returns the requested page of all tiers. */
export function sortMatches(
  columns: SearchColumns,
  tiers: Tiers,
  region: Region | undefined,
  { position, sort, offset, limit }: SearchRequest,
) {
  const isNearPoint = region?.place.kind === 'landmark' || region?.place.kind === 'corner';
  const getOriginDistance = createPointMetric(columns, position ?? region?.centers[0]);
  const getRegionDistance = region ? createRegionMetric(columns, region) : () => null;

  function selectMatches(tier: keyof Tiers, count: number) {
    if (tier === 'nearby' && region) {
      const nearest = selectTop(
        tiers.nearby,
        MAX_NEARBY_MATCHES,
        createSortKey(columns, 'nearest', createBoundsMetric(columns, region)),
      );
      return selectTop(
        nearest,
        count,
        createSortKey(columns, sort === 'cleanest' ? sort : 'nearest', getRegionDistance),
      );
    }
    const insideOrder = sort === 'best' && isNearPoint && !position ? 'nearest' : sort;
    const order = tier === 'good' || tier === 'weak' ? insideOrder : 'best';
    return selectTop(tiers[tier], count, createSortKey(columns, order, getOriginDistance));
  }

  function getShownDistance(row: number, outsidePlace: boolean): number | null {
    if (position) return getOriginDistance(row);
    return outsidePlace || isNearPoint ? getRegionDistance(row) : null;
  }

  const hits: RowPage['hits'] = [];
  let total = 0;
  for (const tier of TIER_ORDER) {
    const matchCount = Math.min(
      tiers[tier].length,
      tier === 'nearby' ? MAX_NEARBY_MATCHES : Infinity,
    );
    const [start, end] = [Math.max(0, offset - total), offset + limit - total];
    total += matchCount;
    if (start >= matchCount || end <= 0) continue;
    const outsidePlace = tier === 'nearby' || tier === 'elsewhere';
    for (const match of selectMatches(tier, end).slice(start)) {
      const distanceMeters = getShownDistance(match.row, outsidePlace);
      hits.push({
        row: match.row,
        match: { similar: isSimilar(match), outsidePlace, distanceMeters },
      });
    }
  }
  return { hits, total };
}
