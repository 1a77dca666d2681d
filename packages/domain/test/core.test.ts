import { describe, expect, test } from 'vitest';
import { cityDate, validateEmail, validateFeedback, validatePassword } from '../src';

test("cityDate uses New York's time zone", () => {
  expect(cityDate(new Date('2026-07-21T03:59:00Z'))).toBe('2026-07-20');
});

describe('input validation', () => {
  test.each([
    ['a', 7, false],
    ['a', 8, true],
    ['a', 72, true],
    ['a', 73, false],
    ['é', 37, false],
  ])('password of "%s" × %i is valid: %s', (character, count, expected) => {
    expect(validatePassword(character.repeat(count)) === undefined).toBe(expected);
  });

  test.each([
    ['a', 9, false],
    ['a', 10, true],
    [' ', 20, false],
    ['🍕', 2000, true],
    ['a', 2001, false],
  ])('feedback of "%s" × %i is valid: %s', (character, count, expected) => {
    expect(validateFeedback(character.repeat(count)) === undefined).toBe(expected);
  });

  test.each([
    [' Name+tag@Example.COM ', true],
    ['name@example', false],
    ['a@b.example\r\nBcc: c@d.example', false],
  ])('email %j is valid: %s', (email, expected) => {
    expect(validateEmail(email) === undefined).toBe(expected);
  });
});
