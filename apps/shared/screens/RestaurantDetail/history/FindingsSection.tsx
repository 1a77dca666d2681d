import { type Finding, type Inspection, summarizeFindings } from '@placard/domain';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Section, TextButton } from '../../../components';
import { SPACING } from '../../../constants';

const COLLAPSED_COUNT = 5;

function describeFrequency({ count, inLatest }: Finding, visitCount: number): string {
  if (visitCount === 1) return 'At the only inspection';
  const frequency = `${count} of the last ${visitCount} inspections`;
  if (count === visitCount) return frequency;
  if (!inLatest) return `${frequency}, not the latest`;
  return count === 1 ? `${frequency}: the latest` : `${frequency}, including the latest`;
}

export const FindingsSection = memo(function FindingsSection(props: { inspections: Inspection[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { visitCount, findings } = summarizeFindings(props.inspections);
  if (findings.length === 0) return null;

  const visibleFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_COUNT);
  const hiddenCount = findings.length - visibleFindings.length;
  return (
    <Section title="What inspectors found">
      <Card layout="rows">
        {visibleFindings.map(finding => (
          <View key={finding.label} accessible style={styles.finding}>
            <AppText variant="bodyStrong">{finding.label}</AppText>
            <AppText variant="caption" color={finding.inLatest ? 'caution' : 'secondary'}>
              {describeFrequency(finding, visitCount)}
            </AppText>
          </View>
        ))}
        {hiddenCount > 0 && (
          <TextButton label={`Show ${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
        )}
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({ finding: { paddingVertical: SPACING.sm + 2 } });
