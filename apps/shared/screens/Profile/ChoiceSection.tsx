import { StyleSheet, View } from 'react-native';
import { AppText, Card, Section, Touchable } from '../../components';
import { RADIUS, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { useTextLayout } from '../../hooks';

interface ChoiceSectionProps<Choice> {
  title: string;
  choices: readonly Choice[];
  selected: Choice;
  getLabel: (choice: Choice) => string;
  onSelect: (choice: Choice) => void;
  hasTwoColumns?: boolean;
}

export function ChoiceSection<Choice extends string>(props: ChoiceSectionProps<Choice>) {
  const { title, choices, selected, getLabel, onSelect, hasTwoColumns } = props;
  const { colors } = useTheme();
  const { isStacked } = useTextLayout();
  return (
    <Section title={title}>
      <Card variant="grouped" layout="flush">
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {choices.map(choice => (
            <Touchable
              key={choice}
              role="radio"
              aria-checked={choice === selected}
              onPress={() => onSelect(choice)}
              style={[
                styles.option,
                hasTwoColumns && styles.halfWidth,
                isStacked && styles.fullWidth,
                choice === selected && { backgroundColor: colors.text },
              ]}
            >
              <AppText variant="bodyStrong" color={choice === selected ? 'background' : 'text'}>
                {getLabel(choice)}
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
  halfWidth: { minWidth: '50%', paddingHorizontal: SPACING.xs },
  fullWidth: { minWidth: '100%', paddingVertical: SPACING.xs },
});
