import type { BlurProps } from '@placard/shared';
import { BlurView } from '@react-native-community/blur';
import { StyleSheet } from 'react-native';

export function Blur({ isDark }: BlurProps) {
  return (
    <BlurView
      blurType={isDark ? 'dark' : 'light'}
      blurAmount={20}
      reducedTransparencyFallbackColor={isDark ? 'black' : 'white'}
      style={StyleSheet.absoluteFill}
    />
  );
}
