import { BoroughChips, Chip, ChipRow, GradeSelect, NeighborhoodSelect } from '../../components';
import { type FeedCriteria, listFeedGrades } from './feed.criteria';

interface FeedFiltersProps {
  criteria: FeedCriteria;
  onChange: (changes: Partial<FeedCriteria>) => void;
}

export function FeedFilters({ criteria, onChange }: FeedFiltersProps) {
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
            label="Worse only"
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
