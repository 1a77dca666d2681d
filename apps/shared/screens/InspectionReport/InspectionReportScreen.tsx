import { countOf, displayName } from '@placard/domain';
import {
  Button,
  Card,
  DataBanners,
  EmptyState,
  ErrorState,
  ScrollContainer,
  Section,
  Skeleton,
} from '../../components';
import { ICONS } from '../../constants';
import { useRestaurant } from '../../hooks';
import type { StackScreenProps } from '../../types';
import { ReportSummary } from './ReportSummary';
import { ViolationRow } from './ViolationRow';

export function InspectionReportScreen({
  navigation,
  route,
}: StackScreenProps<'InspectionReport'>) {
  const { id, inspectionId } = route.params;
  const { query } = useRestaurant(id, { refetchOnMount: false });
  const detail = query.data;
  const inspection = detail?.inspections.find(candidate => candidate.id === inspectionId);
  const openRestaurant = () => navigation.popTo('RestaurantDetail', { id });

  function renderContent() {
    if (!detail || !inspection) {
      if (query.isFetching) return <Skeleton rowCount={3} />;
      if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
      return (
        <EmptyState icon={ICONS.clipboard} title="The city no longer publishes this report.">
          <Button label="See the restaurant" onPress={openRestaurant} />
        </EmptyState>
      );
    }

    const { violations } = inspection;
    return (
      <>
        <ReportSummary
          inspection={inspection}
          restaurantName={displayName(detail)}
          onOpenRestaurant={openRestaurant}
        />
        {violations.length === 0 ? (
          <EmptyState icon={ICONS.clipboard} title="No violations recorded." />
        ) : (
          <Section title={countOf(violations.length, 'violation')}>
            <Card layout="rows">
              {violations.map(violation => (
                <ViolationRow key={violation.id} violation={violation} />
              ))}
            </Card>
          </Section>
        )}
      </>
    );
  }

  return (
    <>
      <DataBanners fetchedAt={query.dataUpdatedAt} />
      <ScrollContainer>{renderContent()}</ScrollContainer>
    </>
  );
}
