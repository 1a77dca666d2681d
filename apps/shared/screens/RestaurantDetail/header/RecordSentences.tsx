import { type Listing, type RestaurantDetail, summarizeRecord } from '@placard/domain';
import { describeGrade, describeRecord } from '@placard/messages';
import { AppText } from '../../../components';
import { useToday } from '../../../contexts';

interface RecordSentencesProps {
  restaurant: Listing;
  detail: RestaurantDetail | undefined;
}

export function RecordSentences({ restaurant, detail }: RecordSentencesProps) {
  const today = useToday();
  const gradeSentence = describeGrade(restaurant, today);
  const summary = detail && summarizeRecord(detail, today);
  if (!gradeSentence && !summary) return null;

  const isWarning = restaurant.caution !== null || restaurant.pestSightings.length > 0;
  return (
    <AppText testID="record-summary">
      {gradeSentence && `${gradeSentence} `}
      {summary && (
        <AppText variant={isWarning ? 'bodyStrong' : 'body'}>
          {describeRecord(summary, today)}
        </AppText>
      )}
    </AppText>
  );
}
