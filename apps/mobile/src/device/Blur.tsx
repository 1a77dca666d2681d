import type { BlurProps } from '@placard/shared';
import { BlurView } from '@react-native-community/blur';
import { StyleSheet, View } from 'react-native';

export function Blur({ isDark }: BlurProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <BlurView
        blurType={isDark ? 'dark' : 'light'}
        blurAmount={20}
        reducedTransparencyFallbackColor={isDark ? 'black' : 'white'}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

// On Android the blur draws outside its bounds unless its parent clips it.
const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
