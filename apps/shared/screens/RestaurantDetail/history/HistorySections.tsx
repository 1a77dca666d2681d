import type { PropsWithChildren } from 'react';
import { Banner, Card, InlineError, Section, Skeleton } from '../../../components';
import { ICONS } from '../../../constants';
import { type RestaurantQuery, useIsOffline } from '../../../hooks';
import { FindingsSection } from '../findings/FindingsSection';
import { InspectionRow } from './InspectionRow';
import { ScoreChartSection } from './ScoreChartSection';

interface HistorySectionsProps {
  query: RestaurantQuery;
}

function HistoryPlaceholder({ query }: HistorySectionsProps) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <Banner icon={ICONS.offline} message="Inspection reports need a connection." isRounded />
    );
  }
  if (query.error) return <InlineError error={query.error} onRetry={query.refetch} isRounded />;
  return <Skeleton rowCount={2} />;
}

/** `children` are rendered between the findings and the scores. */
export function HistorySections({ query, children }: PropsWithChildren<HistorySectionsProps>) {
  const detail = query.data;
  if (!detail) {
    return (
      <Section title="Inspection history">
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
      <Section title="Inspection history">
        <Card layout="rows">
          {inspections.map(inspection => (
            <InspectionRow key={inspection.id} inspection={inspection} />
          ))}
        </Card>
      </Section>
    </>
  );
}
