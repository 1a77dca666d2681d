import { BoroughChips, Chip, ChipRow, GradeSelect, NeighborhoodSelect } from '../../components';
import { useTranslate } from '../../contexts';
import { type FeedCriteria, listFeedGrades } from './feed.criteria';

interface FeedFiltersProps {
  criteria: FeedCriteria;
  onChange: (changes: Partial<FeedCriteria>) => void;
}

export function FeedFilters({ criteria, onChange }: FeedFiltersProps) {
  const t = useTranslate();
  const isWorseOnly = criteria.trend === 'worse';
  return (
    <>
      <BoroughChips
        neighborhood={criteria.neighborhood}
        selected={criteria.borough}
        onSelect={borough => onChange({ borough })}
      />
      <ChipRow>
        <NeighborhoodSelect
          borough={criteria.borough}
          selected={criteria.neighborhood}
          onSelect={neighborhood => onChange({ neighborhood })}
        />
        {criteria.kind === 'graded' && (
          <Chip
            role="checkbox"
            label={t('updates.worseOnly')}
            isSelected={isWorseOnly}
            onPress={() => onChange({ trend: isWorseOnly ? undefined : 'worse' })}
          />
        )}
        <GradeSelect
          grades={listFeedGrades(criteria)}
          selected={criteria.grade}
          onSelect={grade => onChange({ grade })}
        />
      </ChipRow>
    </>
  );
}
