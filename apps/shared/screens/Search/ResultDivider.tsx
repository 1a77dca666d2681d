import type { SearchResult } from '@placard/domain';
import { formatOutsideHeading, type SearchPlace } from '@placard/messages';
import { ListHeading } from '../../components';

interface ResultDividerProps {
  result: SearchResult;
  previous: SearchResult | undefined;
  place: SearchPlace | null;
}

function getTitle({ result, previous, place }: ResultDividerProps): string | null {
  // Where the first result is similar, the results' heading says so.
  if (result.similar) return previous && !previous.similar ? 'Similar restaurants' : null;
  const startsOutside = result.outsidePlace && !previous?.outsidePlace;
  return startsOutside && place ? formatOutsideHeading(place) : null;
}

/** Renders a title above the first result outside the place, and above the first similar one. */
export function ResultDivider(props: ResultDividerProps) {
  const title = getTitle(props);
  return title ? <ListHeading title={title} /> : null;
}
