import { AppText, Banner, Card, InlineError, Section, Skeleton } from '../../../components';
import { ICONS } from '../../../constants';
import { type RestaurantQuery, useIsOffline } from '../../../hooks';
import { FindingsSection } from './FindingsSection';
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

export function HistorySections(props: HistorySectionsProps) {
  const detail = props.query.data;
  if (!detail) {
    return (
      <Section title="Inspection history">
        <HistoryPlaceholder {...props} />
      </Section>
    );
  }

  const { inspections } = detail;
  return (
    <>
      <FindingsSection inspections={inspections} />
      <ScoreChartSection inspections={inspections} />
      <Section title="Inspection history">
        {inspections.length === 0 ? (
          <AppText color="secondary">The health department has not inspected it yet.</AppText>
        ) : (
          <Card layout="rows">
            {inspections.map(inspection => (
              <InspectionRow key={inspection.id} inspection={inspection} />
            ))}
          </Card>
        )}
      </Section>
    </>
  );
}
