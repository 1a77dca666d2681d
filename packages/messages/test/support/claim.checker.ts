// Checks sentences against raw inspections. It imports nothing from the code under test.

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const CODES = { rats: '04K', mice: '04L', roaches: '04M', flies: '04N', sewage: '05A' };

const PLACEHOLDERS = {
  DATE: String.raw`(\w{3} \d+(?:, \d{4})?)`,
  FINDINGS: '((?:rats|mice|roaches|flies|sewage)(?:(?:, | and )(?:rats|mice|roaches|flies))*)',
  BAND: '([ABC]) range',
  POINTS: String.raw`(\d+) points?`,
  GRADE: '(?:an? |Grade )(A|B|C|Pending)',
  AGE: String.raw`\d+ \w+ ago`,
};

const getBand = score => (score >= 28 ? 'C' : score >= 14 ? 'B' : 'A');
const isFull = ({ score, type }) =>
  score !== null && (score >= 28 || !/Reopening|Compliance|Inter-Agency/.test(type));
const isClosure = ({ action }) => /closed/i.test(action);
const hasPests = ({ violations }) => violations.some(({ code }) => /04[KLM]/.test(code));

function createFacts(history, today) {
  function parseDate(text) {
    const [month, day, year = today.slice(0, 4)] = text.split(/,? /);
    return new Date(Date.UTC(year, MONTHS.indexOf(month), day)).toISOString().slice(0, 10);
  }
  const listOn = dateText => history.filter(({ date }) => date === parseDate(dateText));
  const full = history.filter(isFull);
  const lastFour = full.slice(0, 4);
  const window = history.filter(({ date }) => date >= lastFour.at(-1)?.date);
  const graded = history.find(({ grade }) => grade && grade !== 'NotYetGraded');
  const getAgeDays = ({ date }) => (Date.parse(today) - Date.parse(date)) / 86_400_000;

  return {
    history,
    full,
    graded,
    parseDate,
    listOn,
    getAgeDays,
    listSameDay: ({ date }) => history.filter(other => other.date === date),
    citesAll: (inspections, findings) =>
      (findings?.split(/, | and /) ?? []).every(name =>
        inspections.some(({ violations }) => violations.some(({ code }) => code === CODES[name])),
      ),
    isCurrentGrade: (grade, dateText) =>
      graded?.grade === grade && graded.date === parseDate(dateText),
    isClosedSince(dateText) {
      const later = history.filter(({ date }) => date >= parseDate(dateText));
      const isClosingDay = ({ date }) =>
        later.some(other => other.date === date && isClosure(other));
      return (
        listOn(dateText).length > 0 &&
        later.every(item => isClosingDay(item) && !/re-opened/.test(item.action))
      );
    },
    isClean:
      graded?.grade === 'A' &&
      lastFour.length >= 2 &&
      lastFour.every(({ score }) => score <= 13) &&
      !window.some(item => hasPests(item) || isClosure(item)) &&
      getAgeDays(full[0]) <= 730,
  };
}

function isScoredDay({ listOn, citesAll }, date, band, points, findings) {
  const hasScore = listOn(date).some(item => isFull(item) && item.score === Number(points));
  return hasScore && getBand(Number(points)) === band && citesAll(listOn(date), findings);
}

function isLastFullResult(facts, band, findings, laterDate, laterFindings, hearing) {
  const [lastFull] = facts.full;
  const isHearingPossible =
    lastFull.grade === 'Pending' ||
    (!/^[ABC]$/.test(lastFull.grade) && facts.getAgeDays(lastFull) <= 180);
  return (
    getBand(lastFull.score) === band &&
    facts.citesAll(facts.listSameDay(lastFull), findings) &&
    (!laterDate || facts.citesAll(facts.listOn(laterDate), laterFindings)) &&
    (!hearing || isHearingPossible)
  );
}

