import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Card, Section, Touchable } from '../../components';
import { RADIUS, SPACING } from '../../constants';
import { useServices, useTheme } from '../../contexts';
import { type Appearance, APPEARANCES } from '../../types';

const LABELS: Record<Appearance, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceSection() {
  const { colors } = useTheme();
  const { appearanceStore } = useServices();
  const selected = useStore(appearanceStore).appearance;
  return (
    <Section title="Appearance">
      <Card variant="grouped" layout="flush">
        <View role="radiogroup" aria-label="Appearance" style={styles.options}>
          {APPEARANCES.map(appearance => (
            <Touchable
              key={appearance}
              role="radio"
              aria-checked={appearance === selected}
              onPress={() => void appearanceStore.setState({ appearance })}
              style={[styles.option, appearance === selected && { backgroundColor: colors.text }]}
            >
              <AppText variant="bodyStrong" color={appearance === selected ? 'background' : 'text'}>
                {LABELS[appearance]}
              </AppText>
            </Touchable>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  option: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
  },
});
