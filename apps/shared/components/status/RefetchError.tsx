import { hasErrorCode } from '../../services';
import { InlineError } from './InlineError';

interface RefetchErrorProps {
  query: { error: unknown; refetch: () => unknown; isFetchNextPageError?: boolean };
}

/** Shown above stored data that the server refused to refresh. DataBanners covers network errors. */
export function RefetchError({ query }: RefetchErrorProps) {
  if (query.isFetchNextPageError || hasErrorCode(query.error, 'NETWORK_ERROR')) return null;
  return <InlineError error={query.error} onRetry={query.refetch} />;
}
