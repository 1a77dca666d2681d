import { formatName } from '@placard/messages';
import {
  AppText,
  Card,
  DataBanners,
  EmptyState,
  ErrorState,
  NotFoundState,
  ScrollContainer,
  Section,
  Skeleton,
} from '../../components';
import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import { useIsOffline, useRestaurant } from '../../hooks';
import { isNotFoundError } from '../../services';
import type { StackScreenProps } from '../../types';
import { ReportSummary } from './ReportSummary';
import { ViolationRow } from './ViolationRow';

export function InspectionReportScreen({
  navigation,
  route,
}: StackScreenProps<'InspectionReport'>) {
  const t = useTranslate();
  const { id, inspectionId } = route.params;
  const { query } = useRestaurant(id, { refetchOnMount: false });
  const isOffline = useIsOffline();
  const detail = query.data;
  const inspection = detail?.inspections.find(candidate => candidate.id === inspectionId);
  const openRestaurant = () => navigation.popTo('RestaurantDetail', { id });

  function renderContent() {
    if (!detail || !inspection) {
      if (query.isFetching) return <Skeleton rowCount={3} />;
      if (query.error && !isNotFoundError(query.error)) {
        return <ErrorState error={query.error} onRetry={query.refetch} />;
      }
      const message = isOffline
        ? t('detail.report.notFoundOffline')
        : t('detail.report.notFoundOnline');
      return <NotFoundState title={t('detail.report.notFound')} message={message} />;
    }

    const { violations } = inspection;
    return (
      <>
        <ReportSummary
          inspection={inspection}
          restaurantName={formatName(t, detail)}
          onOpenRestaurant={openRestaurant}
        />
        {violations.length === 0 ? (
          <EmptyState icon={ICONS.clipboard} title={t('detail.report.noViolations')} />
        ) : (
          <Section title={t('detail.report.violationCount', { count: violations.length })}>
            <Card layout="rows">
              {violations.map(violation => (
                <ViolationRow key={violation.id} violation={violation} />
              ))}
            </Card>
          </Section>
        )}
        {inspection.type !== null && (
          <AppText variant="caption" color="secondary">
            {t('detail.report.cityType', { type: inspection.type })}
          </AppText>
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
