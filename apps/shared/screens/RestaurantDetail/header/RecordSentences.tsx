import { type Listing, type RestaurantDetail, summarizeRecord } from '@placard/domain';
import { describeGrade, describeRecord } from '@placard/messages';
import { AppText } from '../../../components';
import { useToday, useTranslate } from '../../../contexts';

interface RecordSentencesProps {
  restaurant: Listing;
  detail: RestaurantDetail | undefined;
}

export function RecordSentences({ restaurant, detail }: RecordSentencesProps) {
  const t = useTranslate();
  const today = useToday();
  const gradeSentence = describeGrade(t, restaurant, today);
  const summary = detail && summarizeRecord(detail, today);
  if (!gradeSentence && !summary) return null;

  const isWarning = restaurant.caution !== null || restaurant.pestSightings.length > 0;
  return (
    <AppText testID="record-summary">
      {/* `item` is empty because the second sentence is a separately styled element. */}
      {gradeSentence && t('format.list.sentences', { head: gradeSentence, item: '' })}
      {summary && (
        <AppText variant={isWarning ? 'bodyStrong' : 'body'}>
          {describeRecord(t, summary, today)}
        </AppText>
      )}
    </AppText>
  );
}
