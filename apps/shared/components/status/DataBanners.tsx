import { daysBetween } from '@placard/domain';
import { formatAge, formatDate, formatElapsed } from '@placard/messages';
import { useStore } from 'zustand';
import { ICONS } from '../../constants';
import { useNow, useServices, useToday, useTranslate } from '../../contexts';
import { useIsOffline, useManualRefresh, useMeta } from '../../hooks';
import { needsDateLabel } from '../../services';
import { Banner } from './Banner';

const MAX_FRESH_DAYS = 3;

/** The query cache stamps `fetchedAt` with the system time. */
const getSystemTime = () => new Date();

interface DataBannersProps {
  /** Epoch milliseconds at which the data on screen was fetched; 0 if there is none. */
  fetchedAt: number;
}

function OfflineBanner({ fetchedAt }: DataBannersProps) {
  const t = useTranslate();
  const hasCatalog = useStore(useServices().catalog.store, state => state.catalog !== null);
  const now = useNow(getSystemTime);

  function getMessage(): string {
    if (hasCatalog) return t('common.offline.savedRecords');
    if (!fetchedAt) return t('common.offline.label');
    return t('common.offline.savedData', { age: formatElapsed(t, now.getTime() - fetchedAt) });
  }

  return (
    <Banner
      tone="caution"
      icon={ICONS.offline}
      message={getMessage()}
      announcement={t('common.offline.announcement')}
    />
  );
}

/** Dates an unconfirmed or outdated copy, and records that are old on the server too. */
function RecordDateBanner({ isOffline }: { isOffline: boolean }) {
  const t = useTranslate();
  const { catalog, device } = useServices();
  const now = useNow(device.clock);
  const today = useToday();
  const { onRefresh } = useManualRefresh();
  const serverDate = useMeta()?.recordDate;
  const copyDate = useStore(catalog.store, state =>
    needsDateLabel(state, isOffline, now) ? state.catalog?.header.recordDate : null,
  );

  const isServerOld = !!serverDate && daysBetween(serverDate, today) > MAX_FRESH_DAYS;
  const date = copyDate ?? (isServerOld ? serverDate : null);
  if (!date) return null;
  return (
    <Banner
      tone="caution"
      icon={ICONS.history}
      message={t('common.recordDate.message', {
        date: formatDate(t, date),
        age: formatAge(t, date, today),
      })}
      announcement={t('common.recordDate.announcement', { date: formatDate(t, date) })}
      action={
        copyDate && !isOffline
          ? { label: t('common.recordDate.update'), onPress: onRefresh }
          : undefined
      }
    />
  );
}

/** Says when the data on screen is stored, outdated or not the city's. */
export function DataBanners({ fetchedAt }: DataBannersProps) {
  const notice = useMeta()?.notice;
  const isOffline = useIsOffline();
  return (
    <>
      {!!notice && <Banner icon={ICONS.info} message={notice} />}
      {isOffline && <OfflineBanner fetchedAt={fetchedAt} />}
      <RecordDateBanner isOffline={isOffline} />
    </>
  );
}
