import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, ScrollContainer } from '../../components';
import { ICONS } from '../../constants';
import { useServices, useTheme } from '../../contexts';
import { useBottomInset, useOpenUrl } from '../../hooks';
import type { StackScreenProps } from '../../types';

export function WebsiteScreen({ route }: StackScreenProps<'Website'>) {
  const { url } = route.params;
  const { WebView } = useServices().device;
  const { colors } = useTheme();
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

  const percent = Math.round(progress * 100);
  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <WebView url={url} onProgress={setProgress} onError={() => setHasFailed(true)} />
      {percent < 100 && (
        <View
          accessible
          role="progressbar"
          aria-label="Loading the website"
          aria-valuenow={percent}
          style={[
            styles.progress,
            { width: `${Math.max(percent, 5)}%`, backgroundColor: colors.accent },
          ]}
        />
      )}
      {browserButton}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, height: 3 },
});
