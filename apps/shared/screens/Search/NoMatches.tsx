import { type Filters, hasFilters } from '@placard/domain';
import { Button, EmptyState } from '../../components';
import { ICONS } from '../../constants';

interface NoMatchesProps {
  filters: Filters;
  hasQuery: boolean;
  onClearFilters: () => void;
}

const QUERY_ADVICE =
  'Delivery brands often cook under another restaurant’s name, so try the address or the phone number. Food carts and groceries are not in this data.';
const FILTER_ADVICE = 'Try fewer filters.';

export function NoMatches({ filters, hasQuery, onClearFilters }: NoMatchesProps) {
  return (
    <EmptyState
      icon={ICONS.search}
      title="No restaurants match."
      message={hasQuery ? QUERY_ADVICE : FILTER_ADVICE}
    >
      {hasFilters(filters) && (
        <Button label="Clear filters" variant="outlined" onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
