import {
  countOf,
  type Grade,
  gradeName,
  type Inspection,
  isLetter,
  scoreBand,
} from '@placard/domain';

const formatScore = (score: number | null) =>
  score === null ? 'no score' : countOf(score, 'point');
const formatGrade = (grade: Grade | null) => (grade ? gradeName(grade) : 'no grade');

function describeRevision({ revision, score, grade }: Inspection): string | null {
  if (!revision) return null;
  const { previousScore, previousGrade } = revision;
  const changes = [
    previousScore !== score && `${formatScore(previousScore)}, now ${score ?? 'no score'}`,
    previousGrade !== grade && `${formatGrade(previousGrade)}, now ${formatGrade(grade)}`,
  ];
  return `Revised by the city: ${changes.filter(Boolean).join('; ')}.`;
}

function describeBandMismatch({ score, grade }: Inspection): string | null {
  if (score === null || !isLetter(grade) || scoreBand(score) === grade) return null;
  return `This score is in the ${scoreBand(score)} range, but the city recorded ${grade}. The official grade stands.`;
}

export function listReportNotes(inspection: Inspection): string[] {
  return [describeRevision(inspection), describeBandMismatch(inspection)].filter(
    note => note !== null,
  );
}
