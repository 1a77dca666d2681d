import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, ProgressBar, ScrollContainer } from '../../components';
import { ICONS } from '../../constants';
import { useServices } from '../../contexts';
import { useBottomInset, useOpenUrl } from '../../hooks';
import type { StackScreenProps } from '../../types';

export function WebsiteScreen({ route }: StackScreenProps<'Website'>) {
  const { url } = route.params;
  const { WebView } = useServices().device;
  const openUrl = useOpenUrl();
  const paddingBottom = useBottomInset();
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const browserButton = (
    <Button label="Open in browser" variant="plain" onPress={() => openUrl(url)} />
  );

  if (hasFailed || !WebView) {
    return (
      <ScrollContainer>
        <EmptyState icon={ICONS.globe} title="The website did not load.">
          <Button label="Retry" onPress={() => setHasFailed(false)} />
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
          <ProgressBar label="Loading the website" progress={progress} />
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
