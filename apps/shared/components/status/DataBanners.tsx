import { daysBetween, formatAge, formatDate, formatElapsed } from '@placard/domain';
import { ICONS } from '../../constants';
import { useIsOffline, useMeta, useNow, useToday } from '../../hooks';
import { Banner } from './Banner';

const MAX_FRESH_DAYS = 3;

/** The query cache stamps `fetchedAt` with the system time. */
const getSystemTime = () => new Date();

interface DataBannersProps {
  /** Epoch milliseconds at which the data on screen was fetched; 0 if there is none. */
  fetchedAt?: number;
  /** The screen shows stored data because the server has not responded yet. */
  isSlow?: boolean;
}

function ConnectionBanner({ fetchedAt, isSlow }: DataBannersProps) {
  const isOffline = useIsOffline();
  const now = useNow(getSystemTime);
  if (!isOffline && !(isSlow && fetchedAt)) return null;
  const state = isOffline ? 'Offline' : 'Slow connection';
  const age = fetchedAt ? ` · data saved ${formatElapsed(now.getTime() - fetchedAt)}` : '';
  return <Banner tone="caution" icon={ICONS.offline} message={state + age} />;
}

/** Says when the data on screen is stored, outdated or not the city's. */
export function DataBanners(props: DataBannersProps) {
  const { notice, recordDate } = useMeta() ?? {};
  const today = useToday();
  return (
    <>
      {!!notice && <Banner icon={ICONS.info} message={notice} />}
      <ConnectionBanner {...props} />
      {!!recordDate && daysBetween(recordDate, today) > MAX_FRESH_DAYS && (
        <Banner
          tone="caution"
          icon={ICONS.history}
          message={`These records are from ${formatDate(recordDate)}, ${formatAge(recordDate, today)}.`}
        />
      )}
    </>
  );
}
