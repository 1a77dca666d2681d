import { findLaterPartialVisit, type Inspection, type Listing } from '@placard/domain';
import { describePartialVisit } from '@placard/messages';
import { AppText, ScoreScale } from '../../../components';
import { useToday } from '../../../contexts';

interface LatestScoreProps {
  restaurant: Listing;
  inspections: Inspection[] | undefined;
}

/** The scale shows the last full inspection. A later partial visit is a line beneath it. */
export function LatestScore({ restaurant, inspections = [] }: LatestScoreProps) {
  const today = useToday();
  const { lastFullInspection, latestScore } = restaurant;
  const partialVisit = findLaterPartialVisit(inspections);
  const isLatest = !partialVisit && lastFullInspection?.score === latestScore;
  return (
    <>
      {lastFullInspection && (
        <ScoreScale
          label={isLatest ? 'Latest score' : 'Last full inspection'}
          score={lastFullInspection.score}
        />
      )}
      {partialVisit && (
        <AppText variant="caption" color="secondary">
          {describePartialVisit(partialVisit, today)}
        </AppText>
      )}
    </>
  );
}
