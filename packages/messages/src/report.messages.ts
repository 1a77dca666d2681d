import {
  getInspectionAction,
  getInspectionType,
  getNoGradeReason,
  type Grade,
  type Inspection,
  isGradeChange,
  isLetter,
  isPartialVisit,
  scoreBand,
} from '@placard/domain';
import { formatPoints } from './quantity.messages';
import { formatGrade, formatStanding } from './standing.messages';
import type { Translate } from './translator';

export function formatInspectionType(t: Translate, inspection: Inspection): string {
  return t(`report.types.${getInspectionType(inspection)}`);
}

/** An action that is not recognized keeps the city's words. */
export function describeAction(t: Translate, inspection: Inspection): string {
  const action = getInspectionAction(inspection);
  return action ? t(`report.actions.${action}`) : (inspection.action ?? t('report.noAction'));
}

export function describeResultingGrade(t: Translate, inspection: Inspection): string {
  const reason = getNoGradeReason(inspection);
  return reason ? t(`report.noGrade.${reason}`) : formatStanding(t, inspection.grade ?? 'None');
}

function describeRevision(t: Translate, { revision, ...inspection }: Inspection): string | null {
  if (!revision) return null;
  const { previousScore, previousGrade } = revision;
  const noScore = t('report.revision.noScore');
  const formatOptionalGrade = (value: Grade | null) =>
    value ? formatGrade(t, value) : t('report.revision.noGrade');
  const score = {
    previous: previousScore === null ? noScore : formatPoints(t, previousScore),
    current: inspection.score ?? noScore,
  };
  const grade = {
    previous: formatOptionalGrade(previousGrade),
    current: formatOptionalGrade(inspection.grade),
  };
  if (!isGradeChange(previousGrade, inspection.grade)) return t('report.revision.single', score);
  if (previousScore === inspection.score) return t('report.revision.single', grade);
  return t('report.revision.both', { score, grade });
}

function describeBandMismatch(t: Translate, { score, grade }: Inspection): string | null {
  if (score === null || !isLetter(grade) || scoreBand(score) === grade) return null;
  return t('report.bandMismatch', { band: scoreBand(score), grade });
}

export function listReportNotes(t: Translate, inspection: Inspection): string[] {
  const partialNote = isPartialVisit(inspection) ? t('report.partialNote') : null;
  return [partialNote, describeRevision(t, inspection), describeBandMismatch(t, inspection)].filter(
    note => note !== null,
  );
}
