import { getCurrentCode, type Violation } from '@placard/domain';
import type { Messages, Translate } from './translator';

type ViolationCode = keyof Messages['violations'];

/**
 * The sentences are model-labelled, and checked against every description that each code has had. A code covers
 * several faults, so its sentence says "or". Its keyword must occur in the city's description, so a
 * code that changes its meaning loses its sentence.
 */
const KEYWORDS: Record<ViolationCode, RegExp> = {
  '02B': /hot/i,
  '02C': /reheat/i,
  '02G': /cold/i,
  '02H': /cooled/i,
  '03A': /source/i,
  '03I': /juice/i,
  '04A': /certificate/i,
  '04C': /bare hand/i,
  '04H': /contaminated/i,
  '04J': /thermometer/i,
  '04K': /rats/i,
  '04L': /mice/i,
  '04M': /roaches/i,
  '04N': /flies|flying/i,
  '04O': /animal/i,
  '05A': /sewage/i,
  '05C': /contact surface/i,
  '05D': /hand/i,
  '05F': /holding/i,
  '05H': /refillable/i,
  '06A': /hair/i,
  '06B': /eating/i,
  '06C': /contamination/i,
  '06D': /washed/i,
  '06E': /utensil/i,
  '06F': /wiping/i,
  '08A': /harborage|attract/i,
  '08B': /garbage/i,
  '08C': /pesticide/i,
  '09A': /canned/i,
  '09B': /thaw/i,
  '09C': /surface/i,
  '09E': /sign/i,
  '10A': /toilet/i,
  '10B': /drain/i,
  '10D': /ventilation/i,
  '10E': /thermometer/i,
  '10F': /surface/i,
  '10G': /saniti/i,
  '10H': /single service/i,
  '16-02': /label/i,
  '16-03': /calori/i,
  '19-06': /straw/i,
  '19-07': /straw/i,
  '19-10': /straw/i,
  '20-01': /allerg/i,
  '20-04': /choking/i,
  '20-06': /grade/i,
  '20-08': /healthy eating/i,
  '28-01': /nuisance/i,
  '28-05': /misbranded/i,
  '28-06': /pest/i,
};

/** Returns null where no plain sentence is known to fit the city's description. */
export function getPlainSentence(
  t: Translate,
  violation: Pick<Violation, 'code' | 'description'>,
): string | null {
  const code = getCurrentCode(violation) as ViolationCode;
  const keyword: RegExp | undefined = KEYWORDS[code];
  return keyword?.test(violation.description ?? '') ? t(`violations.${code}`) : null;
}
