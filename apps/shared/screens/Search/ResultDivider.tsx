import type { SearchResult } from '@placard/domain';
import { formatOutsideHeading, type SearchPlace, type Translate } from '@placard/messages';
import { ListHeading } from '../../components';
import { useTranslate } from '../../contexts';

interface ResultDividerProps {
  result: SearchResult;
  previous: SearchResult | undefined;
  place: SearchPlace | null;
}

function getTitle(t: Translate, { result, previous, place }: ResultDividerProps): string | null {
  // Where the first result is similar, the results' heading says so.
  if (result.similar) return previous && !previous.similar ? t('search.similarHeading') : null;
  const startsOutside = result.outsidePlace && !previous?.outsidePlace;
  return startsOutside && place ? formatOutsideHeading(t, place) : null;
}

/** Renders a title above the first result outside the place, and above the first similar one. */
export function ResultDivider(props: ResultDividerProps) {
  const t = useTranslate();
  const title = getTitle(t, props);
  return title ? <ListHeading title={title} /> : null;
}
