// What members type is checked by these in the form and again on the server.
// Each gives the sentence to show, or undefined when the value is fine.

export const FEEDBACK_LENGTH = { min: 10, max: 2000 } as const;
export const MAX_FAVORITES = 1000;

const MIN_PASSWORD_CHARACTERS = 8;
/** bcrypt reads no further. */
const MAX_PASSWORD_BYTES = 72;

const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/;

export const normalizeEmail = (email: string) => email.trim().toLowerCase();

export function emailProblem(email: string): string | undefined {
  const address = normalizeEmail(email);
  if (address.length > 254 || !EMAIL.test(address)) {
    return 'Enter an email address, like name@example.com.';
  }
}

const codePoints = (text: string) => Array.from(text, character => character.codePointAt(0) ?? 0);

/** NUL and half a surrogate pair do not survive UTF-8 or PostgreSQL. */
const isUnstorable = (point: number) => point === 0 || (point >= 0xd800 && point <= 0xdfff);

export function passwordProblem(password: string): string | undefined {
  const points = codePoints(password);
  if (points.length < MIN_PASSWORD_CHARACTERS) {
    return `Use a password of at least ${MIN_PASSWORD_CHARACTERS} characters.`;
  }
  if (points.some(isUnstorable)) return 'The password has a character that cannot be used.';
  if (encodeURIComponent(password).replace(/%../g, '.').length > MAX_PASSWORD_BYTES) {
    return `Use a password of at most ${MAX_PASSWORD_BYTES} bytes. Accents and emoji take several each.`;
  }
}

/** Counted in code points, without the space around it. */
export const feedbackLength = (message: string) => codePoints(message.trim()).length;

export function feedbackProblem(message: string): string | undefined {
  const length = feedbackLength(message);
  if (length < FEEDBACK_LENGTH.min) return `Write at least ${FEEDBACK_LENGTH.min} characters.`;
  if (length > FEEDBACK_LENGTH.max) return `Keep it to ${FEEDBACK_LENGTH.max} characters.`;
  if (codePoints(message).some(isUnstorable)) {
    return 'The message has a character that cannot be sent.';
  }
}

export const isWebAddress = (url: string) => /^https?:\/\/[^\s/]\S*$/i.test(url);
