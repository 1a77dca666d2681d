import { formatDate, joinFacts, type Translate } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Button, Card, Icon, ProgressBar, Section } from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useServices, useTranslate } from '../../contexts';
import { useIsOffline, useManualRefresh } from '../../hooks';
import type { CatalogState } from '../../services';

const BYTES_PER_MEGABYTE = 1e6;

function describeCopy(
  t: Translate,
  { catalog, progress, storedByteCount }: CatalogState,
  isOffline: boolean,
) {
  const purpose = t('account.offlineCopy.purpose');
  if (progress !== null) {
    return {
      title: t('account.offlineCopy.downloading', { percent: Math.round(progress * 100) }),
      detail: purpose,
    };
  }
  if (!catalog || storedByteCount === null) {
    return {
      title: t('account.offlineCopy.notSaved'),
      detail: isOffline ? t('account.offlineCopy.needsConnection') : purpose,
    };
  }
  const { recordDate } = catalog.header;
  const megabytes = Math.max(0.1, storedByteCount / BYTES_PER_MEGABYTE).toFixed(1);
  return {
    title: recordDate
      ? t('account.offlineCopy.recordDate', { date: formatDate(t, recordDate) })
      : t('account.offlineCopy.saved'),
    detail: joinFacts([
      t('account.offlineCopy.contents', { count: catalog.restaurantCount }),
      t('account.offlineCopy.size', { megabytes }),
    ]),
  };
}

export function OfflineCopySection() {
  const t = useTranslate();
  const state = useStore(useServices().catalog.store);
  const isOffline = useIsOffline();
  const { onRefresh } = useManualRefresh();
  const { progress, problem, storedByteCount } = state;
  const { title, detail } = describeCopy(t, state, isOffline);
  const isDownloading = progress !== null;
  const isSaved = !isDownloading && storedByteCount !== null;
  const canRetry = !isDownloading && !isOffline && problem === 'downloadFailed';

  return (
    <Section title={t('account.offlineCopy.title')}>
      <Card variant="grouped">
        <View style={styles.row}>
          <Icon
            icon={isSaved ? ICONS.success : ICONS.download}
            size={18}
            color={isSaved ? 'success' : 'accent'}
          />
          <View accessible style={styles.lines}>
            <AppText>{title}</AppText>
            <AppText variant="caption" color="secondary">
              {detail}
            </AppText>
            {problem && !isDownloading && (
              <AppText variant="captionStrong" color="caution">
                {t(`account.offlineCopy.problems.${problem}`)}
              </AppText>
            )}
          </View>
        </View>
        {canRetry && <Button label={t('common.retry')} variant="outlined" onPress={onRefresh} />}
        {isDownloading && (
          <ProgressBar label={t('account.offlineCopy.progress')} progress={progress} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1 },
});