const isCitedOn = ({ listOn, citesAll }, date, findings) => citesAll(listOn(date), findings);
const isCurrentGrade = (facts, grade, date) => facts.isCurrentGrade(grade, date);

const RESULT = String.raw`scored in the BAND(?: and found signs of FINDINGS|, and a visit on DATE found signs of FINDINGS)?(\. A hearing can change the points)?\.`;

/** Each claim is a pattern and a predicate over the facts and the pattern's groups. */
const CLAIMS = [
  [
    'Closed by health department (?:on )?DATE(?: · FINDINGS)?(?:\\. Last on record:)?',
    (facts, date, findings) => facts.isClosedSince(date) && isCitedOn(facts, date, findings),
  ],
  ['DATE inspection: BAND, POINTS(?: · FINDINGS)?', isScoredDay],
  ['DATE inspection: signs of FINDINGS', isCitedOn],
  ['Clean record\\.?', facts => facts.isClean],
  ['GRADE \\(DATE\\)\\.', isCurrentGrade],
  [
    '(?:Not Yet Graded|No grade on record|Has no letter grade on record)\\.',
    facts => !facts.graded,
  ],
  [
    'An inspection on DATE scored in the BAND \\(POINTS; lower is better\\)(?: and found signs of FINDINGS)?\\.',
    isScoredDay,
  ],
  ['An inspection on DATE found signs of FINDINGS\\.', isCitedOn],
  ['Has no inspection on record yet\\.', facts => facts.history.length === 0],
  ['(?:Holds|Was given) GRADE (?:from|on) DATE, AGE\\.', isCurrentGrade],
  ['Its last grade on record is GRADE, from DATE\\.', isCurrentGrade],
  [
    'Its last (\\d) full inspections scored in the A range, with no rats, mice or roaches cited\\.',
    (facts, count) => facts.isClean && Number(count) === Math.min(4, facts.full.length),
  ],
  [
    'No full inspection is on record(?:, but a visit on DATE found signs of FINDINGS)?\\.',
    (facts, date, findings) =>
      facts.full.length === 0 && (!date || isCitedOn(facts, date, findings)),
  ],
  [
    'That inspection cited no rats, mice or roaches, but one on DATE found signs of FINDINGS\\.',
    (facts, date, findings) => !hasPests(facts.graded) && isCitedOn(facts, date, findings),
  ],
  [
    'An earlier inspection, on DATE, scored in the BAND\\.',
    (facts, date, band) =>
      facts.parseDate(date) < facts.graded.date &&
      facts.listOn(date).some(item => isFull(item) && getBand(item.score) === band),
  ],
  [
    `That inspection ${RESULT}`,
    (facts, ...result) => facts.graded === facts.full[0] && isLastFullResult(facts, ...result),
  ],
  [
    `Its last full inspection, on DATE, ${RESULT}`,
    (facts, date, ...result) =>
      facts.full[0].date === facts.parseDate(date) && isLastFullResult(facts, ...result),
  ],
].map(([pattern, isTrue]) => [
  new RegExp(`^${pattern.replace(/[A-Z]{3,}/g, name => PLACEHOLDERS[name])}`),
  isTrue,
]);

export const CLAIM_COUNT = CLAIMS.length;

/** Returns the claims of `text` that are false, and any text that is not a known claim. */
export function findFalseClaims(text, history, today, checkedPatterns = new Set()) {
  const facts = createFacts(history, today);
  const falseClaims = [];
  for (let rest = text.trim(); rest !== '';) {
    const [pattern, isTrue] = CLAIMS.find(([candidate]) => candidate.test(rest)) ?? [];
    if (!pattern) return [...falseClaims, rest];
    const [claim, ...groups] = pattern.exec(rest);
    checkedPatterns.add(pattern);
    if (!isTrue(facts, ...groups)) falseClaims.push(claim);
    rest = rest.slice(claim.length).trim();
  }
  return falseClaims;
}
