import { countOf, formatDate } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Card, Icon, ProgressBar, Section, TextButton } from '../../components';
import { ICONS, SPACING } from '../../constants';
import { useServices } from '../../contexts';
import { useIsOffline, useManualRefresh } from '../../hooks';
import type { CatalogState } from '../../services';

const BYTES_PER_MEGABYTE = 1e6;

const PROBLEM_MESSAGES: Record<NonNullable<CatalogState['problem']>, string> = {
  downloadFailed: 'The download stopped. It will pick up where it left off.',
  storageFailed: 'There is no room on this device to save the newest records.',
  unknownFormat: 'Update Placard to save the newest records.',
};

function describeCopy({ catalog, progress, storedByteCount }: CatalogState, isOffline: boolean) {
  const purpose = 'Once saved, search and every report work with no signal.';
  if (progress !== null) {
    return { title: `Downloading… ${Math.round(progress * 100)}%`, detail: purpose };
  }
  if (!catalog || storedByteCount === null) {
    return {
      title: 'Not saved yet',
      detail: isOffline ? 'The download needs a connection.' : purpose,
    };
  }
  const { recordDate } = catalog.header;
  const megabytes = Math.max(0.1, storedByteCount / BYTES_PER_MEGABYTE).toFixed(1);
  return {
    title: recordDate ? `Records of ${formatDate(recordDate)}` : 'Saved on this device',
    detail: `${countOf(catalog.restaurantCount, 'restaurant')} with every report · ${megabytes}\u00a0MB`,
  };
}

export function OfflineCopySection() {
  const state = useStore(useServices().catalog.store);
  const isOffline = useIsOffline();
  const { onRefresh } = useManualRefresh();
  const { progress, problem, storedByteCount } = state;
  const { title, detail } = describeCopy(state, isOffline);
  const isDownloading = progress !== null;
  const isSaved = !isDownloading && storedByteCount !== null;
  const canRetry = !isDownloading && !isOffline && problem === 'downloadFailed';

  return (
    <Section title="Offline copy">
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
                {PROBLEM_MESSAGES[problem]}
              </AppText>
            )}
          </View>
          {canRetry && <TextButton label="Retry" onPress={onRefresh} />}
        </View>
        {isDownloading && <ProgressBar label="Downloading the offline copy" progress={progress} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1 },
});
