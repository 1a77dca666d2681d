export const FAQ = {
  scores: {
    question: 'How do scores become grades?',
    answer:
      'Each violation adds points, so lower is better: 0–13 points is an A, 14–27 is a B, and 28 or more is a C. Placard always shows the official grade on record and never works one out from a score.',
  },
  cleanRecord: {
    question: 'What is a clean record?',
    answer:
      'It is Placard’s label, not the city’s. The restaurant holds an A and has had at least two full inspections. Its last ones, up to four, each scored 13 points or fewer, with no closure and no signs of rats, mice or roaches in that time, and the newest is under two years old. It describes the past and is no guarantee.',
  },
  pending: {
    question: 'What does Grade Pending mean?',
    answer:
      'Usually that a re-inspection scored 14 or more and the restaurant is waiting for its hearing. The hearing can dismiss violations, and the final letter follows from the points that remain. It is also posted after some reopenings.',
  },
  ungraded: {
    question: 'What does Not Yet Graded mean?',
    answer:
      'The restaurant has had no graded inspection. It may be waiting for its first visit, or it may have missed an A on that visit and be waiting for the next. Check its history for a score.',
  },
  checks: {
    question: 'What do inspectors check?',
    answer:
      'How food is handled and at what temperature, staff hygiene, the upkeep of rooms and equipment, and signs of pests. Visits are unannounced and meant to come at least once a year, sooner after a poor score.',
  },
  critical: {
    question: 'What is a critical violation?',
    answer:
      'One of those most likely to make someone ill, such as food at an unsafe temperature or signs of mice. It adds at least 5 points, where a general violation adds at least 2. Most inspections find one, so look at what it was and whether it repeats.',
  },
  newerScore: {
    question: 'Why can a grade stand beside a worse score?',
    answer:
      'Lower scores are better: 0–13 points is the A range, 14–27 the B range, and 28 or more the C range. A routine inspection that misses an A gives no new letter. The old grade stays until a re-inspection, which can be months later. Placard shows the last full inspection next to the grade so that you see both.',
  },
  partialVisits: {
    question: 'What is a partial visit?',
    answer:
      'A reopening, compliance or multi-agency check. It looks at little or follows a known problem, so a low score there says little, and Placard does not count it as a full inspection. One that scores 28 or more does count.',
  },
  window: {
    question: 'Why is the card in the window different?',
    answer:
      'Until its hearing, a restaurant may post either its B or C or a Grade Pending card. The published records can also run a few days behind an inspection.',
  },
  closures: {
    question: 'Why are restaurants closed?',
    answer:
      'For a hazard that cannot be fixed during the visit, for having no valid permit, or for scoring 28 or more three times in a row. A C alone does not close a restaurant. To reopen it has to pass another inspection.',
  },
  alerts: {
    question: 'When does Placard email me?',
    answer:
      'With Email alerts on in Profile, we write when a favorite is closed, reopened or regraded, and when a new inspection scores 14 points or more or finds signs of rats, mice or roaches, even if the letter stays the same. Every alert has a link to stop them.',
  },
  coverage: {
    question: 'Which places are not covered?',
    answer:
      'Food carts and trucks are graded by the city, and groceries by the state, but neither is in the data that Placard uses. Temporary stalls, school and hospital-run cafeterias and charities get no letter grade. A restaurant that shuts for good drops out of the city’s records.',
  },
  complaints: {
    question: 'How do I report a restaurant?',
    answer:
      'Call 311 or use the city’s 311 website, whether you saw something or got sick. Feedback sent through Placard reaches us, not the health department.',
  },
};

export type FaqId = keyof typeof FAQ;
