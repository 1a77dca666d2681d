/**
 * Tests ten digits against the North American Numbering Plan: neither the area code nor the
 * exchange starts with 0 or 1 or ends in 11, and the area codes N9X, 37X and 96X are reserved.
 */
export function isDialablePhone(digits: string): boolean {
  return /^(?!.11|37|96)[2-9][0-8]\d(?!.11)[2-9]\d{6}$/.test(digits);
}
