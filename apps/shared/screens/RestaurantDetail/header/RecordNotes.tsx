import { daysBetween, type Listing, MAX_INSPECTION_AGE_DAYS } from '@placard/domain';
import { formatDate, formatReopening } from '@placard/messages';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { type FaqId, ICONS, RADIUS, SPACING } from '../../../constants';
import { useTheme, useToday, useTranslate } from '../../../contexts';
import { useOpenFaq } from '../../../hooks';

const TONES = {
  caution: { icon: ICONS.warning, fill: 'cautionSurface' },
  success: { icon: ICONS.success, fill: 'successSurface' },
} as const;

interface NoteProps {
  text: string;
  tone: keyof typeof TONES;
  faqId: FaqId;
}

function Note({ text, tone, faqId }: NoteProps) {
  const { colors } = useTheme();
  const openFaq = useOpenFaq();
  const { icon, fill } = TONES[tone];
  return (
    <Touchable
      role="link"
      onPress={() => openFaq(faqId)}
      style={[styles.note, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={tone} />
      <AppText variant="bodyStrong" color={tone} style={styles.text}>
        {text}
      </AppText>
      <Icon icon={ICONS.chevronRight} size={12} color={tone} />
    </Touchable>
  );
}

/** The facts that the summary's sentences leave out. Each opens its FAQ answer. */
export function RecordNotes({ restaurant }: { restaurant: Listing }) {
  const t = useTranslate();
  const today = useToday();
  const { cleanRecord, closedDate, reopenedDate, gradeDate, lastInspectionDate } = restaurant;
  return (
    <>
      {cleanRecord && <Note text={t('record.clean')} tone="success" faqId="cleanRecord" />}
      {reopenedDate !== null && reopenedDate >= (gradeDate ?? '') && (
        <Note
          text={formatReopening(t, { closedDate, reopenedDate }, today)}
          tone="caution"
          faqId="closures"
        />
      )}
      {lastInspectionDate !== null &&
        daysBetween(lastInspectionDate, today) > MAX_INSPECTION_AGE_DAYS && (
          <Note
            text={t('detail.header.noInspectionSince', { date: formatDate(t, lastInspectionDate) })}
            tone="caution"
            faqId="checks"
          />
        )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
