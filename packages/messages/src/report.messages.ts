import {
  getInspectionAction,
  getInspectionType,
  getNoGradeReason,
  type Grade,
  type Inspection,
  type InspectionAction,
  type InspectionType,
  isGradeChange,
  isLetter,
  isPartialVisit,
  type NoGradeReason,
  scoreBand,
} from '@placard/domain';
import { countOf } from './count.messages';
import { gradeName, STANDING_LABELS } from './standing.messages';

const TYPE_LABELS: Record<InspectionType, string> = {
  routine: 'Routine inspection',
  reinspection: 'Re-inspection',
  newPermit: 'New-permit inspection',
  preOpening: 'Pre-opening inspection',
  reopening: 'Reopening check',
  compliance: 'Compliance check',
  taskForce: 'Multi-agency check',
  paperwork: 'Administrative check',
  smoking: 'Smoking rules check',
  transFat: 'Trans fat check',
  calories: 'Calorie labeling check',
  sodium: 'Sodium labeling check',
  other: 'Inspection',
};

const ACTION_SENTENCES: Record<InspectionAction, string> = {
  cited: 'Violations were cited.',
  noViolations: 'The inspector cited no violations.',
  closed: 'The health department closed the restaurant.',
  keptClosed: 'The health department kept the restaurant closed.',
  reopened: 'The health department let the restaurant reopen.',
};

const NO_GRADE_SENTENCES: Record<NoGradeReason, string> = {
  unscored: 'None. This visit was not scored, so it gives no grade.',
  closure: 'None. A visit that ends in a closure gives no grade.',
  ungradedType: 'None. The score of this kind of visit does not set a grade.',
  missedA: 'None. When a first visit misses an A, the grade waits for a re-inspection.',
  notRecorded:
    'None. The city’s record does not say why; a hearing may have changed the score later.',
};

const PARTIAL_VISIT_NOTE =
  'This was a partial visit. It looks at little or follows a known problem, so its score is not comparable with a full inspection’s.';

export function formatInspectionType(inspection: Inspection): string {
  return TYPE_LABELS[getInspectionType(inspection)];
}

/** An action that is not recognized keeps the city's words. */
export function describeAction(inspection: Inspection): string {
  const action = getInspectionAction(inspection);
  return action ? ACTION_SENTENCES[action] : (inspection.action ?? 'None on record.');
}

export function describeResultingGrade(inspection: Inspection): string {
  const reason = getNoGradeReason(inspection);
  return reason ? NO_GRADE_SENTENCES[reason] : STANDING_LABELS[inspection.grade ?? 'None'];
}

const formatScore = (score: number | null) =>
  score === null ? 'no score' : countOf(score, 'point');
const formatGrade = (grade: Grade | null) => (grade ? gradeName(grade) : 'no grade');

function describeRevision({ revision, score, grade }: Inspection): string | null {
  if (!revision) return null;
  const { previousScore, previousGrade } = revision;
  const changes = [
    previousScore !== score && `${formatScore(previousScore)}, now ${score ?? 'no score'}`,
    isGradeChange(previousGrade, grade) &&
      `${formatGrade(previousGrade)}, now ${formatGrade(grade)}`,
  ];
  return `Revised by the city: ${changes.filter(Boolean).join('; ')}.`;
}

function describeBandMismatch({ score, grade }: Inspection): string | null {
  if (score === null || !isLetter(grade) || scoreBand(score) === grade) return null;
  return `This score is in the ${scoreBand(score)} range, but the city recorded ${grade}. The official grade stands.`;
}

export function listReportNotes(inspection: Inspection): string[] {
  const partialNote = isPartialVisit(inspection) ? PARTIAL_VISIT_NOTE : null;
  return [partialNote, describeRevision(inspection), describeBandMismatch(inspection)].filter(
    note => note !== null,
  );
}
