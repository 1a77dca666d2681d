import type { PropsWithChildren } from 'react';
import { Banner, Card, InlineError, Section, Skeleton } from '../../../components';
import { ICONS } from '../../../constants';
import { useTranslate } from '../../../contexts';
import { type RestaurantQuery, useIsOffline } from '../../../hooks';
import { FindingsSection } from '../findings/FindingsSection';
import { InspectionRow } from './InspectionRow';
import { ScoreChartSection } from './ScoreChartSection';

interface HistorySectionsProps {
  query: RestaurantQuery;
}

function HistoryPlaceholder({ query }: HistorySectionsProps) {
  const t = useTranslate();
  const isOffline = useIsOffline();
  if (isOffline) {
    return <Banner icon={ICONS.offline} message={t('detail.history.offline')} isRounded />;
  }
  if (query.error) return <InlineError error={query.error} onRetry={query.refetch} isRounded />;
  return <Skeleton rowCount={2} />;
}

/** `children` are rendered between the findings and the scores. */
export function HistorySections({ query, children }: PropsWithChildren<HistorySectionsProps>) {
  const t = useTranslate();
  const detail = query.data;
  if (!detail) {
    return (
      <Section title={t('detail.history.title')}>
        <HistoryPlaceholder query={query} />
      </Section>
    );
  }

  const { inspections } = detail;
  if (inspections.length === 0) return null;
  return (
    <>
      <FindingsSection inspections={inspections} />
      {children}
      <ScoreChartSection detail={detail} />
      <Section title={t('detail.history.title')}>
        <Card layout="rows">
          {inspections.map(inspection => (
            <InspectionRow key={inspection.id} inspection={inspection} />
          ))}
        </Card>
      </Section>
    </>
  );
}
