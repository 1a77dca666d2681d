import { type Filters, hasFilters } from '@placard/domain';
import { hasUnknownChinese } from '@placard/domain/text';
import { Button, EmptyState } from '../../components';
import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';

interface NoMatchesProps {
  filters: Filters;
  query: string | undefined;
  onClearFilters: () => void;
}

function getAdviceKey(query: string | undefined) {
  if (!query) return 'search.noMatches.filters';
  return hasUnknownChinese(query) ? 'search.englishNames' : 'search.noMatches.query';
}

export function NoMatches({ filters, query, onClearFilters }: NoMatchesProps) {
  const t = useTranslate();
  return (
    <EmptyState
      icon={ICONS.search}
      title={t('search.noMatches.title')}
      message={t(getAdviceKey(query))}
    >
      {hasFilters(filters) && (
        <Button label={t('filters.clear')} variant="outlined" onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
