import { findLaterPartialVisit, type Inspection, type Listing } from '@placard/domain';
import { describePartialVisit } from '@placard/messages';
import { AppText, ScoreScale } from '../../../components';
import { useToday, useTranslate } from '../../../contexts';

interface LatestScoreProps {
  restaurant: Listing;
  inspections: Inspection[] | undefined;
}

/** The scale shows the last full inspection. A later partial visit is a line beneath it. */
export function LatestScore({ restaurant, inspections = [] }: LatestScoreProps) {
  const t = useTranslate();
  const today = useToday();
  const { lastFullInspection, latestScore } = restaurant;
  const partialVisit = findLaterPartialVisit(inspections);
  const isLatest = !partialVisit && lastFullInspection?.score === latestScore;
  return (
    <>
      {lastFullInspection && (
        <ScoreScale
          label={isLatest ? t('detail.header.latestScore') : t('detail.header.lastFullInspection')}
          score={lastFullInspection.score}
        />
      )}
      {partialVisit && (
        <AppText variant="caption" color="secondary">
          {describePartialVisit(t, partialVisit, today)}
        </AppText>
      )}
    </>
  );
}
