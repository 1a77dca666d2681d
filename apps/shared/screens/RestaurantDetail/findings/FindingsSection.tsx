import { type Finding, getThemeTier, type Inspection, summarizeFindings } from '@placard/domain';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Section, TextButton } from '../../../components';
import { SPACING } from '../../../constants';
import { useTranslate } from '../../../contexts';
import { FindingRow } from './FindingRow';
import { FindingsLegend } from './FindingsLegend';

const LEADING_COUNT = 5;

/** A recent serious finding is never folded away, and upkeep always is. */
function isLeading({ theme, isRecent }: Finding, index: number): boolean {
  const tier = getThemeTier(theme);
  return tier !== 'upkeep' && (index < LEADING_COUNT || (tier === 'serious' && isRecent));
}

export const FindingsSection = memo(function FindingsSection(props: { inspections: Inspection[] }) {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const { visitDates, findings } = summarizeFindings(props.inspections);
  if (findings.length === 0) return null;

  const visibleFindings = isExpanded ? findings : findings.filter(isLeading);
  const hiddenCount = findings.length - visibleFindings.length;
  return (
    <Section title={t('detail.findings.title')}>
      <Card layout="rows">
        {visibleFindings.length === 0 && (
          <AppText style={styles.note}>{t('detail.findings.onlyUpkeep')}</AppText>
        )}
        {visibleFindings.map(finding => (
          <FindingRow key={finding.theme} finding={finding} />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={
              visibleFindings.length > 0
                ? t('detail.findings.showMore', { count: hiddenCount })
                : t('detail.findings.showHidden')
            }
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
      <FindingsLegend visitDates={visitDates} findings={visibleFindings} />
    </Section>
  );
});

const styles = StyleSheet.create({ note: { paddingVertical: SPACING.md } });
