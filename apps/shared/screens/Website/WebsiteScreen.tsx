import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, ProgressBar, ScrollContainer } from '../../components';
import { ICONS } from '../../constants';
import { useServices, useTranslate } from '../../contexts';
import { useBottomInset, useOpenUrl } from '../../hooks';
import type { StackScreenProps } from '../../types';

export function WebsiteScreen({ route }: StackScreenProps<'Website'>) {
  const t = useTranslate();
  const { url } = route.params;
  const { WebView } = useServices().device;
  const openUrl = useOpenUrl();
  const paddingBottom = useBottomInset();
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const browserButton = (
    <Button
      label={t('common.website.openInBrowser')}
      variant="plain"
      onPress={() => openUrl(url)}
    />
  );

  if (hasFailed || !WebView) {
    return (
      <ScrollContainer>
        <EmptyState icon={ICONS.globe} title={t('common.website.loadFailed')}>
          <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
          {browserButton}
        </EmptyState>
      </ScrollContainer>
    );
  }

  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <WebView
        url={url}
        onProgress={setProgress}
        onError={() => setHasFailed(true)}
        onOpenExternalUrl={openUrl}
      />
      {progress < 1 && (
        <View style={styles.progress}>
          <ProgressBar label={t('common.website.loading')} progress={progress} />
        </View>
      )}
      {browserButton}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
