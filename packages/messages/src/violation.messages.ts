import { getCurrentCode, type Violation } from '@placard/domain';

/**
 * Model-labelled, and checked against every description that each code has had. A code covers
 * several faults, so its sentence says "or". `keyword` must occur in the city's description, so a
 * code that changes its meaning loses its sentence.
 */
// prettier-ignore
const PLAIN_SENTENCES: [code: string, keyword: RegExp, sentence: string][] = [
  ['02B', /hot/i, 'Hot food was not kept hot enough.'],
  ['02C', /reheat/i, 'Cooked food was not reheated properly before being held for serving.'],
  ['02G', /cold/i, 'Cold food was not kept cold enough.'],
  ['02H', /cooled/i, 'Cooked food was not cooled quickly enough, or not by an approved method.'],
  ['03A', /source/i, 'Food came from an unapproved or unknown source, or was processed in a way that is not allowed.'],
  ['03I', /juice/i, 'Juice packaged on site lacked a full label or its warning.'],
  ['04A', /certificate/i, 'The person in charge did not hold a food safety certificate.'],
  ['04C', /bare hand/i, 'A worker touched ready-to-eat food with bare hands.'],
  ['04H', /contaminated/i, 'Food was contaminated or unfit to serve, or was not thrown out when required.'],
  ['04J', /thermometer/i, 'A proper food thermometer was not at hand or not used.'],
  ['04K', /rats/i, 'There were signs of rats, or live rats.'],
  ['04L', /mice/i, 'There were signs of mice, or live mice.'],
  ['04M', /roaches/i, 'There were live roaches, or signs of them.'],
  ['04N', /flies|flying/i, 'There were flies or other nuisance pests, or signs of them.'],
  ['04O', /animal/i, 'A live animal that was not a service animal was on the premises.'],
  ['05A', /sewage/i, 'Sewage disposal was missing, faulty or unapproved.'],
  ['05C', /contact surface/i, 'Equipment that touches food was badly made, placed or kept, or there was nowhere proper to wash food.'],
  ['05D', /hand/i, 'A hand-washing sink was missing or unusable, or lacked water, soap or a way to dry hands.'],
  ['05F', /holding/i, 'There was not enough equipment to keep food hot or cold.'],
  ['05H', /refillable/i, 'Refillable containers had no approved written procedure at hand, or were unsuitable.'],
  ['06A', /hair/i, 'A worker broke the rules on cleanliness, clothing, hair covering, jewelry or nails.'],
  ['06B', /eating/i, 'Someone ate, drank, smoked or vaped where food or dishes are handled.'],
  ['06C', /contamination/i, 'Food, supplies or equipment were not protected from contamination.'],
  ['06D', /washed/i, 'A surface that touches food was not properly cleaned and sanitized.'],
  ['06E', /utensil/i, 'Clean utensils or equipment were used or stored improperly.'],
  ['06F', /wiping/i, 'Wiping cloths were dirty or not stored properly between uses.'],
  ['08A', /harborage|attract/i, 'Conditions could let pests in, feed them or shelter them.'],
  ['08B', /garbage/i, 'Garbage or its containers were not stored, covered or cleaned properly.'],
  ['08C', /pesticide/i, 'A pesticide, pest bait or other chemical was used, labeled or stored improperly.'],
  ['09A', /canned/i, 'Damaged cans of food were not properly set aside.'],
  ['09B', /thaw/i, 'Food was thawed improperly.'],
  ['09C', /surface/i, 'A surface that touches food was badly made or kept.'],
  ['09E', /sign/i, 'A sink had no “wash hands” sign.'],
  ['10A', /toilet/i, 'A restroom was badly kept, or lacked paper, a trash can or a self-closing door.'],
  ['10B', /drain/i, 'Plumbing or drainage was faulty, or lacked a required guard against backflow.'],
  ['10D', /ventilation/i, 'Ventilation was missing or inadequate.'],
  ['10E', /thermometer/i, 'A fridge or food warmer lacked an accurate, well-placed thermometer.'],
  ['10F', /surface/i, 'A surface or fixture that does not touch food was dirty, badly kept or hard to clean.'],
  ['10G', /saniti/i, 'The washing and sanitizing of dishes or utensils fell short.'],
  ['10H', /single service/i, 'Single-use items, such as cups or straws, were missing, reused or unprotected.'],
  ['16-02', /label/i, 'The labels of cooking fats or bulk foods were not kept on site.'],
  ['16-03', /calori/i, 'Calorie counts were not posted as a chain must post them.'],
  ['19-06', /straw/i, 'Plastic straws were offered without being asked for.'],
  ['19-07', /straw/i, 'Too few plastic straws were kept for customers who need them.'],
  ['19-10', /straw/i, 'The sign about plastic straws was not on display.'],
  ['20-01', /allerg/i, 'A food allergy notice was not posted or not translated.'],
  ['20-04', /choking/i, 'A required first aid or warning sign, or resuscitation equipment, was missing.'],
  ['20-06', /grade/i, 'The current grade card was not on display.'],
  ['20-08', /healthy eating/i, 'The healthy eating notice was not clearly on display.'],
  ['28-01', /nuisance/i, 'There was a nuisance or an unsafe condition on the premises.'],
  ['28-05', /misbranded/i, 'Food was mislabeled or adulterated.'],
  ['28-06', /pest/i, 'There was no pest control contract, or its records were not on site.'],
];

/** Returns null where no plain sentence is known to fit the city's description. */
export function getPlainSentence(
  violation: Pick<Violation, 'code' | 'description'>,
): string | null {
  const currentCode = getCurrentCode(violation);
  const entry = PLAIN_SENTENCES.find(
    ([code, keyword]) => code === currentCode && keyword.test(violation.description ?? ''),
  );
  return entry?.[2] ?? null;
}
