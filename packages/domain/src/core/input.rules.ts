// What members type is checked by these in the form and again on the server.
// Each returns the id of an error message, or undefined when the value is valid.

export const FEEDBACK_LENGTH = { min: 10, max: 2000 } as const;
export const MAX_FAVORITES = 1000;

/** bcrypt reads no further than `maxBytes`. */
export const PASSWORD_LENGTH = { minCharacters: 8, maxBytes: 72 } as const;

const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/;

export const normalizeEmail = (email: string) => email.trim().toLowerCase();

export function validateEmail(email: string) {
  const address = normalizeEmail(email);
  if (address.length > 254 || !EMAIL.test(address)) {
    return 'invalidEmail';
  }
}

const codePoints = (text: string) => Array.from(text, character => character.codePointAt(0) ?? 0);

/** NUL and half a surrogate pair do not survive UTF-8 or PostgreSQL. */
const isUnstorable = (point: number) => point === 0 || (point >= 0xd800 && point <= 0xdfff);

export function validatePassword(password: string) {
  const points = codePoints(password);
  if (points.length < PASSWORD_LENGTH.minCharacters) {
    return 'passwordTooShort';
  }
  if (points.some(isUnstorable)) return 'passwordCharacter';
  if (encodeURIComponent(password).replace(/%../g, '.').length > PASSWORD_LENGTH.maxBytes) {
    return 'passwordTooLong';
  }
}

/** Counted in code points, without the space around it. */
export const getFeedbackLength = (message: string) => codePoints(message.trim()).length;

export function validateFeedback(message: string) {
  const length = getFeedbackLength(message);
  if (length < FEEDBACK_LENGTH.min) return 'feedbackTooShort';
  if (length > FEEDBACK_LENGTH.max) return 'feedbackTooLong';
  if (codePoints(message).some(isUnstorable)) {
    return 'feedbackCharacter';
  }
}

export const isWebAddress = (url: string) => /^https?:\/\/[^\s/]\S*$/i.test(url);
